import type { Place } from '@ochava/contract';
import { useLocalSearchParams } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/core/components/icon-button';
import { PlacePicker } from '@/core/components/place-picker';
import { Screen } from '@/core/components/screen';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useTripOptions } from '@/core/settings/use-trip-options';

import { usePlanningStore } from '../../data/planning-store';
import { type EndpointName, parseTripDraft, type TripDraft } from '../../domain/trip-draft';
import { EndpointFields } from './_endpoint-fields';
import { KnownPlaces } from './_known-places';
import { PlanResults } from './_plan-results';
import { TripOptions } from './_trip-options';

function TripPlanner({ initialDraft }: { readonly initialDraft: TripDraft }): ReactNode {
  const { t } = useTranslation();
  const { addRecentPlace } = usePlanningStore();
  const isLargeText = useIsLargeText();
  const [draft, setDraft] = useState(initialDraft);
  const [editedEndpoint, setEditedEndpoint] = useState<EndpointName | null>(null);
  const { origin, destination } = draft;
  const storedOptions = useTripOptions();
  const options = { ...storedOptions, modes: draft.linkedModes ?? storedOptions.modes };

  function updateDraft(change: Partial<TripDraft>): void {
    setDraft({ ...draft, ...change });
    setEditedEndpoint(null);
  }

  function selectPlace(place: Place): void {
    const { name, lat, lon } = place;
    addRecentPlace(place);
    updateDraft({ [editedEndpoint ?? (origin ? 'destination' : 'origin')]: { name, lat, lon } });
  }

  if (editedEndpoint) {
    const otherEndpoint = editedEndpoint === 'origin' ? destination : origin;
    return (
      <PlacePicker
        title={t(`planning.endpoints.${editedEndpoint}.prompt`)}
        onSelect={selectPlace}
        onSelectCurrentLocation={
          otherEndpoint === 'currentLocation'
            ? undefined
            : () => updateDraft({ [editedEndpoint]: 'currentLocation' })
        }
        onCancel={() => setEditedEndpoint(null)}
      >
        <KnownPlaces onSelect={selectPlace} />
      </PlacePicker>
    );
  }

  const swapButton = (
    <IconButton
      icon={ArrowUpDown}
      variant={isLargeText ? 'floating' : 'muted'}
      label={t('planning.swap')}
      onPress={() => updateDraft({ origin: destination, destination: origin })}
    />
  );
  return (
    <Screen title={t('planning.title')} actions={isLargeText && swapButton}>
      <EndpointFields
        draft={draft}
        onEdit={setEditedEndpoint}
        action={!isLargeText && swapButton}
      />
      <TripOptions draft={draft} modes={options.modes} onChange={updateDraft} />
      {origin && destination ? (
        <PlanResults
          trip={{ origin, destination, time: draft.time, options }}
          onEdit={setEditedEndpoint}
          onChange={updateDraft}
        />
      ) : (
        <KnownPlaces onSelect={selectPlace} />
      )}
    </Screen>
  );
}

export function PlanScreen(): ReactNode {
  const initialDraft = parseTripDraft(useLocalSearchParams());
  return <TripPlanner key={JSON.stringify(initialDraft)} initialDraft={initialDraft} />;
}
