import { useRouter } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, MIN_TOUCH_TARGET, SPACING } from '@/core/theme/tokens';
import { getSpokenCardName } from '@/features/cards/data/balance-messages';
import { useCards } from '@/features/cards/data/card-store';
import { useBalanceRefresh } from '@/features/cards/data/use-balance-refresh';

import { getFareCoverage } from '../domain/fare-coverage';

const COVERAGE_COLORS = {
  all: 'primary',
  some: 'warning',
  none: 'danger',
  unknown: 'neutral',
  noCards: 'neutral',
} as const;

export function FareCoverageNote({ fares }: { readonly fares: readonly number[] }): ReactNode {
  const { t, formatMoney } = useFormatters();
  const { colors } = useTheme();
  const router = useRouter();
  useBalanceRefresh();
  const coverage = getFareCoverage(fares, useCards());
  if (coverage.kind === 'free') return null;

  const values = 'card' in coverage && {
    card: getSpokenCardName(t, coverage.card),
    fare: formatMoney(coverage.highestFare),
  };
  const text = t(`planning.coverage.${coverage.kind}`, { count: fares.length, ...values });
  return (
    <Touchable
      label={text}
      hint={t('planning.coverage.hint')}
      onPress={() => router.navigate('/cards')}
      style={styles.note}
    >
      <CreditCard size={ICON_SIZES.small} color={colors[COVERAGE_COLORS[coverage.kind]]} />
      <AppText
        variant="secondary"
        color={coverage.kind === 'none' ? 'danger' : 'textSecondary'}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
  text: { flexShrink: 1 },
});
