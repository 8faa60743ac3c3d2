import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useNow } from '@/core/api/use-now';
import { ALERT_KIND_STYLES } from '@/core/components/alert-kind-styles';
import { Banner } from '@/core/components/banner';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getAlertHref } from '@/core/navigation/hrefs';

import type { LegAlert } from '../domain/itinerary-facts';

export function LegAlertBanner({ alert, lineName, end }: LegAlert): ReactNode {
  const { t, formatTimeInSentence } = useFormatters();
  const router = useRouter();
  const now = useNow(60_000);
  return (
    <Banner
      {...ALERT_KIND_STYLES[alert.kind]}
      title={t(`planning.alerts.${alert.kind}`, { line: lineName })}
      suffix={
        end ? t('planning.alerts.until', { time: formatTimeInSentence(end, now) }) : undefined
      }
      onPress={() => router.navigate(getAlertHref(alert.id))}
    />
  );
}
