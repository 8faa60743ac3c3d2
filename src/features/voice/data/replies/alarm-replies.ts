import { matchLines } from '@ochava/engine/search/line-search.ts';

import { describeArrivalTime } from '@/core/transit/arrival-messages';
import { formatLineToHeadsign } from '@/core/transit/boarding-messages';
import { formatAlarmTarget } from '@/features/alarms/data/alarm-messages';
import type { AlarmOutcome } from '@/features/alarms/data/alarm-service';
import {
  type Alarm,
  createProximityAlarm,
  createVehicleAlarm,
  listActiveAlarms,
} from '@/features/alarms/domain/alarm';
import { evaluateAlarm } from '@/features/alarms/domain/alarm-triggers';
import { describeReminder } from '@/features/reminders/data/reminder-messages';
import { listPendingReminders } from '@/features/reminders/domain/reminder';

import { containsAllWords } from '../../domain/match-names';
import type { AlarmSelection, DirectedLineAndStop, LineAndStop } from '../../domain/voice-command';
import { describeStopArrivals, loadStopArrivals } from './arrival-replies';
import { findStops } from './find-stops';
import { findRunningGuidance } from './guidance-replies';
import { addOutdatedNotice } from './load-data';
import { askChoice, joinSentences } from './questions';
import { addReminderOffer } from './reminder-replies';
import { resolveDirectedStop } from './resolve-direction';
import type { ResolvedStop } from './resolve-stop';
import type { ReplyContext, ReplyOption, ReplyRow, VoiceReply } from './voice-reply';

function replyWithOutcome({ message }: AlarmOutcome): VoiceReply {
  return { speech: message, href: '/alarms' };
}

function getActiveAlarms({ trips }: ReplyContext): Alarm[] {
  return listActiveAlarms(trips.alarmService.store.getState().alarms);
}

function createAlarmRow({ t }: ReplyContext, alarm: Alarm): ReplyRow {
  const subtitle = alarm.arrival ? alarm.targetName : undefined;
  return { topic: 'alarm', title: formatAlarmTarget(alarm, t), subtitle };
}

/**
 * Sets `alarm` unless it would ring at once, in which case the reply is `dueSpeech`.
 *
 * @param extendReply - Applied to the reply only if the alarm was set.
 */
async function setAlarmUnlessDue(
  context: ReplyContext,
  alarm: Alarm,
  dueSpeech: string,
  extendReply?: (reply: VoiceReply) => Promise<VoiceReply>,
): Promise<VoiceReply> {
  const { core, trips, t } = context;
  const needsFix = !alarm.arrival && (await trips.alarmService.preparePermissions()) === 'granted';
  const fix = needsFix ? await core.locationService.getCurrentLocation() : null;
  if (evaluateAlarm(alarm, fix, context.getNow())?.kind === 'fired')
    return { speech: joinSentences(dueSpeech, t('voice.alarms.notSet')) };

  const outcome = await trips.alarmService.setAlarm(alarm);
  const reply = replyWithOutcome(outcome);
  return outcome.kind === 'success' && extendReply ? extendReply(reply) : reply;
}

/** Sets a vehicle alarm if `resolvedStop` has a line, and otherwise a stop alarm. */
async function setAlarmAtStop(
  context: ReplyContext,
  resolvedStop: ResolvedStop,
): Promise<VoiceReply> {
  const { t, formatters, trips } = context;
  const { stop, lines } = resolvedStop;
  const { getAlarmOptions } = trips.alarmService;
  if (lines.length === 0) {
    const alarm = createProximityAlarm('stop', stop, getAlarmOptions());
    const distance = formatters.formatSpokenDistance(alarm.radiusM);
    return setAlarmUnlessDue(
      context,
      alarm,
      t('voice.alarms.stopInRange', { name: stop.name, distance }),
    );
  }

  const arrivals = await loadStopArrivals(context, resolvedStop);
  const options = arrivals.groups.flatMap(({ line, headsign, running }) =>
    running.slice(0, 1).map(({ arrival, display }): ReplyOption => ({
      topic: 'alarm',
      title: formatLineToHeadsign(t, line, headsign),
      subtitle: describeArrivalTime(formatters, display),
      action: (nextContext) =>
        setAlarmUnlessDue(
          nextContext,
          createVehicleAlarm(stop, arrival, getAlarmOptions()),
          t('voice.alarms.vehicleInRange', { line: line.shortName, name: stop.name }),
          (reply) => addReminderOffer(nextContext, reply, { stop, arrival }),
        ),
    })),
  );
  if (options.length > 1)
    return addOutdatedNotice(arrivals, askChoice(context, t('voice.whichOne'), options));
  if (options[0]) return addOutdatedNotice(arrivals, await options[0].action(context));

  const reason = describeStopArrivals(context, resolvedStop, arrivals);
  return addOutdatedNotice(arrivals, { speech: joinSentences(t('voice.alarms.notSet'), reason) });
}

