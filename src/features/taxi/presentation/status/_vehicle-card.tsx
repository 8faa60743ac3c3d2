import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { LIGHT_COLORS } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import { describeVehicle } from '../../data/taxi-messages';

interface VehicleCardProps {
  readonly plate: string;
  /** The minutes until the pickup: negative if the taxi is overdue, and null once the taxi has arrived. */
  readonly etaMin: number | null;
}

function Estimate({ etaMin }: { readonly etaMin: number }): ReactNode {
  const { t, formatDuration } = useFormatters();
  const isLargeText = useIsLargeText();
  const caption = t(etaMin === 0 ? 'transit.arriving' : 'taxi.arrivesIn');
  if (etaMin < 0 || isLargeText) {
    const estimate = etaMin === 0 ? caption : `${caption} ${formatDuration(etaMin)}`;
    return (
      <AppText variant="headline" weight="bold" style={!isLargeText && styles.overdueText}>
        {etaMin < 0 ? t('taxi.overdue') : estimate}
      </AppText>
    );
  }
  return (
    <View>
      <AppText variant="caption" weight="semibold" color="primary">
        {caption}
      </AppText>
      <AppText variant="instruction">
        {etaMin === 0 ? t('taxi.now') : formatDuration(etaMin)}
      </AppText>
    </View>
  );
}

export function VehicleCard({ plate, etaMin }: VehicleCardProps): ReactNode {
  const formatters = useFormatters();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <AccessibleGroup
      label={describeVehicle({ plate, etaMin }, formatters)}
      style={[
        styles.card,
        { backgroundColor: colors.primaryTint },
        etaMin === null && styles.centeredCard,
        isLargeText && styles.largeTextCard,
      ]}
    >
      {etaMin !== null && <Estimate etaMin={etaMin} />}
      <View style={styles.plate}>
        <View style={styles.plateBand} />
        <AppText
          variant={isLargeText ? 'headline' : 'minutes'}
          weight="bold"
          align="center"
          style={styles.plateText}
        >
          {plate}
        </AppText>
      </View>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  centeredCard: { justifyContent: 'center' },
  largeTextCard: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'stretch',
    padding: SPACING.md,
  },
  overdueText: { flexGrow: 1, flexBasis: 100 },
  // The plate depicts a physical object, so it uses the light colours in both themes.
  plate: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: RADII.badge,
    borderColor: LIGHT_COLORS.text,
    backgroundColor: LIGHT_COLORS.surface,
  },
  plateBand: { height: SPACING.sm, backgroundColor: LIGHT_COLORS.favorite },
  plateText: { paddingHorizontal: SPACING.md, paddingVertical: 6, color: LIGHT_COLORS.text },
});
