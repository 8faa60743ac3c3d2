import { useRouter } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/core/api/use-now';
import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { TransitCardSurface } from '@/core/components/transit-card-surface';
import { useFormatters } from '@/core/i18n/use-formatters';
import { ON_CARD_COLOR } from '@/core/theme/colors';
import { ICON_SIZES, SPACING } from '@/core/theme/tokens';
import {
  type BalanceContext,
  formatSpokenBalance,
  getCardName,
} from '@/features/cards/data/balance-messages';
import { useCards } from '@/features/cards/data/card-store';
import { useBalanceRefresh } from '@/features/cards/data/use-balance-refresh';
import { useRideFare } from '@/features/cards/data/use-ride-fare';
import { getBalanceDisplay } from '@/features/cards/domain/balance-display';
import type { Card } from '@/features/cards/domain/card';
import { getCardGradient } from '@/features/cards/domain/card-gradient';

function CardBalance({
  card,
  context,
}: {
  readonly card: Card;
  readonly context: BalanceContext;
}): ReactNode {
  const { t, formatMoney, formatTimestamp } = context.formatters;
  const display = getBalanceDisplay(card, context.rideFare);
  const captionParts = [getCardName(t, card)];
  if (display.kind !== 'unknown') {
    const time = formatTimestamp(display.balanceAt, context.now);
    captionParts.push(context.isOutdated ? t('cards.balance.asOf', { time }) : time);
  }

  return (
    <View>
      <View style={styles.row}>
        <AppText variant={display.kind === 'unknown' ? 'headline' : 'minutes'} style={styles.text}>
          {display.kind === 'unknown' ? t('cards.balance.unknown') : formatMoney(display.amount)}
        </AppText>
        {display.kind !== 'sufficient' && (
          <TriangleAlert size={ICON_SIZES.small} color={ON_CARD_COLOR} />
        )}
      </View>
      <AppText variant="caption" style={styles.text}>
        {captionParts.join(' · ')}
      </AppText>
    </View>
  );
}

export function CardTile(): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const router = useRouter();
  const [card] = useCards();
  const context = {
    formatters,
    rideFare: useRideFare(),
    now: useNow(60_000),
    isOutdated: useBalanceRefresh().isOutdated,
  };
  const summary = card ? formatSpokenBalance(card, context) : t('home.cardPrompt');

  return (
    <Touchable
      label={`${t('home.tiles.cards')}. ${summary}`}
      onPress={() => router.navigate('/cards')}
    >
      <TransitCardSurface gradient={card && getCardGradient(card)} style={styles.surface}>
        <View style={styles.row}>
          <CreditCard size={ICON_SIZES.medium} color={ON_CARD_COLOR} />
          <AppText variant="headline" style={styles.text}>
            {t('home.tiles.cards')}
          </AppText>
        </View>
        {card ? (
          <CardBalance card={card} context={context} />
        ) : (
          <AppText variant="caption" style={styles.text}>
            {summary}
          </AppText>
        )}
      </TransitCardSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: 64,
    paddingVertical: SPACING.sm,
    paddingLeft: 14,
    paddingRight: SPACING.xl,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1, color: ON_CARD_COLOR },
});
