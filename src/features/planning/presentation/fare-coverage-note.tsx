import { useRouter } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, MIN_TOUCH_TARGET, SPACING } from '@/core/theme/tokens';
import { useCards } from '@/features/cards/data/card-store';
import { useBalanceRefresh } from '@/features/cards/data/use-balance-refresh';

import { getFareCoverage } from '../domain/fare-coverage';

const COVERAGE_COLORS = {
  all: 'primary',
  some: 'warning',
  none: 'danger',
  blocked: 'danger',
  notFound: 'warning',
  linkExpired: 'warning',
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

  const tone = COVERAGE_COLORS[coverage.kind];
  const text = t(`cards.coverage.${coverage.kind}`, {
    count: fares.length,
    card: 'card' in coverage ? coverage.card.alias || coverage.card.lastFourDigits : '',
    fare: 'highestFare' in coverage ? formatMoney(coverage.highestFare) : '',
  });
  return (
    <Touchable
      label={text}
      hint={t('cards.coverage.hint')}
      onPress={() => router.navigate('/cards')}
      style={styles.note}
    >
      <CreditCard size={ICON_SIZES.small} color={colors[tone]} />
      <AppText
        variant="secondary"
        color={tone === 'danger' ? 'danger' : 'textSecondary'}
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
