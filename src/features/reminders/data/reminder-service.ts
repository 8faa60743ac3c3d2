import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { getCityQuery } from '@/core/api/city-queries';
import { LIVE_REFRESH_INTERVAL_MS } from '@/core/api/query-client';
import type { AppCore } from '@/core/app-core';
import type { LocalNotification } from '@/core/device/notification-service';
import type { PermissionStatus } from '@/core/device/permission-status';
import { createFormatters, type Formatters } from '@/core/i18n/formatters';
import { createRequiredContext } from '@/core/required-context';
import { playAlarm } from '@/core/speech/play-alarm';
import { createPersistedStore, type PersistedStore } from '@/core/storage/persisted-store';

import {
  applyPrediction,
  canScheduleReminder,
  getNotificationTimeMs,
  listPendingReminders,
  type Reminder,
  reminderSchema,
} from '../domain/reminder';
import { describeReminder } from './reminder-messages';
import { getReminderUrl } from './reminder-url';

/** A reminder's vehicle is polled from this long before its `leaveAt`. */
const PREDICTION_HORIZON_MS = millisecondsInHour;
/** A reminder is deleted this long after its `leaveAt`. */
const RETENTION_MS = 2 * millisecondsInHour;

/** `message` is a full sentence, for a toast or a spoken reply. */
interface ReminderOutcome {
  readonly kind: 'success' | 'error';
  readonly message: string;
}

export interface ReminderService {
  readonly store: PersistedStore<{ readonly reminders: Reminder[] }>;
  /** Requests the notification permission if needed, and schedules the notification. */
  readonly setReminder: (reminder: Reminder) => Promise<ReminderOutcome>;
  readonly deleteReminder: (id: string) => Promise<ReminderOutcome>;
  /**
   * Deletes the pending reminder `id`, and sets `replacement` unless it is due. Resolves to null,
   * and sets nothing, if no such reminder exists.
   */
  readonly replaceReminder: (id: string, replacement: Reminder) => Promise<ReminderOutcome | null>;
  /** Delivers due reminders and follows predictions. Call it every few seconds. */
  readonly updateReminders: () => Promise<void>;
}

/** Requests and returns the permissions of a scheduled notification. */
type RequestPermissions = () => Promise<
  Readonly<Record<'notifications' | 'exactAlarms', PermissionStatus>>
>;

