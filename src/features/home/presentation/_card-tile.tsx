import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CreditCard from 'lucide-react-native/icons/credit-card';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { TransitCardSurface } from '@/core/components/transit-card-surface';
import { useIsLargeText } from '@/core/device/display-metrics';
import { ON_CARD_COLOR } from '@/core/theme/colors';
import { ICON_SIZES, SPACING } from '@/core/theme/tokens';
import {
  type BalanceContext,
  describeBalance,
  formatShortBalanceStatus,
  formatSpokenBalance,
  getCardName,
} from '@/features/cards/data/balance-messages';
import { useCards } from '@/features/cards/data/card-store';
import { useBalanceContext } from '@/features/cards/data/use-balance-context';
import { useBalanceRefresh } from '@/features/cards/data/use-balance-refresh';
import type { BalanceDisplay } from '@/features/cards/domain/balance-display';
import type { Card } from '@/features/cards/domain/card';
import { getCardGradient } from '@/features/cards/domain/card-gradient';
import { findMainCard } from '@/features/cards/domain/card-rules';

interface TileBalanceProps {
  readonly display: BalanceDisplay;
  readonly context: BalanceContext;
}

function TileBalance({ display, context }: TileBalanceProps): ReactNode {
  const { t, formatMoney } = context.formatters;
  const StatusIcon = display.kind === 'blocked' ? Ban : TriangleAlert;
  return (
    <View style={!useIsLargeText() && styles.balance}>
      {display.kind !== 'unknown' && (
        <AppText variant="minutes" style={styles.text}>
          {formatMoney(display.amount)}
        </AppText>
      )}
      <View style={styles.status}>
        {display.kind !== 'sufficient' && (
          <StatusIcon size={ICON_SIZES.inline} color={ON_CARD_COLOR} />
        )}
        <AppText variant="caption" weight="semibold" style={styles.text}>
          {formatShortBalanceStatus(t, display)}
        </AppText>
      </View>
    </View>
  );
}

function formatCaption(card: Card, context: BalanceContext): string {
  const { t, formatTimestamp } = context.formatters;
  const { display } = describeBalance(card, context);
  if (display.kind === 'unknown') return getCardName(t, card);
  const time = formatTimestamp(display.balanceAt, context.now);
  return `${getCardName(t, card)} · ${context.isOutdated ? t('cards.balance.asOf', { time }) : time}`;
}

export function CardTile(): ReactNode {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const card = findMainCard(useCards());
  const context = useBalanceContext(useBalanceRefresh().isOutdated);
  const { t } = context.formatters;
  const summary = card ? formatSpokenBalance(card, context) : t('home.cardPrompt');

  return (
    <Touchable
      label={`${t('home.tiles.cards')}. ${summary}`}
      onPress={() => router.navigate('/cards')}
    >
      <TransitCardSurface
        gradient={card && getCardGradient(card)}
        style={[styles.surface, !isLargeText && styles.row]}
      >
        {!isLargeText && <CreditCard size={ICON_SIZES.medium} color={ON_CARD_COLOR} />}
        <View style={!isLargeText && styles.titles}>
          <AppText variant="headline" style={styles.text}>
            {t('home.tiles.cards')}
          </AppText>
          <AppText
            variant="caption"
            numberOfLines={isLargeText ? undefined : 2}
            style={styles.text}
          >
            {card ? formatCaption(card, context) : summary}
          </AppText>
        </View>
        {card && <TileBalance display={describeBalance(card, context).display} context={context} />}
      </TransitCardSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: 64,
    paddingVertical: SPACING.sm,
    paddingLeft: 14,
    paddingRight: SPACING.xl,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  balance: { alignItems: 'flex-end' },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1, color: ON_CARD_COLOR },
});
