import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { DividedRows } from '@/core/components/divider';
import { IconButton } from '@/core/components/icon-button';
import { Panel } from '@/core/components/panel';
import { Touchable } from '@/core/components/touchable';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, MIN_TOUCH_TARGET, SPACING } from '@/core/theme/tokens';

import { getEndpointName } from '../../data/itinerary-messages';
import type { TripForm } from './use-trip-form';

const FIELDS = [
  { name: 'origin', Icon: CircleDot, iconColor: 'accent', weight: 'regular' },
  { name: 'destination', Icon: MapPin, iconColor: 'danger', weight: 'semibold' },
] as const;

interface EndpointFieldsProps {
  readonly form: TripForm;
  /** True over the map, where each name has one line. */
  readonly isCompact?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function EndpointFields({ form, isCompact, style }: EndpointFieldsProps): ReactNode {
  const { draft } = form;
  const formatters = useFormatters();
  const { t } = formatters;
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <Panel style={[styles.panel, isLargeText && styles.stackedPanel, style]}>
      <View style={isLargeText ? styles.stackedFields : styles.fill}>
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
                onPress={() => form.setEditedEndpoint(name)}
                style={styles.field}
              >
                {!isLargeText && <Icon size={ICON_SIZES.medium} color={colors[iconColor]} />}
                <AppText
                  weight={weight}
                  numberOfLines={isCompact ? 1 : undefined}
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
      <IconButton
        icon={ArrowUpDown}
        variant="muted"
        label={t('planning.swap')}
        onPress={() => form.updateDraft({ origin: draft.destination, destination: draft.origin })}
      />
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
  stackedPanel: {
    flexDirection: 'column',
    alignItems: 'flex-end',
    gap: 0,
    paddingBottom: SPACING.sm,
  },
  stackedFields: { alignSelf: 'stretch' },
  fill: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.sm,
  },
});