export function createReminderService(
  core: AppCore,
  requestPermissions: RequestPermissions,
): ReminderService {
  const { i18n, notificationService, serverClock, transitApi } = core;
  const store = createPersistedStore(core, {
    name: 'reminders',
    schema: z.object({ reminders: z.array(reminderSchema) }),
    initialState: { reminders: [] },
  });
  let lastPollMs = -Infinity;

  async function loadFormatters(): Promise<Formatters> {
    return createFormatters(i18n, await core.queryClient.ensureQueryData(getCityQuery(transitApi)));
  }

  const findPendingReminder = (id: string): Reminder | undefined =>
    listPendingReminders(store.getState().reminders).find((reminder) => reminder.id === id);

  const listOtherReminders = (id: string): Reminder[] =>
    store.getState().reminders.filter((reminder) => reminder.id !== id);

  const saveReminder = (reminder: Reminder): Promise<boolean> =>
    store.saveState({ reminders: [...listOtherReminders(reminder.id), reminder] });

  async function buildNotification(reminder: Reminder): Promise<LocalNotification> {
    return {
      ...describeReminder(await loadFormatters(), reminder, new Date(reminder.leaveAt)),
      id: reminder.id,
      url: getReminderUrl(reminder.id),
      shouldVibrate: core.settingsStore.getState().vibrate,
    };
  }

  async function scheduleNotification(reminder: Reminder): Promise<void> {
    const delayMs = getNotificationTimeMs(reminder) - serverClock.getNow().getTime();
    await notificationService.scheduleNotification(
      await buildNotification(reminder),
      new Date(Date.now() + delayMs),
    );
  }

  async function deliverReminder(reminder: Reminder): Promise<void> {
    const isCancelled = reminder.status === 'cancelled';
    await saveReminder(isCancelled ? reminder : { ...reminder, status: 'delivered' });
    const wasScheduled = await notificationService.cancelScheduledNotification(reminder.id);
    const isStale = !wasScheduled && serverClock.getNow() > new Date(reminder.leaveAt);
    if (isStale) return;
    await playAlarm(core, await buildNotification(reminder), wasScheduled ? reminder.id : null);
  }

  async function followPrediction({ id, boarding }: Reminder): Promise<void> {
    if (!boarding) return;
    const trip = await transitApi.getTrip(boarding.tripId, boarding.serviceDate).unwrapOr(null);
    const reminder = findPendingReminder(id);
    if (!trip || !reminder) return;

    const updated = applyPrediction(reminder, trip);
    if (updated === reminder) return;
    if (updated.status === 'pending' && canScheduleReminder(updated, serverClock.getNow())) {
      await Promise.all([saveReminder(updated), scheduleNotification(updated)]);
    } else {
      await deliverReminder(updated);
    }
  }

  async function updateReminders(): Promise<void> {
    await store.hydration;
    const now = serverClock.getNow();
    const getTimeToLeaveMs = ({ leaveAt }: Reminder): number => Date.parse(leaveAt) - now.getTime();
    const { reminders } = store.getState();
    const retained = reminders.filter((reminder) => getTimeToLeaveMs(reminder) > -RETENTION_MS);
    if (retained.length < reminders.length) void store.saveState({ reminders: retained });

    const shouldPoll = Date.now() - lastPollMs >= LIVE_REFRESH_INTERVAL_MS;
    if (shouldPoll) lastPollMs = Date.now();
    await Promise.all(
      listPendingReminders(retained).map(async (reminder) => {
        if (!canScheduleReminder(reminder, now)) await deliverReminder(reminder);
        else if (shouldPoll && getTimeToLeaveMs(reminder) <= PREDICTION_HORIZON_MS)
          await followPrediction(reminder);
      }),
    );
  }

  async function setReminder(reminder: Reminder): Promise<ReminderOutcome> {
    await notificationService.registerChannels(i18n.t('alarms.channels', { returnObjects: true }));
    const { notifications, exactAlarms } = await requestPermissions();
    if (notifications !== 'granted')
      return { kind: 'error', message: i18n.t('reminders.result.notificationsDenied') };
    const now = serverClock.getNow();
    if (!canScheduleReminder(reminder, now))
      return { kind: 'error', message: i18n.t('reminders.result.tooLate') };

    await scheduleNotification(reminder);
    if (!(await saveReminder(reminder)))
      return { kind: 'error', message: i18n.t('errors.saveFailed') };
    const { title } = describeReminder(await loadFormatters(), reminder, now);
    const message = i18n.t('reminders.result.set', { title });
    return {
      kind: 'success',
      message:
        exactAlarms === 'granted'
          ? message
          : `${message} ${i18n.t('alarms.notice.reminderMayBeLate')}`,
    };
  }

  async function deleteReminder(id: string): Promise<ReminderOutcome> {
    const isSaved = await store.saveState({ reminders: listOtherReminders(id) });
    await notificationService.cancelScheduledNotification(id);
    return isSaved
      ? { kind: 'success', message: i18n.t('reminders.result.deleted') }
      : { kind: 'error', message: i18n.t('errors.saveFailed') };
  }

  async function replaceReminder(
    id: string,
    replacement: Reminder,
  ): Promise<ReminderOutcome | null> {
    if (!findPendingReminder(id)) return null;
    const outcome = await deleteReminder(id);
    return canScheduleReminder(replacement, serverClock.getNow())
      ? setReminder(replacement)
      : outcome;
  }

  return { store, setReminder, deleteReminder, replaceReminder, updateReminders };
}

export const [ReminderServiceContext, useReminderService] =
  createRequiredContext<ReminderService>('ReminderServiceContext');
