import { useRouter } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { ListRow } from '@/core/components/list-row';
import { useFormatters } from '@/core/i18n/use-formatters';

import { useNearestRechargePoint } from '../data/use-nearest-recharge-point';

/** A link to the nearest open recharge point, or to the list of points if none is open. */
export function RechargeLink({ now }: { readonly now: Date }): ReactNode {
  const { t, formatDistance, formatSpokenDistance } = useFormatters();
  const router = useRouter();
  const { point, hasSearched } = useNearestRechargePoint(now);

  if (!point) {
    const subtitle = t(hasSearched ? 'cards.recharge.noneOpen' : 'cards.recharge.browse');
    return (
      <ListRow
        icon={Wallet}
        title={t('recharge.title')}
        subtitle={subtitle}
        onPress={() => router.navigate('/recharge')}
      />
    );
  }

  const title = t('cards.recharge.nearby');
  return (
    <ListRow
      icon={Wallet}
      title={title}
      subtitle={
        <>
          {`${point.name} · ${formatDistance(point.distanceM)} · `}
          <AppText variant="caption" weight="semibold" color="primary">
            {t('hours.open')}
          </AppText>
        </>
      }
      label={[title, point.name, formatSpokenDistance(point.distanceM), t('hours.open')].join(', ')}
      onPress={() => router.navigate({ pathname: '/recharge', params: { id: point.id } })}
    />
  );
}
