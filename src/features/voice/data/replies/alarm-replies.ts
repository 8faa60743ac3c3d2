import { matchLines } from '@ochava/engine/search/line-search.ts';

import { describeArrivalTime } from '@/core/transit/arrival-messages';
import { formatLineToHeadsign } from '@/core/transit/boarding-messages';
import { formatAlarmTarget } from '@/features/alarms/data/alarm-messages';
import type { AlarmOutcome } from '@/features/alarms/data/alarm-service';
import { type Alarm, listActiveAlarms } from '@/features/alarms/domain/alarm';

import { containsAllWords } from '../../domain/match-names';
import type { LineAndStop } from '../../domain/voice-command';
import { describeStopArrivals, loadStopArrivals } from './arrival-replies';
import { findStops } from './find-stops';
import { findRunningGuidance } from './guidance-replies';
import { addOutdatedNotice } from './load-data';
import { askChoice, joinSentences } from './questions';
import { type ResolvedStop, resolveStop } from './resolve-stop';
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

/** Sets a vehicle alarm if `resolvedStop` has a line, and otherwise a stop alarm. */
async function setAlarmAtStop(
  context: ReplyContext,
  resolvedStop: ResolvedStop,
): Promise<VoiceReply> {
  const { t, formatters, trips } = context;
  const { stop, lines } = resolvedStop;
  if (lines.length === 0) return replyWithOutcome(await trips.alarmService.setStopAlarm(stop));

  const arrivals = await loadStopArrivals(context, resolvedStop);
  const options = arrivals.groups.flatMap(({ line, headsign, running }) =>
    running.slice(0, 1).map(({ arrival, display }): ReplyOption => ({
      topic: 'alarm',
      title: formatLineToHeadsign(t, line, headsign),
      subtitle: describeArrivalTime(formatters, display),
      action: () => trips.alarmService.setVehicleAlarm(stop, arrival).then(replyWithOutcome),
    })),
  );
  if (options.length > 1)
    return addOutdatedNotice(arrivals, askChoice(context, t('voice.whichOne'), options));
  if (options[0]) return addOutdatedNotice(arrivals, await options[0].action(context));

  const reason = describeStopArrivals(context, resolvedStop, arrivals);
  return addOutdatedNotice(arrivals, { speech: joinSentences(t('voice.alarms.notSet'), reason) });
}

export async function setAlarm(context: ReplyContext, values: LineAndStop): Promise<VoiceReply> {
  const { line, stop } = values;
  // During a trip, "my stop" refers to the alighting stop.
  if (!line && stop?.kind === 'favorite' && findRunningGuidance(context))
    return replyWithOutcome(await context.trips.guidanceService.setGuidanceAlarm('alighting'));
  return resolveStop(context, { line, stop, continueWithStop: setAlarmAtStop });
}

export function replyWithAlarms(context: ReplyContext): VoiceReply {
  const { t, formatters } = context;
  const rows = getActiveAlarms(context).map((alarm) => createAlarmRow(context, alarm));
  if (rows.length === 0) return { speech: t('voice.alarms.none'), href: '/alarms' };
  const targets = formatters.formatList(rows.map(({ title }) => title));
  return { speech: t('voice.alarms.list', { count: rows.length, targets }), rows, href: '/alarms' };
}

async function deleteAlarms(
  { trips }: ReplyContext,
  alarms: readonly Alarm[],
): Promise<VoiceReply> {
  const messages: string[] = [];
  for (const alarm of alarms) messages.push((await trips.alarmService.deleteAlarm(alarm)).message);
  return { speech: joinSentences(...messages), href: '/alarms' };
}

async function findAlarms(context: ReplyContext, { line, stop }: LineAndStop): Promise<Alarm[]> {
  const stops = stop && (await findStops(context, stop, []));
  const isOnLine = ({ arrival }: Alarm): boolean =>
    !line || (arrival !== null && matchLines([arrival.line], line).length > 0);
  const isAtStop = ({ arrival, targetId, targetName }: Alarm): boolean =>
    !stop ||
    (stops ?? []).some(({ id }) => id === (arrival?.stopId ?? targetId)) ||
    (stop.kind === 'name' && containsAllWords(targetName, stop.name));
  return getActiveAlarms(context).filter((alarm) => isOnLine(alarm) && isAtStop(alarm));
}

export async function cancelAlarm(
  context: ReplyContext,
  values: LineAndStop & { readonly isAll: boolean },
): Promise<VoiceReply> {
  const { t } = context;
  const alarms = await findAlarms(context, values);
  if (alarms.length === 0) {
    const reply = replyWithAlarms(context);
    const caption = reply.rows && t('voice.alarms.notFound');
    return { ...reply, caption, speech: joinSentences(caption, reply.speech) };
  }
  if (alarms.length === 1 || values.isAll) return deleteAlarms(context, alarms);

  const options = alarms.map((alarm): ReplyOption => ({
    ...createAlarmRow(context, alarm),
    action: (nextContext) => deleteAlarms(nextContext, [alarm]),
  }));
  return askChoice(context, t('voice.alarms.prompt'), options);
}
