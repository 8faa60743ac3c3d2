import { Redirect } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { useNow } from '@/core/api/use-now';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { CityTimeNote } from '@/core/components/city-time-note';
import { ConnectionBanner } from '@/core/components/connection-banner';
import { MapScreen } from '@/core/components/map-screen';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { VoiceButton } from '@/core/components/voice-button';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';

import { formatFare } from '../../data/itinerary-messages';
import { type ItinerarySelection, usePlanningStore } from '../../data/planning-store';
import { useOpenItinerary } from '../../data/use-open-itinerary';
import { canStartDespite } from '../../domain/itinerary-change';
import { getItineraryTimes } from '../../domain/itinerary-facts';
import { FareCoverageNote } from '../fare-coverage-note';
import { buildItineraryScene } from '../itinerary-scene';
import { ReminderButton } from '../reminder-button';
import { ShareButton } from '../share-button';
import { ChangeNotice } from './_change-notice';
import { MainAction } from './_main-action';
import { Timeline } from './_timeline';
import { useStartGuidance } from './use-start-guidance';

function ItineraryDetail(selection: ItinerarySelection): ReactNode {
  const formatters = useFormatters();
  const { t, formatClockTime, formatDayAndTime, formatDuration } = formatters;
  const { colorScheme } = useTheme();
  const now = useNow(60_000);
  const separator = useIsLargeText() ? '\n' : ' · ';
  const { trip } = selection;
  const openItinerary = useOpenItinerary(selection);
  const { itinerary, startStatus, change, replacement, isChecking, planQuery } = openItinerary;
  const starter = useStartGuidance({ trip, itinerary });
  const { start, end } = getItineraryTimes(itinerary);
  const isTooEarly = startStatus === 'tooEarly';
  const canStartAnyway =
    change && canStartDespite(change) && !isTooEarly && startStatus !== 'alreadyRunning';
  const scene = useMemo(
    () => buildItineraryScene(selection.itinerary, colorScheme),
    [selection.itinerary, colorScheme],
  );

  return (
    <MapScreen
      map={{
        scene,
        focus: {
          key: itinerary.id,
          coordinates: itinerary.legs.flatMap(({ geometry }) => geometry),
        },
      }}
      sheetRatio={0.58}
      actions={<VoiceButton />}
      header={
        <SheetHeader
          title={formatDuration(itinerary.durationMin)}
          subtitle={`${formatDayAndTime(start, now)} – ${formatClockTime(end)}${separator}${formatFare(formatters, itinerary.fare)}`}
          actions={!change && <ShareButton trip={trip} itinerary={itinerary} />}
        />
      }
      footer={<MainAction trip={trip} openItinerary={openItinerary} starter={starter} />}
    >
      <ConnectionBanner query={planQuery} />
      {change && (
        <ChangeNotice change={change} replacement={replacement} isSearching={isChecking} />
      )}
      {canStartAnyway && (
        <Button
          size="small"
          variant="secondary"
          title={t('itinerary.start.anyway')}
          isBusy={starter.isStarting}
          onPress={starter.startGuidance}
        />
      )}
      {!change && isTooEarly && (
        <Banner
          tone="neutral"
          icon={CalendarClock}
          title={t('itinerary.start.tooEarlyTitle')}
          message={t('itinerary.start.tooEarlyMessage', { time: formatDayAndTime(start, now) })}
        />
      )}
      {!change && !isTooEarly && <ReminderButton trip={trip} itinerary={itinerary} />}
      <Timeline trip={trip} itinerary={itinerary} change={change} />
      <FareCoverageNote fares={[itinerary.fare]} />
      <CityTimeNote />
    </MapScreen>
  );
}

export function ItineraryScreen(): ReactNode {
  const selection = useStore(usePlanningStore().selectionStore);
  return selection ? <ItineraryDetail {...selection} /> : <Redirect href="/plan" />;
}