/** During a trip, "my stop" is the alighting stop. Returns null for a stop outside the trip. */
function setTripAlarm(
  context: ReplyContext,
  { line, stop }: LineAndStop,
): Promise<VoiceReply> | null {
  const role = findTripRole(stop);
  if (line || !role || !findRunningGuidance(context)) return null;
  return context.trips.guidanceService.setGuidanceAlarm(role).then(replyWithOutcome);
}

function findTripRole(stop: LineAndStop['stop']): 'alighting' | 'destination' | null {
  if (stop?.kind === 'favorite') return 'alighting';
  return stop?.kind === 'trip' ? stop.role : null;
}

export function setAlarm(context: ReplyContext, values: DirectedLineAndStop): Promise<VoiceReply> {
  return resolveDirectedStop(context, {
    ...values,
    continueWithStop: setAlarmAtStop,
    interceptStop: setTripAlarm,
  });
}

interface DeletableRow extends ReplyRow {
  readonly deleteItem: () => Promise<AlarmOutcome>;
}

function listReminderRows({ trips, formatters, getNow }: ReplyContext): DeletableRow[] {
  const { store, deleteReminder } = trips.reminderService;
  return listPendingReminders(store.getState().reminders).map((reminder) => ({
    topic: 'alarm',
    title: describeReminder(formatters, reminder, getNow()).title,
    deleteItem: () => deleteReminder(reminder.id),
  }));
}

export function replyWithAlarms(context: ReplyContext): VoiceReply {
  const { t, formatters } = context;
  const alarmRows = getActiveAlarms(context).map((alarm) => createAlarmRow(context, alarm));
  const reminderRows = listReminderRows(context);
  const describeRows = (key: 'list' | 'reminders', rows: readonly ReplyRow[]): string =>
    t(`voice.alarms.${key}`, {
      count: rows.length,
      targets: formatters.formatList(rows.map(({ title }) => title)),
    });
  const speech = joinSentences(
    alarmRows.length > 0 ? describeRows('list', alarmRows) : t('voice.alarms.none'),
    reminderRows.length > 0 && describeRows('reminders', reminderRows),
  );
  return { speech, rows: [...alarmRows, ...reminderRows], href: '/alarms' };
}

async function deleteRows(rows: readonly DeletableRow[]): Promise<VoiceReply> {
  const messages: string[] = [];
  for (const row of rows) messages.push((await row.deleteItem()).message);
  return { speech: joinSentences(...messages), href: '/alarms' };
}

async function findAlarms(context: ReplyContext, { line, stop }: LineAndStop): Promise<Alarm[]> {
  const stops = stop && (await findStops(context, stop, []));
  const isOnLine = ({ arrival }: Alarm): boolean =>
    !line || (arrival !== null && matchLines([arrival.line], line).length > 0);
  const isAtStop = ({ arrival, guidance, targetId, targetName }: Alarm): boolean =>
    !stop ||
    guidance?.role === findTripRole(stop) ||
    (stops ?? []).some(({ id }) => id === (arrival?.stopId ?? targetId)) ||
    (stop.kind === 'name' && containsAllWords(targetName, stop.name));
  return getActiveAlarms(context).filter((alarm) => isOnLine(alarm) && isAtStop(alarm));
}

/** "Reminder" means an alarm only if there is no reminder to leave. */
export async function cancelAlarm(
  context: ReplyContext,
  selection: AlarmSelection,
): Promise<VoiceReply> {
  const { t, trips } = context;
  const { isReminder, isAll, line, stop } = selection;
  const reminderRows = isReminder ? listReminderRows(context) : [];
  const alarmRows = (await findAlarms(context, selection)).map((alarm): DeletableRow => ({
    ...createAlarmRow(context, alarm),
    deleteItem: () => trips.alarmService.deleteAlarm(alarm),
  }));
  const rows = reminderRows.length > 0 ? reminderRows : alarmRows;
  if (rows.length === 0) {
    const reply = replyWithAlarms(context);
    const caption = reply.rows?.length ? t('voice.alarms.notFound') : undefined;
    return { ...reply, caption, speech: joinSentences(caption, reply.speech) };
  }

  const isUnmatchedReference = isReminder && (line !== null || stop !== null || rows === alarmRows);
  if ((rows.length === 1 || isAll) && !isUnmatchedReference) return deleteRows(rows);
  const options = rows.map((row): ReplyOption => ({ ...row, action: () => deleteRows([row]) }));
  return askChoice(context, t('voice.alarms.prompt'), options);
}
