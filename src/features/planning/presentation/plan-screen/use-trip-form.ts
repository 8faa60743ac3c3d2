import { useState } from 'react';

import { useAppCore } from '@/core/app-core';
import type { TripOptions } from '@/core/settings/trip-options';
import { useTripOptions } from '@/core/settings/use-trip-options';

import type { EndpointName, TripDraft } from '../../domain/trip-draft';

export interface TripForm {
  readonly draft: TripDraft;
  /** The stored options, with the modes of the link that opened the screen. */
  readonly options: TripOptions;
  /** The endpoint whose place search is open. */
  readonly editedEndpoint: EndpointName | null;
  readonly setEditedEndpoint: (endpointName: EndpointName | null) => void;
  /** Also closes the place search. */
  readonly updateDraft: (change: Partial<TripDraft>) => void;
  readonly saveOptions: (change: Partial<TripOptions>) => void;
}

export function useTripForm(initialDraft: TripDraft): TripForm {
  const { tripOptionsStore } = useAppCore();
  const storedOptions = useTripOptions();
  const [draft, setDraft] = useState(initialDraft);
  const [editedEndpoint, setEditedEndpoint] = useState<EndpointName | null>(null);

  function updateDraft(change: Partial<TripDraft>): void {
    setDraft({ ...draft, ...change });
    setEditedEndpoint(null);
  }

  function saveOptions(change: Partial<TripOptions>): void {
    if (change.modes) updateDraft({ linkedModes: null });
    void tripOptionsStore.saveState(change);
  }

  const options = { ...storedOptions, modes: draft.linkedModes ?? storedOptions.modes };
  return { draft, options, editedEndpoint, setEditedEndpoint, updateDraft, saveOptions };
}
