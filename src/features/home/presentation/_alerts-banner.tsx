import { useRouter } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveAlerts } from '@/core/api/use-active-alerts';
import { Banner } from '@/core/components/banner';
import { useFavoriteLineIds } from '@/features/arrivals/data/use-favorite-line-ids';

export function AlertsBanner(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const favoriteLineIds = useFavoriteLineIds();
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
