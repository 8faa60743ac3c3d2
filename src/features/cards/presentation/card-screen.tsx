import { useLocalSearchParams, useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { ConnectionBanner } from '@/core/components/connection-banner';
import { IconButton } from '@/core/components/icon-button';
import { Screen } from '@/core/components/screen';
import { useFormatters } from '@/core/i18n/use-formatters';

import { getSpokenCardName } from '../data/balance-messages';
import { useCards } from '../data/card-store';
import { useBalanceContext } from '../data/use-balance-context';
import { useBalanceRefresh } from '../data/use-balance-refresh';
import { useNearestRechargePoint } from '../data/use-nearest-recharge-point';
import { isLinkExpired } from '../domain/card-rules';
import { BalanceCard } from './_balance-card';
import { BalanceHistory } from './_balance-history';
import { MissingCard } from './_missing-card';
import { RenewLinkButton } from './_renew-link-button';

function RechargeButton({ now }: { readonly now: Date }): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const { point } = useNearestRechargePoint(now);
  return (
    <Button
      icon={Wallet}
      title={t(point ? 'cards.recharge.nearby' : 'cards.recharge.browse')}
      onPress={() => router.navigate({ pathname: '/recharge', params: { id: point?.id } })}
    />
  );
}

export function CardScreen(): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const card = useCards().find((linkedCard) => linkedCard.id === id);
  const refresh = useBalanceRefresh();
  const context = useBalanceContext(refresh.isOutdated);
  if (!card) return <MissingCard />;

  const { lastFourDigits, ownerIdNumber } = card;
  // Recharging does not help a blocked or unknown card.
  const footer =
    isLinkExpired(card) && ownerIdNumber !== null ? (
      <RenewLinkButton lastFourDigits={lastFourDigits} ownerIdNumber={ownerIdNumber} />
    ) : (
      card.status === 'active' && <RechargeButton now={context.now} />
    );

  return (
    <Screen
      title={t('cards.cardTitle')}
      onRefresh={refresh.refetch}
      actions={
        <IconButton
          icon={Pencil}
          label={t('cards.editCard', { name: getSpokenCardName(t, card) })}
          onPress={() => router.navigate({ pathname: '/cards/[id]/edit', params: { id } })}
        />
      }
      footer={footer}
    >
      <ConnectionBanner query={refresh} />
      <BalanceCard card={card} context={context} />
      <BalanceHistory card={card} context={context} />
    </Screen>
  );
}
