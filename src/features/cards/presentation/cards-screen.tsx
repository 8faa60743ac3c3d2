import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useNow } from '@/core/api/use-now';
import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';
import { ConnectionBanner } from '@/core/components/connection-banner';
import { IconButton } from '@/core/components/icon-button';
import { ListGroup } from '@/core/components/list-group';
import { Screen } from '@/core/components/screen';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';

import { useCards } from '../data/card-store';
import { useBalanceRefresh } from '../data/use-balance-refresh';
import { useRideFare } from '../data/use-ride-fare';
import { MAX_CARD_COUNT } from '../domain/card';
import { countFreeSlots } from '../domain/card-rules';
import { AddCardMethods } from './_add-card-methods';
import { BalanceCard } from './_balance-card';
import { RechargeLink } from './_recharge-link';

const CLOCK_INTERVAL_MS = 30_000;

export function CardsScreen(): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const { showToast } = useAppCore();
  const { colors } = useTheme();
  const router = useRouter();
  const cards = useCards();
  const refresh = useBalanceRefresh();
  const now = useNow(CLOCK_INTERVAL_MS);
  const context = { formatters, rideFare: useRideFare(), now, isOutdated: refresh.isOutdated };

  async function refreshWithConfirmation(): Promise<void> {
    if (await refresh.refetch()) showToast({ message: t('cards.refreshed') });
    else showToast({ kind: 'error', message: t('cards.refreshFailed') });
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
          onEdit={() => router.navigate({ pathname: '/cards/[id]', params: { id: card.id } })}
        />
      ))}
      <ListGroup>
        <RechargeLink now={now} />
      </ListGroup>
    </Screen>
  );
}
