import type { PlanResponse } from '@ochava/contract';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Moon from 'lucide-react-native/icons/moon';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';

import { useNow } from '@/core/api/use-now';
import { Banner } from '@/core/components/banner';
import { EmptyState } from '@/core/components/empty-state';
import { useFormatters } from '@/core/i18n/use-formatters';
import { DEFAULT_TRIP_OPTIONS } from '@/core/settings/trip-options';

import type { TripPlan } from '../../data/use-trip-plan';
import type { TripForm } from './use-trip-form';

export function MissedArrivalNotice({
  deadline,
  earliest,
}: NonNullable<TripPlan['missedArrival']>): ReactNode {
  const { t, formatTimestamp } = useFormatters();
  const now = useNow(60_000);
  return (
    <Banner
      icon={ClockAlert}
      tone="warning"
      title={t('planning.missedArrival.title', { time: formatTimestamp(deadline, now) })}
      message={t('planning.missedArrival.message', { time: formatTimestamp(earliest, now) })}
    />
  );
}

interface ServiceNoticeProps {
  readonly form: TripForm;
  readonly response: PlanResponse;
}

/** Explains why `response` has no itinerary or no vehicle, and offers the way to get one. */
export function ServiceNotice({ form, response }: ServiceNoticeProps): ReactNode {
  const { t, formatTimestamp } = useFormatters();
  const now = useNow(60_000);
  const { itineraries, nextDepartureAt, requiresSteps } = response;

  if (nextDepartureAt) {
    const notice = {
      icon: Moon,
      tone: 'accent',
      title: t('planning.noService.title'),
      message: t('planning.noService.message', { time: formatTimestamp(nextDepartureAt, now) }),
    } as const;
    const title = t('planning.noService.action');
    const onPress = (): void =>
      form.updateDraft({ time: { kind: 'departAt', instant: nextDepartureAt } });
    return itineraries.length > 0 ? (
      <Banner {...notice} actionTitle={title} onPress={onPress} />
    ) : (
      <EmptyState isCompact {...notice} action={{ title, icon: Clock, onPress }} />
    );
  }
  if (itineraries.length > 0) return null;

  if (requiresSteps) {
    return (
      <EmptyState
        isCompact
        icon={Accessibility}
        tone="warning"
        title={t('planning.noStepFree.title')}
        message={t('planning.noStepFree.message')}
        action={{
          title: t('planning.choosePlace'),
          onPress: () => form.setEditedEndpoint('destination'),
        }}
      />
    );
  }

  const { modes } = form.options;
  const missingModes = DEFAULT_TRIP_OPTIONS.modes.filter((mode) => !modes.includes(mode));
  const allModesAction = {
    title: t('planning.noRoute.action'),
    onPress: () => form.updateDraft({ linkedModes: [...modes, ...missingModes] }),
  };
  return (
    <EmptyState
      isCompact
      icon={RouteOff}
      tone="accent"
      title={t('planning.noRoute.title')}
      message={t('planning.noRoute.message')}
      action={missingModes.length > 0 ? allModesAction : undefined}
    />
  );
}
