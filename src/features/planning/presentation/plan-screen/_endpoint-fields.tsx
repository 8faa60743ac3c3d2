import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { DividedRows } from '@/core/components/divider';
import { Panel } from '@/core/components/panel';
import { Touchable } from '@/core/components/touchable';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, SPACING } from '@/core/theme/tokens';

import { getEndpointName } from '../../data/itinerary-messages';
import type { EndpointName, TripDraft } from '../../domain/trip-draft';

const FIELDS = [
  { name: 'origin', Icon: CircleDot, iconColor: 'accent', weight: 'regular' },
  { name: 'destination', Icon: MapPin, iconColor: 'danger', weight: 'semibold' },
] as const;

interface EndpointFieldsProps {
  readonly draft: TripDraft;
  readonly onEdit: (endpointName: EndpointName) => void;
  /** The control that is rendered beside the fields. */
  readonly action: ReactNode;
}

export function EndpointFields({ draft, onEdit, action }: EndpointFieldsProps): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <Panel style={styles.panel}>
      <View style={styles.fill}>
        <DividedRows>
          {FIELDS.map(({ name, Icon, iconColor, weight }) => {
            const endpoint = draft[name];
            const text = endpoint
              ? getEndpointName(formatters, endpoint)
              : t(`planning.endpoints.${name}.prompt`);
            return (
              <Touchable
                key={name}
                label={t(`planning.endpoints.${name}.label`, { name: text })}
                onPress={() => onEdit(name)}
                style={styles.field}
              >
                {!isLargeText && <Icon size={ICON_SIZES.medium} color={colors[iconColor]} />}
                <AppText
                  weight={weight}
                  color={endpoint ? 'text' : 'textSecondary'}
                  style={styles.fill}
                >
                  {text}
                </AppText>
              </Touchable>
            );
          })}
        </DividedRows>
      </View>
      {action}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 0,
    paddingRight: SPACING.md,
  },
  fill: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingVertical: SPACING.sm,
  },
});
