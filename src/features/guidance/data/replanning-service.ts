import { readCachedAlerts } from '@/core/api/city-queries';
import type { AppCore } from '@/core/app-core';

import {
  type Announcement,
  type GuidanceUpdate,
  listLegStartAnnouncements,
} from '../domain/announcement';
import type { GuidanceState, Replanning, RouteOffer } from '../domain/guidance-state';
import { applyOffer, getProblemKey, isReplanningDue, isWrongTurn } from '../domain/replanning';
import { addStopDetails } from '../domain/stop-details';
import type { GuidanceStore } from './guidance-store';
import { getLoadedNetwork } from './network-data';
import { planOffer } from './plan-offer';

export interface ReplanningService {
  /** Plans again if the trip has a problem without a current offer. */
  readonly replanIfNeeded: () => Promise<void>;
  /** Continues on the offered route and speaks its first instruction. False without an offer. */
  readonly acceptOffer: () => Promise<boolean>;
  /** Keeps the current route; the same problem gets no further offer. False without an offer. */
  readonly declineOffer: () => Promise<boolean>;
}

interface ReplanningDependencies {
  readonly core: AppCore;
  readonly store: GuidanceStore;
  readonly applyUpdate: (update: GuidanceUpdate) => Promise<void>;
  /** Points the trip's alarms at the legs of `state`. */
  readonly retargetAlarms: (state: GuidanceState) => Promise<void>;
}

export function createReplanningService({
  core,
  store,
  applyUpdate,
  retargetAlarms,
}: ReplanningDependencies): ReplanningService {
  let isPlanning = false;

  async function switchRoute(previous: GuidanceState, offer: RouteOffer): Promise<void> {
    const network = getLoadedNetwork(core);
    const legs = network ? addStopDetails(offer.legs, network) : offer.legs;
    const state = applyOffer(previous, { ...offer, legs }, Date.now());
    const announcements: Announcement[] = [
      { kind: 'rerouted' },
      ...listLegStartAnnouncements(state),
    ];
    await Promise.all([applyUpdate({ state, announcements }), retargetAlarms(state)]);
  }

  /** A repeated attempt is spoken only if its result differs. */
  function saveAttempt(state: GuidanceState, replanning: Replanning): Promise<void> {
    const previous = state.replanning;
    const isNew =
      previous?.problemKey !== replanning.problemKey ||
      previous.status !== replanning.status ||
      previous.offer?.itineraryId !== replanning.offer?.itineraryId;
    return applyUpdate({
      state: { ...state, replanning },
      announcements: isNew ? [{ kind: 'replanning' }] : [],
    });
  }

  async function replanIfNeeded(): Promise<void> {
    const initialState = store.getState().guidance;
    const now = core.serverClock.getNow();
    const problemKey = initialState && getProblemKey(initialState);
    if (isPlanning || !initialState || !problemKey) return;
    if (!isReplanningDue(initialState, { now, deviceNowMs: Date.now() })) return;

    isPlanning = true;
    const result = await readCachedAlerts(core)
      .then((cachedAlerts) =>
        planOffer({ transitApi: core.transitApi, state: initialState, now, cachedAlerts }),
      )
      .finally(() => (isPlanning = false));

    // The trip may have changed during the requests.
    const state = store.getState().guidance;
    if (state?.itineraryId !== initialState.itineraryId || getProblemKey(state) !== problemKey)
      return;

    const offer = result.unwrapOr(null);
    if (offer && isWrongTurn(state)) return switchRoute(state, offer);
    const status = result.match<Replanning['status']>(
      () => (offer ? 'offered' : 'notFound'),
      () => 'failed',
    );
    await saveAttempt(state, { problemKey, attemptMs: Date.now(), status, offer });
  }

  async function acceptOffer(): Promise<boolean> {
    const state = store.getState().guidance;
    const offer = state?.replanning?.offer;
    if (!state || !offer) return false;
    void core.voice.stopSpeaking('guidance');
    await switchRoute(state, offer);
    return true;
  }

  async function declineOffer(): Promise<boolean> {
    const state = store.getState().guidance;
    if (!state?.replanning?.offer) return false;
    const replanning = { ...state.replanning, status: 'declined', offer: null } as const;
    await store.saveState({ guidance: { ...state, replanning } });
    return true;
  }

  return { replanIfNeeded, acceptOffer, declineOffer };
}
