import type { Place } from '@ochava/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@/core/components/place-picker';
import { PinnedPlaces } from '@/core/components/place-picker/pinned-places';
import { Screen } from '@/core/components/screen';
import type { NamedPoint } from '@/core/navigation/hrefs';

import { usePlanningStore } from '../../data/planning-store';
import { parseTripDraft, type TripDraft } from '../../domain/trip-draft';
import { EndpointFields } from './_endpoint-fields';
import { KnownPlaces } from './_known-places';
import { PlanMap } from './_plan-map';
import { TripChips } from './_trip-chips';
import { useTripForm } from './use-trip-form';

function TripPlanner({ initialDraft }: { readonly initialDraft: TripDraft }): ReactNode {
  const { t } = useTranslation();
  const { addRecentPlace } = usePlanningStore();
  const form = useTripForm(initialDraft);
  const { editedEndpoint, updateDraft } = form;
  const { origin, destination, time } = form.draft;

  function setEndpoint({ name, lat, lon }: NamedPoint): void {
    updateDraft({ [editedEndpoint ?? (origin ? 'destination' : 'origin')]: { name, lat, lon } });
  }

  function selectPlace(place: Place): void {
    addRecentPlace(place);
    setEndpoint(place);
  }

  if (editedEndpoint) {
    const otherEndpoint = editedEndpoint === 'origin' ? destination : origin;
    return (
      <PlacePicker
        title={t(`planning.endpoints.${editedEndpoint}.prompt`)}
        onSelect={selectPlace}
        onSelectPinned={({ title, place }) => setEndpoint({ ...place, name: title })}
        onSelectCurrentLocation={
          otherEndpoint === 'currentLocation'
            ? undefined
            : () => updateDraft({ [editedEndpoint]: 'currentLocation' })
        }
        onCancel={() => form.setEditedEndpoint(null)}
      >
        <KnownPlaces onSelect={selectPlace} />
      </PlacePicker>
    );
  }

  if (origin && destination)
    return <PlanMap form={form} trip={{ origin, destination, time, options: form.options }} />;

  return (
    <Screen title={t('planning.title')}>
      <EndpointFields form={form} />
      <TripChips form={form} />
      <PinnedPlaces onSelect={({ title, place }) => setEndpoint({ ...place, name: title })} />
      <KnownPlaces onSelect={selectPlace} />
    </Screen>
  );
}

export function PlanScreen(): ReactNode {
  const initialDraft = parseTripDraft(useLocalSearchParams());
  return <TripPlanner key={JSON.stringify(initialDraft)} initialDraft={initialDraft} />;
}
