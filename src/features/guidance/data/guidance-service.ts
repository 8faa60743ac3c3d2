import type { Itinerary } from '@ochava/contract';

import type { AppCore } from '@/core/app-core';
import { createRequiredContext } from '@/core/required-context';
import { announceText } from '@/core/speech/speak-text';
import { findMissingPermission } from '@/features/alarms/data/alarm-permissions';
import type { AlarmOutcome, AlarmService } from '@/features/alarms/data/alarm-service';
import type { GuidanceAlarmRole } from '@/features/alarms/domain/alarm';

import { createGuidance } from '../domain/advance-guidance';
import {
  type GuidanceUpdate,
  listLegStartAnnouncements,
  listStatusAnnouncements,
} from '../domain/announcement';
import { trackBikeRental } from '../domain/bike-rental';
import { continueTour } from '../domain/continue-tour';
import type { PlanOptions, TourPlace } from '../domain/guidance-state';
import { addStopDetails } from '../domain/stop-details';
import { createApproachScheduler } from './approach-notification';
import { createGuidanceAlarmService } from './guidance-alarm-service';
import { announceUpdate, formatUpdate } from './guidance-output';
import { createGuidanceStore, type GuidanceStore } from './guidance-store';
import { getLoadedCity, getLoadedNetwork } from './network-data';
import { createReplanningService, type ReplanningService } from './replanning-service';

/** A second start of the same trip within this time is a double press. */
const DOUBLE_START_MS = 2000;

export interface GuidanceService extends ReplanningService {
  readonly store: GuidanceStore;
  /**
   * Replaces the running trip, if there is one.
   *
   * @param destinationName - Null for a destination without a name, such as the current location.
   * @param planOptions - The options that planned `itinerary`, for replanning.
   * @param tourPlaces - The places of a tour; `itinerary` leads to the first one.
   */
  readonly startGuidance: (
    itinerary: Itinerary,
    destinationName: string | null,
    planOptions?: PlanOptions,
    tourPlaces?: readonly TourPlace[],
  ) => Promise<void>;
  readonly endGuidance: () => Promise<void>;
  /** Speaks the current instruction, also while muted. */
  readonly repeatInstruction: () => void;
  readonly setMuted: (isMuted: boolean) => void;
  readonly setGuidanceAlarm: (role: GuidanceAlarmRole) => Promise<AlarmOutcome>;
  /** Stores the update's state, then delivers its announcements. */
  readonly applyUpdate: (update: GuidanceUpdate) => Promise<void>;
}

interface GuidanceDependencies {
  readonly core: AppCore;
  readonly alarmService: AlarmService;
}

export function createGuidanceService({
  core,
  alarmService,
}: GuidanceDependencies): GuidanceService {
  const store = createGuidanceStore(core);

  const { setGuidanceAlarm, setDefaultAlarms, retargetAlarms, deleteAlarms } =
    createGuidanceAlarmService(core, alarmService, store);
  const scheduleApproach = createApproachScheduler(core);
  let lastStart: {
    readonly key: string;
    readonly completion: Promise<void>;
    endMs: number;
  } | null = null;

  async function applyUpdate(update: GuidanceUpdate): Promise<void> {
    const clock = { now: core.serverClock.getNow(), deviceNowMs: Date.now() };
    const { state, announcements } = continueTour(update, clock);
    const { announceEveryStop } = core.settingsStore.getState();
    const spoken = announcements.filter(({ kind }) => kind !== 'nextStop' || announceEveryStop);
    await Promise.all([
      spoken.length === 0 ? store.updateProgress(state) : store.saveState({ guidance: state }),
      scheduleApproach(state),
    ]);
    if (spoken.length > 0)
      await announceUpdate(core, { state, announcements: spoken }, store.getState().isMuted);
  }

  /**
   * Speaks the missing permission, because the rider may lock the phone before seeing the banner.
   */
  function announceMissingPermission(): void {
    const { statuses } = alarmService.permissions.store.getState();
    const name = statuses && findMissingPermission(statuses);
    if (!name || name === 'notifications') return;
    const text = core.i18n.t(`guidance.spoken.missingPermission.${name}`);
    announceText(core, text, 'guidance');
  }

  async function clearTrip(): Promise<void> {
    await Promise.all([
      store.saveState({ guidance: null, isMuted: false, isAlightingAlarmPending: false }),
      deleteAlarms(),
      scheduleApproach(null),
      core.voice.stopSpeaking('guidance'),
    ]);
  }

  const replaceTrip: GuidanceService['startGuidance'] = async (
    itinerary,
    destinationName,
    planOptions = {},
    tourPlaces,
  ) => {
    const locationPermission = await alarmService.preparePermissions();
    await clearTrip();
    const name = destinationName ?? core.i18n.t('guidance.unnamedDestination');
    const initialState = createGuidance(itinerary, name, Date.now()).state;
    const network = getLoadedNetwork(core);
    const state = {
      ...trackBikeRental(initialState, core.serverClock.getNow()),
      legs: network ? addStopDetails(initialState.legs, network) : initialState.legs,
      planOptions,
      tour: tourPlaces ? { places: [...tourPlaces], visitedCount: 0 } : null,
      bikeIncludedMin: getLoadedCity(core)?.fareRules.bikeIncludedMin ?? null,
    };
    await applyUpdate({
      state,
      announcements: [{ kind: 'start' }, ...listLegStartAnnouncements(state)],
    });
    announceMissingPermission();
    if (locationPermission === 'granted' && !tourPlaces) await setDefaultAlarms(state);
  };

  const startGuidance: GuidanceService['startGuidance'] = (
    itinerary,
    destinationName,
    ...options
  ) => {
    const key = `${itinerary.id} ${destinationName}`;
    if (lastStart?.key === key && Date.now() < lastStart.endMs + DOUBLE_START_MS)
      return lastStart.completion;

    const completion = replaceTrip(itinerary, destinationName, ...options).finally(() => {
      start.endMs = Date.now();
    });
    const start = { key, completion, endMs: Infinity };
    lastStart = start;
    return completion;
  };

  function repeatInstruction(): void {
    const state = store.getState().guidance;
    if (!state) return;
    void core.voice.stopSpeaking();
    announceText(
      core,
      formatUpdate(core, { state, announcements: listStatusAnnouncements(state) }),
      'reply',
    );
  }

  function setMuted(isMuted: boolean): void {
    void store.saveState({ isMuted });
    if (isMuted) void core.voice.stopSpeaking();
  }

  return {
    ...createReplanningService({ core, store, applyUpdate, retargetAlarms }),
    store,
    startGuidance,
    endGuidance: () => {
      lastStart = null;
      return clearTrip();
    },
    repeatInstruction,
    setMuted,
    setGuidanceAlarm,
    applyUpdate,
  };
}

export const [GuidanceServiceContext, useGuidanceService] =
  createRequiredContext<GuidanceService>('GuidanceServiceContext');
