import { calculateDistanceMeters, type StopArrivals } from '@ochava/contract';
import { useRouter } from 'expo-router';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getStopHref } from '@/core/navigation/hrefs';
import { describeNoArrivals } from '@/core/transit/stop-messages';

/** The state of a stop that has no row: its times are unknown, it is drop-off only, or nothing runs. */
export function NoArrivals({ response }: { readonly response: StopArrivals }): ReactNode {
  const formatters = useFormatters();
  const { t, formatDistance } = formatters;
  const router = useRouter();
  const { stop, arrivals, isDropOffOnly, boardingStop, isUnpublished } = response;
  const sharedProps = { isCompact: true, message: describeNoArrivals(formatters, response) };

  if (arrivals.length > 0 || (isUnpublished && !isDropOffOnly)) {
    return (
      <EmptyState
        {...sharedProps}
        icon={ClockAlert}
        tone="neutral"
        title={t('arrivals.cacheExpiredTitle')}
      />
    );
  }
  if (!isDropOffOnly)
    return <EmptyState {...sharedProps} icon={Moon} title={t('arrivals.noArrivalsTitle')} />;

  const action = boardingStop && {
    icon: Signpost,
    title: t('arrivals.dropOff.openBoardingStop', {
      distance: formatDistance(calculateDistanceMeters(stop, boardingStop)),
    }),
    onPress: () => router.push(getStopHref(boardingStop)),
  };
  return (
    <EmptyState
      {...sharedProps}
      icon={LogOut}
      title={t('arrivals.dropOff.title')}
      action={action ?? undefined}
    />
  );
}
