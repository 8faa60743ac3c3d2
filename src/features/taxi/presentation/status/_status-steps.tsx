import type { TaxiStatus } from '@ochava/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

const STEPS = ['searching', 'assigned', 'arrived'] as const;

/**
 * Draws the request's progress bar. It is hidden from screen readers, because it duplicates the
 * title.
 */
export function StatusSteps({ status }: { readonly status: TaxiStatus }): ReactNode {
  const { t } = useFormatters();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const currentIndex = STEPS.findIndex((step) => step === status);
  if (currentIndex === -1) return null;

  return (
    <View aria-hidden style={styles.steps}>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? colors.primary : colors.divider },
            ]}
          />
          {!isLargeText && (
            <AppText
              variant="caption"
              weight={index === currentIndex ? 'semibold' : 'regular'}
              color={index === currentIndex ? 'primary' : 'textSecondary'}
            >
              {t(`taxi.steps.${step}`)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.sm },
  step: { flex: 1, gap: 6 },
  bar: { height: 6, borderRadius: RADII.round },
});
