import { getLocalMinute } from '@ochava/contract';
import { useRouter } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useMemo } from 'react';

import { useCity } from '@/core/api/city-context';
import { useApiQuery } from '@/core/api/use-api-query';
import { AppText } from '@/core/components/app-text';
import { ListRow } from '@/core/components/list-row';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getRechargePointsQuery } from '@/features/recharge/data/recharge-queries';
import { findNearestOpenPoint } from '@/features/recharge/domain/nearby-points';

/** A link to the nearest open recharge point, or to the list of points if none is open. */
export function RechargeLink({ now }: { readonly now: Date }): ReactNode {
  const { t, formatDistance, formatSpokenDistance } = useFormatters();
  const router = useRouter();
  const { location } = useCurrentLocation();
  const points = useApiQuery(getRechargePointsQuery).data;
  const localMinute = getLocalMinute(now, useCity().timeZone);
  const point = useMemo(
    () => location && points && findNearestOpenPoint(points, location, localMinute),
    [points, location, localMinute],
  );

  if (!point) {
    const subtitle = t(
      location && points?.length ? 'cards.recharge.noneOpen' : 'cards.recharge.browse',
    );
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
