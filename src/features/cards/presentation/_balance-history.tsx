import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { EmptyState } from '@/core/components/empty-state';
import { ListGroup } from '@/core/components/list-group';
import { ListRow } from '@/core/components/list-row';
import { SectionHeading } from '@/core/components/section-heading';

import type { BalanceContext } from '../data/balance-messages';
import { buildBalanceChart } from '../domain/balance-chart';
import { type BalanceChange, listBalanceChanges, listReadings } from '../domain/balance-history';
import type { Card } from '../domain/card';
import { BalanceChartPanel } from './_balance-chart';

interface ChangeRowProps {
  readonly change: BalanceChange;
  readonly context: BalanceContext;
}

function ChangeRow({ change, context: { formatters, now } }: ChangeRowProps): ReactNode {
  const { t, formatDay, formatClockTime, formatMoney, formatSpokenMoney } = formatters;
  const isIncrease = change.difference > 0;
  const amount = Math.abs(change.difference);
  const time = `${formatDay(change.balanceAt, now)}, ${formatClockTime(change.balanceAt)}`;
  return (
    <ListRow
      icon={isIncrease ? ArrowUp : ArrowDown}
      tone={isIncrease ? 'primary' : 'neutral'}
      title={time}
      subtitle={t('cards.history.balance', { amount: formatMoney(change.balance) })}
      trailing={
        <AppText variant="headline" weight="bold" color={isIncrease ? 'primary' : 'text'}>
          {(isIncrease ? '+' : '−') + formatMoney(amount)}
        </AppText>
      }
      label={t(isIncrease ? 'cards.history.spokenIncrease' : 'cards.history.spokenDecrease', {
        time,
        amount: formatSpokenMoney(amount),
        balance: formatSpokenMoney(change.balance),
      })}
    />
  );
}

interface BalanceHistoryProps {
  readonly card: Card;
  readonly context: BalanceContext;
}

export function BalanceHistory({ card, context }: BalanceHistoryProps): ReactNode {
  const { t } = context.formatters;
  const readings = listReadings(card);
  const changes = listBalanceChanges(readings, context.city.currency);
  if (changes.length === 0 || card.balanceAt === null) {
    return (
      <EmptyState
        isCompact
        icon={ChartLine}
        title={t('cards.history.emptyTitle')}
        message={t('cards.history.emptyMessage')}
      />
    );
  }

  const chart = buildBalanceChart(readings, new Date(card.balanceAt));
  return (
    <>
      {chart && <BalanceChartPanel chart={chart} now={context.now} />}
      <SectionHeading title={t('cards.history.title')} />
      <ListGroup>
        {changes.map((change, index) => (
          <ChangeRow key={changes.length - index} change={change} context={context} />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        {t('cards.history.explanation')}
      </AppText>
    </>
  );
}
