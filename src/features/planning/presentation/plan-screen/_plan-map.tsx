import { toCoordinate } from '@ochava/contract';
import { useRouter } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCity } from '@/core/api/city-context';
import { BackButton } from '@/core/components/back-button';
import { IconButton } from '@/core/components/icon-button';
import { MapScreen } from '@/core/components/map-screen';
import { ScreenTitle } from '@/core/components/screen-title';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useTheme } from '@/core/theme/theme';
import { SHADOWS, SPACING } from '@/core/theme/tokens';
import type { TripRequest } from '@/core/transit/trip-request';
import { useSavedPlaces } from '@/features/saved-places/data/saved-place-store';

import { useTripPlan } from '../../data/use-trip-plan';
import { CollapsibleForm } from './_collapsible-form';
import { EndpointFields } from './_endpoint-fields';
import { PlanResults } from './_plan-results';
import { TripChips } from './_trip-chips';
import { buildPlanScene } from './plan-scene';
import type { TripForm } from './use-trip-form';

/** Offers to save the destination, or else the origin, unless it is saved already. */
function SavePlaceButton({ trip }: { readonly trip: TripRequest }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const savedPlaces = useSavedPlaces();
  const place = [trip.destination, trip.origin]
    .filter((endpoint) => endpoint !== 'currentLocation')
    .find(({ lat, lon }) => !savedPlaces.some((saved) => saved.lat === lat && saved.lon === lon));
  if (!place) return null;
  return (
    <IconButton
      icon={BookmarkPlus}
      label={t('savedPlaces.saveNamed', { name: place.name })}
      onPress={() => router.navigate({ pathname: '/places/edit', params: place })}
    />
  );
}

interface PlanMapProps {
  readonly form: TripForm;
  readonly trip: TripRequest;
}

/** Lists the itineraries of a trip in a sheet, over a map that draws them. */
export function PlanMap({ form, trip }: PlanMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { center } = useCity();
  const { location } = useCurrentLocation();
  const isLargeText = useIsLargeText();
  const plan = useTripPlan(trip);
  const { itineraries } = plan;

  const origin = trip.origin === 'currentLocation' ? location : trip.origin;
  const destination = trip.destination === 'currentLocation' ? location : trip.destination;
  const scene = useMemo(
    () => buildPlanScene(itineraries, destination, colorScheme),
    [itineraries, destination, colorScheme],
  );
  // An endpoint outside the city would move the camera off the basemap.
  const isRefused = plan.query.error?.kind === 'refused';
  const coordinates = [
    ...[origin, destination].flatMap((point) => (point ? [toCoordinate(point)] : [])),
    ...itineraries.flatMap(({ legs }) => legs.flatMap(({ geometry }) => geometry)),
  ];

  return (
    <MapScreen
      map={{
        scene,
        focus: {
          key: JSON.stringify([trip, itineraries.length > 0, isRefused]),
          coordinates: coordinates.length > 0 && !isRefused ? coordinates : [toCoordinate(center)],
        },
      }}
      sheetKey="plan"
      sheetRatio={0.58}
      actions={<SavePlaceButton trip={trip} />}
      topBar={
        !isLargeText && (
          <View style={styles.topBar}>
            <View style={styles.buttons}>
              <BackButton />
              <SavePlaceButton trip={trip} />
            </View>
            <EndpointFields
              form={form}
              isCompact
              style={[styles.floatingFields, { borderColor: colors.divider }]}
            />
          </View>
        )
      }
      header={
        isLargeText ? (
          <CollapsibleForm form={form} trip={trip} />
        ) : (
          <View>
            <ScreenTitle variant="caption" numberOfLines={1} style={styles.spokenTitle}>
              {t('planning.title')}
            </ScreenTitle>
            <TripChips form={form} />
          </View>
        )
      }
    >
      <PlanResults form={form} plan={plan} />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  topBar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  buttons: { gap: SPACING.sm },
  floatingFields: { flex: 1, borderWidth: 1, boxShadow: SHADOWS.floating },
  // The title gives a screen reader its first focus, and takes no space from the results.
  spokenTitle: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
