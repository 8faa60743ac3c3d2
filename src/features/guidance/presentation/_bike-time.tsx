import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { useFormatters } from '@/core/i18n/use-formatters';

import { getRentalMinutes } from '../domain/bike-rental';
import type { GuidanceState } from '../domain/guidance-state';

/** Shows how long the rider has had a public bike. */
export function BikeTime({
  state,
  now,
}: {
  readonly state: GuidanceState;
  readonly now: Date;
}): ReactNode {
  const { t, formatDuration, formatSpokenDuration } = useFormatters();
  const usedMinutes = getRentalMinutes(state, now);
  if (usedMinutes === null) return null;

  const formatTime = (formatMinutes: typeof formatDuration): string =>
    state.bikeIncludedMin === null
      ? t('guidance.bike.timeUsed', { duration: formatMinutes(usedMinutes) })
      : t('guidance.bike.timeUsedOfIncluded', {
          duration: formatMinutes(usedMinutes),
          included: formatMinutes(state.bikeIncludedMin),
        });
  const dockName = state.bikeRental?.isWarned && state.bikeRental.nearestDockName;
  const message = dockName ? t('guidance.bike.nearestDockName', { station: dockName }) : undefined;
  return (
    <Banner
      tone={state.bikeRental?.isWarned ? 'warning' : 'bike'}
      icon={Timer}
      title={formatTime(formatDuration)}
      message={message}
      label={[formatTime(formatSpokenDuration), message].filter(Boolean).join('. ')}
    />
  );
}
