import { getAlertText, isAlertActive, isAlertActiveBetween } from '@ochava/contract';
import { addDays } from 'date-fns/addDays';
import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { getAlertsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { ALERT_KIND_STYLES } from '@/core/components/alert-kind-styles';
import { Banner } from '@/core/components/banner';
import { ConnectionBanner, type RefreshableQuery } from '@/core/components/connection-banner';
import { NoticeBanners } from '@/core/components/notice-banners';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getAlertHref } from '@/core/navigation/hrefs';
import { describeAlertKind, describeAlertPeriod } from '@/core/transit/alert-messages';

const UPCOMING_DAY_COUNT = 7;
const UPCOMING_STYLE = { tone: 'neutral', icon: CalendarClock } as const;

interface LineAlertsProps {
  readonly lineId: string;
  readonly vehiclesQuery: RefreshableQuery;
}

/** Shows banners for a failed refresh and for the line's active and upcoming alerts. */
export function LineAlerts({ lineId, vehiclesQuery }: LineAlertsProps): ReactNode {
  const formatters = useFormatters();
  const router = useRouter();
  const now = useNow();
  const alertsQuery = useApiQuery(getAlertsQuery);
  const alerts = (alertsQuery.data ?? [])
    .filter(({ lineIds }) => lineIds.includes(lineId))
    .filter((alert) => isAlertActiveBetween(alert, now, addDays(now, UPCOMING_DAY_COUNT)))
    .sort((left, right) => Number(isAlertActive(right, now)) - Number(isAlertActive(left, now)));

  return (
    <>
      <ConnectionBanner
        query={{
          error: alertsQuery.error ?? vehiclesQuery.error,
          dataUpdatedAt: alertsQuery.dataUpdatedAt,
          refetch: () => Promise.all([alertsQuery.refetch(), vehiclesQuery.refetch()]),
        }}
      />
      {alerts.map((alert) => (
        <Banner
          key={alert.id}
          {...(isAlertActive(alert, now) ? ALERT_KIND_STYLES[alert.kind] : UPCOMING_STYLE)}
          title={getAlertText(alert, formatters.language).title}
          message={`${describeAlertKind(formatters, alert)} · ${describeAlertPeriod(formatters, alert, { now })}`}
          onPress={() => router.navigate(getAlertHref(alert.id))}
        />
      ))}
      <NoticeBanners subject={{ lineIds: [lineId] }} />
    </>
  );
}
