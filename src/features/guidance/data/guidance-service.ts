import type { Itinerary } from '@ochava/contract';
import { AppState } from 'react-native';

import { createRequiredContext } from '@/core/required-context';
import { createSpeechFormatters } from '@/features/alarms/data/alarm-messages';
import type { AlarmOutcome, AlarmService } from '@/features/alarms/data/alarm-service';
import type { GuidanceAlarmRole } from '@/features/alarms/domain/alarm';
import { announceText, type SpeechDependencies } from '@/features/settings/data/speak-text';

import { createGuidance } from '../domain/advance-guidance';
import {
  type Announcement,
  type GuidanceUpdate,
  listStatusAnnouncements,
} from '../domain/announcement';
import { createDefaultGuidanceAlarms, createGuidanceAlarm } from '../domain/guidance-alarms';
import { formatAnnouncements } from './announcement-text';
import { createGuidanceStore, type GuidanceStore } from './guidance-store';

const NOTIFICATION_ID = 'guidance';
/** A rider with a locked or muted phone must learn of these too. */
const NOTIFIED_KINDS: readonly Announcement['kind'][] = ['disruption', 'offRoute'];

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

interface GuidanceDependencies extends SpeechDependencies {
  readonly alarmService: AlarmService;
}

export function createGuidanceService(dependencies: GuidanceDependencies): GuidanceService {
  const { core, settingsStore, alarmService } = dependencies;
  const store = createGuidanceStore(core);

  function formatUpdate({ state, announcements }: GuidanceUpdate): string {
    return formatAnnouncements(announcements, {
      state,
      now: core.serverClock.getNow(),
      formatters: createSpeechFormatters(core.i18n),
    });
  }

  async function applyUpdate(update: GuidanceUpdate): Promise<void> {
    if (update.announcements.length === 0) return store.updateProgress(update.state);

    await store.saveState({ guidance: update.state });
    const text = formatUpdate(update);
    if (!store.getState().isMuted) announceText(dependencies, text, 'guidance');

    const isNotified = update.announcements.some(({ kind }) => NOTIFIED_KINDS.includes(kind));
    if (isNotified && AppState.currentState === 'background') {
      await core.notificationService.showNotification({
        id: NOTIFICATION_ID,
        title: update.state.destinationName,
        body: text,
        shouldVibrate: settingsStore.getState().vibrate,
      });
    }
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
      dependencies,
      formatUpdate({ state, announcements: listStatusAnnouncements(state) }),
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
