import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/core/components/accessible-group';
import { Touchable } from '@/core/components/touchable';
import { TransitCardSurface } from '@/core/components/transit-card-surface';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { ON_CARD_COLOR } from '@/core/theme/colors';
import { ICON_SIZES, SPACING } from '@/core/theme/tokens';

import {
  type BalanceContext,
  describeBalance,
  formatSpokenBalance,
  getCardName,
  getSpokenCardName,
} from '../data/balance-messages';
import type { BalanceDisplay } from '../domain/balance-display';
import type { Card } from '../domain/card';
import { getCardGradient } from '../domain/card-gradient';
import { maskCardNumber } from '../domain/number-format';
import { CardText, CardTitle } from './_card-face';

const STATUS_ICONS: Partial<Record<BalanceDisplay['kind'], LucideIcon>> = {
  blocked: Ban,
  negative: TriangleAlert,
  insufficient: TriangleAlert,
  low: TriangleAlert,
};

function Balance({ display, status, fareName }: ReturnType<typeof describeBalance>): ReactNode {
  const { t, formatMoney } = useFormatters();
  const StatusIcon = STATUS_ICONS[display.kind];
  const isLargeText = useIsLargeText();
  // A warning or large text leaves no room for the fare's name on the status line.
  const isFareInline = !StatusIcon && !isLargeText;
  return (
    <View style={styles.balance}>
      {display.kind === 'unknown' ? (
        <CardText variant={isLargeText ? 'headline' : 'title'}>
          {t('cards.balance.unknown')}
        </CardText>
      ) : (
        <CardText
          variant={isLargeText ? 'title' : 'balance'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMoney(display.amount)}
        </CardText>
      )}
      <View style={styles.row}>
        {StatusIcon && !isLargeText && <StatusIcon size={ICON_SIZES.small} color={ON_CARD_COLOR} />}
        <CardText>{fareName && isFareInline ? `${status} · ${fareName}` : status}</CardText>
      </View>
      {fareName && !isFareInline && <CardText variant="caption">{fareName}</CardText>}
    </View>
  );
}

function PendingBalance(): ReactNode {
  const { t } = useFormatters();
  return (
    <View style={styles.balance}>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={ON_CARD_COLOR} />
        <CardText>{t('cards.balance.checking')}</CardText>
      </View>
    </View>
  );
}

function formatFooterParts(
  card: Card,
  display: BalanceDisplay,
  { formatters, now, isOutdated }: BalanceContext,
): string[] {
  const maskedNumber = maskCardNumber(card.lastFourDigits);
  if (display.kind === 'unknown') return [maskedNumber];
  const time = formatters.formatTimestamp(display.balanceAt, now);
  return [
    maskedNumber,
    formatters.t(isOutdated ? 'cards.balance.asOf' : 'common.updatedAt', { time }),
  ];
}

interface BalanceCardProps {
  readonly card: Card;
  readonly context: BalanceContext;
  /** Makes the card a button that opens its screen. */
  readonly onPress?: () => void;
}

export function BalanceCard({ card, context, onPress }: BalanceCardProps): ReactNode {
  const { t } = context.formatters;
  const description = describeBalance(card, context);
  const footerSeparator = useIsLargeText() ? '\n' : ' · ';
  const isPending = card.status === 'unchecked' && !context.isOutdated;
  const label = isPending
    ? `${getSpokenCardName(t, card)}: ${t('cards.balance.checking')}`
    : formatSpokenBalance(card, context);

  const face = (
    <TransitCardSurface gradient={getCardGradient(card)} style={styles.card}>
      <CardTitle name={getCardName(t, card)} />
      {isPending ? <PendingBalance /> : <Balance {...description} />}
      <View style={styles.footer}>
        <CardText variant="caption">
          {formatFooterParts(card, description.display, context).join(footerSeparator)}
        </CardText>
        {onPress && <ChevronRight size={ICON_SIZES.medium} color={ON_CARD_COLOR} />}
      </View>
    </TransitCardSurface>
  );
  return onPress ? (
    <Touchable label={label} hint={t('cards.openHint')} onPress={onPress}>
      {face}
    </Touchable>
  ) : (
    <AccessibleGroup label={label}>{face}</AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: 22, paddingTop: 20, paddingBottom: SPACING.lg },
  balance: { justifyContent: 'center', minHeight: 70 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
