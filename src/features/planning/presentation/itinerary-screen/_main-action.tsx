import { useRouter } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';
import type { TripRequest } from '@/core/transit/trip-request';
import { useReminderService } from '@/features/reminders/data/reminder-service';
import { createTripReminder } from '@/features/reminders/domain/reminder';

import { type ItinerarySelection, usePlanningStore } from '../../data/planning-store';
import type { OpenItinerary } from '../../data/use-open-itinerary';
import { buildTripParams } from '../../domain/trip-draft';
import { ReminderButton } from '../reminder-button';
import type { GuidanceStarter } from './use-start-guidance';

interface MainActionProps {
  readonly trip: TripRequest;
  readonly openItinerary: OpenItinerary;
  readonly starter: GuidanceStarter;
}

/** The button of the sheet's footer. */
export function MainAction({ trip, openItinerary, starter }: MainActionProps): ReactNode {
  const { itinerary, startStatus, change, replacement, isChecking } = openItinerary;
  const { t } = useTranslation();
  const { screenReader, showToast } = useAppCore();
  const router = useRouter();
  const { selectionStore } = usePlanningStore();
  const { replaceReminder } = useReminderService();

  async function selectReplacement(selection: ItinerarySelection): Promise<void> {
    selectionStore.setState(selection);
    screenReader.announceText(t('itinerary.replacement.selected'));
    const outcome = await replaceReminder(
      createTripReminder(trip, itinerary).id,
      createTripReminder(selection.trip, selection.itinerary),
    );
    if (outcome) showToast(outcome);
  }

  if (startStatus === 'alreadyRunning' && !starter.isStarting) {
    return (
      <Button
        icon={Navigation}
        title={t('itinerary.start.resume')}
        onPress={() => router.navigate('/guidance')}
      />
    );
  }
  if (replacement) {
    return (
      <Button
        icon={RefreshCw}
        title={t('itinerary.replacement.use')}
        onPress={() => void selectReplacement(replacement)}
      />
    );
  }
  if (change) {
    return (
      <Button
        icon={Route}
        title={t('itinerary.replacement.otherOptions')}
        isBusy={isChecking}
        onPress={() => router.dismissTo({ pathname: '/plan', params: buildTripParams(trip) })}
      />
    );
  }
  if (startStatus === 'tooEarly')
    return <ReminderButton trip={trip} itinerary={itinerary} isMainAction />;
  return (
    <Button
      icon={Navigation}
      title={t('planning.startGuidance')}
      isBusy={starter.isStarting || isChecking}
      onPress={starter.startGuidance}
    />
  );
}
