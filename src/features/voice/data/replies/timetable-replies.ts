import { findBoardingClosure, type StopTimetable } from '@ochava/contract';

import { capitalizeText } from '@/core/i18n/time-formatters';
import { getTimetableHref } from '@/core/navigation/hrefs';
import { formatLineToHeadsign } from '@/core/transit/boarding-messages';
import { describeHeadway } from '@/features/timetable/data/headway-messages';
import { getStopTimetableQuery } from '@/features/timetable/data/timetable-queries';
import {
  addDaysToDate,
  calculateHeadway,
  findNextDeparture,
  getCityDate,
  groupDepartures,
  type LineDepartures,
} from '@/features/timetable/domain/service-day';

import { getSpokenDayOffset, resolveSpokenTime } from '../../domain/spoken-time';
import type { TimetableValues } from '../../domain/voice-command';
import {
  addOutdatedNotice,
  type CurrentData,
  loadCurrentData,
  loadServiceMessages,
} from './load-data';
import { joinSentences, MAX_SPOKEN_ITEM_COUNT } from './questions';
import { replyWithList } from './reply-with-list';
import { isNamedLine, isRequestedService, type ResolvedStop } from './resolve-stop';
import { formatSpokenDay } from './spoken-day';
import type { ReplyContext, VoiceReply } from './voice-reply';

type TimetableRequest = Pick<TimetableValues, 'edge' | 'time'>;
type Departures = LineDepartures['departures'];

/** Loads the requested day, or the previous service day while its last departure is still to come. */
async function loadServiceDay(
  context: ReplyContext,
  resolvedStop: ResolvedStop,
  { edge, time }: TimetableRequest,
): Promise<CurrentData<StopTimetable>> {
  const { timeZone } = context.city;
  const now = context.getNow();
  const instant = time && resolveSpokenTime(time, now, timeZone);
  const dayOffset = (time && getSpokenDayOffset(time, now, timeZone)) ?? 0;
  const date = addDaysToDate(getCityDate(instant ?? now, timeZone), instant ? 0 : dayOffset);
  const loadDate = (serviceDate: string): Promise<CurrentData<StopTimetable>> =>
    loadCurrentData(context, (api) => getStopTimetableQuery(api, resolvedStop.stop, serviceDate));
  if (edge !== 'last' || dayOffset > 0) return loadDate(date);

  const [previousDay, day] = await Promise.all([loadDate(addDaysToDate(date, -1)), loadDate(date)]);
  const departures = previousDay.data.departures.filter((departure) =>
    isRequestedService(resolvedStop, departure),
  );
  return findNextDeparture(departures, now) ? previousDay : day;
}

function selectDepartures(
  { city, getNow }: ReplyContext,
  departures: Departures,
  { edge, time }: TimetableRequest,
): { readonly kind: 'first' | 'last' | 'times' | 'hours'; readonly departures: Departures } {
  const instant = time && resolveSpokenTime(time, getNow(), city.timeZone);
  if (!instant && !edge)
    return { kind: 'hours', departures: [...departures.slice(0, 1), ...departures.slice(-1)] };
  if (!instant && edge)
    return {
      kind: edge,
      departures: edge === 'first' ? departures.slice(0, 1) : departures.slice(-1),
    };

  const isBefore = edge === 'last' || time?.isDeadline;
  const selected = departures.filter(({ departureTime }) =>
    isBefore
      ? Date.parse(departureTime) <= Number(instant)
      : Date.parse(departureTime) >= Number(instant),
  );
  const count = edge ? 1 : MAX_SPOKEN_ITEM_COUNT;
  return {
    kind: 'times',
    departures: isBefore ? selected.slice(-count) : selected.slice(0, count),
  };
}

function describeDepartures(
  context: ReplyContext,
  group: LineDepartures & { readonly serviceDate: string },
  { kind, departures }: ReturnType<typeof selectDepartures>,
): string {
  const { t, formatters } = context;
  const now = context.getNow();
  const { serviceDate } = group;
  const times = departures.map(({ departureTime }) => departureTime);
  const [firstTime = '', lastTime = firstTime] = [times[0], times.at(-1)];
  const getDate = (instant: Date | string): string =>
    getCityDate(new Date(instant), context.city.timeZone);
  const isTonight = serviceDate === getDate(now) && getDate(firstTime) > serviceDate;
  const headway = kind === 'hours' ? calculateHeadway(group.departures, now) : null;
  const hasLeft = kind !== 'hours' && !findNextDeparture(departures, now);

  return joinSentences(
    t(`voice.timetable.${kind}`, {
      day: isTonight ? t('voice.timetable.tonight') : formatSpokenDay(context, firstTime),
      times: formatters.formatList(times.map(formatters.formatClockTime)),
      first: formatters.formatClockTime(firstTime),
      last: formatters.formatClockTime(lastTime),
    }),
    hasLeft && t('voice.timetable.hasLeft'),
    headway !== null && `${describeHeadway(formatters, headway).spoken}.`,
  );
}

export async function replyWithTimetable(
  context: ReplyContext,
  resolvedStop: ResolvedStop,
  request: TimetableRequest,
): Promise<VoiceReply> {
  const { t, formatters } = context;
  const { stop, lines } = resolvedStop;
  const [timetable, { alerts }] = await Promise.all([
    loadServiceDay(context, resolvedStop, request),
    loadServiceMessages(context),
  ]);
  const groups = groupDepartures(timetable.data).filter(({ line, directionId }) =>
    isRequestedService(resolvedStop, { lineId: line.id, directionId }),
  );
  const items = groups.flatMap((group) => {
    const { line, headsign } = group;
    const selection = selectDepartures(context, group.departures, request);
    if (selection.departures.length === 0) return [];
    const isInterrupted = selection.departures.some((departure) =>
      findBoardingClosure(alerts, {
        ...departure,
        stopId: stop.id,
        time: new Date(departure.departureTime),
      }),
    );
    const subtitle = joinSentences(
      describeDepartures(context, { ...group, serviceDate: timetable.data.serviceDate }, selection),
      isInterrupted && t('voice.timetable.interrupted'),
    );
    const speech = `${capitalizeText(formatLineToHeadsign(t, line, headsign))}. ${subtitle}`;
    return { topic: 'trip' as const, line, title: headsign, subtitle, speech };
  });

  const lineNames = formatters.formatList(lines.map(({ shortName }) => shortName));
  const isServed = stop.lineIds.some((lineId) => isNamedLine(resolvedStop, lineId));
  const emptyKey = timetable.data.isPublished ? 'none' : 'unpublished';
  const emptyReason =
    lines.length > 0 && !isServed
      ? t('voice.arrivals.notServed', { line: lineNames })
      : t(`voice.timetable.${emptyKey}`);
  const introduction = t('voice.timetable.introduction', { name: stop.name });
  const [group] = groups;
  const reply = replyWithList(context, {
    introduction,
    items,
    emptySpeech: `${stop.name}. ${emptyReason}`,
    href: getTimetableHref(stop, group && { lineId: group.line.id, headsign: group.headsign }),
  });
  return addOutdatedNotice(timetable, {
    ...reply,
    stop,
    ...(reply.rows && { caption: introduction }),
  });
}
