import { useRouter } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getStopsQuery } from '@/core/api/city-queries';
import { useActiveAlerts } from '@/core/api/use-active-alerts';
import { useApiQuery } from '@/core/api/use-api-query';
import { Banner } from '@/core/components/banner';
import { useFavoriteStops } from '@/features/arrivals/data/favorite-stop-store';
import { getFavoriteLineIds } from '@/features/arrivals/domain/favorite-stop';

export function AlertsBanner(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const favorites = useFavoriteStops();
  const stops = useApiQuery(getStopsQuery).data;
  const favoriteLineIds = useMemo(
    () => getFavoriteLineIds(favorites, stops ?? []),
    [favorites, stops],
  );
  const activeAlerts = useActiveAlerts();
  if (activeAlerts.length === 0) return null;

  const ownAlertCount = activeAlerts.filter(({ lineIds }) =>
    lineIds.some((lineId) => favoriteLineIds.has(lineId)),
  ).length;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('home.activeAlerts', { count: activeAlerts.length })}
      suffix={
        ownAlertCount > 0 ? `· ${t('home.alertsOnYourLines', { count: ownAlertCount })}` : undefined
      }
      onPress={() => router.navigate('/alerts')}
    />
  );
}
