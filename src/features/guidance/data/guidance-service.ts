import type { Itinerary } from '@ochava/contract';

import type { AppCore } from '@/core/app-core';
import { createRequiredContext } from '@/core/required-context';
import { announceText } from '@/core/speech/speak-text';
import { findMissingPermission } from '@/features/alarms/data/alarm-permissions';
import type { AlarmOutcome, AlarmService } from '@/features/alarms/data/alarm-service';
import type { GuidanceAlarmRole } from '@/features/alarms/domain/alarm';

import { createGuidance } from '../domain/advance-guidance';
import { type GuidanceUpdate, listStatusAnnouncements } from '../domain/announcement';
import { createDefaultGuidanceAlarms, createGuidanceAlarm } from '../domain/guidance-alarms';
import { announceUpdate, formatUpdate } from './guidance-output';
import { createGuidanceStore, type GuidanceStore } from './guidance-store';

export interface GuidanceService {
  readonly store: GuidanceStore;
  /** Replaces the running trip, if there is one. */
  readonly startGuidance: (itinerary: Itinerary, destinationName: string) => Promise<void>;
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

  async function applyUpdate(update: GuidanceUpdate): Promise<void> {
    if (update.announcements.length === 0) return store.updateProgress(update.state);

    await store.saveState({ guidance: update.state });
    await announceUpdate(core, update, store.getState().isMuted);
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

  async function endGuidance(): Promise<void> {
    await Promise.all([
      alarmService.store.saveState(({ alarms }) => ({
        alarms: alarms.filter(({ guidance, status }) => !guidance || status !== 'active'),
      })),
      store.saveState({ guidance: null, isMuted: false }),
      core.voice.stopSpeaking('guidance'),
    ]);
  }

  async function startGuidance(itinerary: Itinerary, destinationName: string): Promise<void> {
    const locationPermission = await alarmService.preparePermissions();
    await endGuidance();
    const update = createGuidance(itinerary, destinationName, Date.now());
    await applyUpdate(update);
    announceMissingPermission();
    if (locationPermission !== 'granted') return;

    for (const alarm of createDefaultGuidanceAlarms(update.state, alarmService.getAlarmOptions())) {
      const outcome = await alarmService.setAlarm(alarm);
      if (outcome.kind === 'error') core.showToast(outcome);
    }
  }

  async function setGuidanceAlarm(role: GuidanceAlarmRole): Promise<AlarmOutcome> {
    const { guidance } = store.getState();
    const alarm = guidance && createGuidanceAlarm(guidance, role, alarmService.getAlarmOptions());
    return alarm
      ? alarmService.setAlarm(alarm)
      : { kind: 'error', message: core.i18n.t('guidance.alarms.noTarget') };
  }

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
    store,
    startGuidance,
    endGuidance,
    repeatInstruction,
    setMuted,
    setGuidanceAlarm,
    applyUpdate,
  };
}

export const [GuidanceServiceContext, useGuidanceService] =
  createRequiredContext<GuidanceService>('GuidanceServiceContext');
