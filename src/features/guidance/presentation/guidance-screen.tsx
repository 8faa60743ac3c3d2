import { useRouter } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useNow } from '@/core/api/use-now';
import { Banner } from '@/core/components/banner';
import { EmptyState } from '@/core/components/empty-state';
import { MapScreen } from '@/core/components/map-screen';
import { Screen } from '@/core/components/screen';
import { useDisplayMetrics, useIsLargeText } from '@/core/device/display-metrics';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';

import { useGuidanceService } from '../data/guidance-service';
import { getDeviation, type GuidanceState, hasArrived } from '../domain/guidance-state';
import { AlarmToggles } from './_alarm-toggles';
import { BikeTime } from './_bike-time';
import { GuidanceControls } from './_guidance-controls';
import { InstructionCard } from './_instruction-card';
import { MapButtons } from './_map-buttons';
import { OfferDetails, OfferSummary } from './_route-offer';
import { TourPlaceCard } from './_tour-place';
import { TripSummary } from './_trip-summary';
import { useGuidanceMap } from './use-guidance-map';
import { useGuidanceNotices } from './use-guidance-notices';
import { useKeepAwakeWhileFocused } from './use-keep-awake-while-focused';

/** Height reserved above the sheet for the instruction card, the route and the map buttons. */
const HEIGHT_ABOVE_SHEET = 390;
/** Sheet height that fits the trip summary, one notice and the controls on a small phone. */
const MIN_SHEET_HEIGHT = 305;

function RunningGuidance({ state }: { readonly state: GuidanceState }): ReactNode {
  const now = useNow();
  const { height: windowHeight } = useDisplayMetrics();
  const { map, recenterMap } = useGuidanceMap(state);
  const notices = useGuidanceNotices(state);
  const { permission } = useCurrentLocation();
  const isRunning = !hasArrived(state);
  useKeepAwakeWhileFocused(isRunning);
  // With large text, a floating card would leave no room for the sheet, so it scrolls inside it.
  const isCardInSheet = useIsLargeText();
  const instructionCard = <InstructionCard state={state} now={now} />;
  const mapButtons = <MapButtons state={state} onRecenter={recenterMap} />;
  const offer = state.replanning?.offer ?? null;
  const tripSummary = offer ? (
    <OfferSummary state={state} offer={offer} now={now} />
  ) : (
    <TripSummary state={state} now={now} />
  );
  // Only the top of that sheet is visible, so a warning precedes the instruction that it affects.
  const isPositionKnown = !state.isLocationUncertain && permission !== 'denied';
  const isCardFirst = !isRunning || (state.disruptions.length === 0 && isPositionKnown);
  const cardAfterWarning = isCardInSheet && !isCardFirst && instructionCard;
  const controls = <GuidanceControls isRunning={isRunning} hasOffer={offer !== null} />;

  return (
    <MapScreen
      map={map}
      sheetRatio={Math.max(MIN_SHEET_HEIGHT, windowHeight - HEIGHT_ABOVE_SHEET) / windowHeight}
      sheetKey={`${isRunning} ${getDeviation(state)} ${state.disruptions.length} ${offer?.itineraryId}`}
      // The card alone fills a resting sheet.
      isExpanded={isCardInSheet && (notices.length > 0 || offer !== null)}
      topBar={isCardInSheet ? mapButtons : instructionCard}
      legend={!isCardInSheet && mapButtons}
      header={isCardInSheet ? isCardFirst && instructionCard : tripSummary}
      footer={controls}
    >
      {notices.map(({ id, ...bannerProps }) => (
        <Banner key={id} {...bannerProps} />
      ))}
      {!offer && cardAfterWarning}
      {isCardInSheet && tripSummary}
      {offer && <OfferDetails state={state} offer={offer} />}
      {offer && cardAfterWarning}
      <BikeTime state={state} now={now} />
      <TourPlaceCard state={state} />
      {isRunning && !offer && !state.tour && <AlarmToggles state={state} />}
    </MapScreen>
  );
}

export function GuidanceScreen(): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const { guidance } = useStore(useGuidanceService().store);
  if (guidance) return <RunningGuidance state={guidance} />;

  return (
    <Screen title={t('guidance.title')}>
      <EmptyState
        icon={Navigation}
        title={t('guidance.empty.title')}
        message={t('guidance.empty.message')}
        action={{
          title: t('guidance.empty.action'),
          icon: Route,
          onPress: () => router.replace('/plan'),
        }}
      />
    </Screen>
  );
}
