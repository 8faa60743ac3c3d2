import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';
import { ConnectionBanner } from '@/core/components/connection-banner';
import { IconButton } from '@/core/components/icon-button';
import { ListGroup } from '@/core/components/list-group';
import { Screen } from '@/core/components/screen';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';

import { useCards } from '../data/card-store';
import { useBalanceContext } from '../data/use-balance-context';
import { useBalanceRefresh } from '../data/use-balance-refresh';
import { MAX_CARD_COUNT } from '../domain/card';
import { countFreeSlots } from '../domain/card-rules';
import { AddCardMethods } from './_add-card-methods';
import { BalanceCard } from './_balance-card';
import { RechargeLink } from './_recharge-link';

export function CardsScreen(): ReactNode {
  const { t } = useFormatters();
  const { showToast } = useAppCore();
  const { colors } = useTheme();
  const router = useRouter();
  const cards = useCards();
  const refresh = useBalanceRefresh();
  const context = useBalanceContext(refresh.isOutdated);

  async function refreshWithConfirmation(): Promise<void> {
    const outcomes = await refresh.refetch();
    const count = outcomes.filter((outcome) => outcome === 'notFound').length;
    // The store has already reported the failed write.
    if (outcomes.includes('notSaved')) return;
    if (outcomes.includes('failed'))
      showToast({ kind: 'error', message: t('cards.refreshFailed') });
    else if (count > 0)
      showToast({ kind: 'error', message: t('cards.refreshNotFound', { count }) });
    else showToast({ message: t('cards.refreshed') });
  }

  function openAddCard(): void {
    if (countFreeSlots(cards) > 0) return router.navigate('/cards/add');
    const message = `${t('cards.limit.title', { count: MAX_CARD_COUNT })}. ${t('cards.limit.message')}`;
    showToast({ kind: 'error', message });
  }

  if (cards.length === 0) {
    return (
      <Screen title={t('cards.title')}>
        <AddCardMethods title={t('cards.empty.title')} message={t('cards.empty.message')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('cards.title')}
      onRefresh={refresh.refetch}
      actions={
        <>
          {refresh.isFetching && <ActivityIndicator aria-hidden color={colors.primary} />}
          <IconButton
            icon={RefreshCw}
            label={t('cards.refresh')}
            onPress={() => void refreshWithConfirmation()}
          />
        </>
      }
      footer={<Button icon={Plus} title={t('cards.addCard')} onPress={openAddCard} />}
    >
      <ConnectionBanner query={refresh} />
      {cards.map((card) => (
        <BalanceCard
          key={card.id}
          card={card}
          context={context}
          onPress={() => router.navigate({ pathname: '/cards/[id]', params: { id: card.id } })}
        />
      ))}
      <ListGroup>
        <RechargeLink now={context.now} />
      </ListGroup>
    </Screen>
  );
}
