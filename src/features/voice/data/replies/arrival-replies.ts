import {
  type Notice,
  selectNotices,
  type StopArrivals as ArrivalsResponse,
} from '@ochava/contract';

import { getStopHref } from '@/core/navigation/hrefs';
import { type ArrivalGroup, groupArrivals } from '@/core/transit/arrival-groups';
import { describeArrivalGroup } from '@/core/transit/arrival-messages';
import { describeNotices } from '@/core/transit/notice-messages';
import { getStopSubject } from '@/core/transit/notice-subjects';
import { describeNoArrivals } from '@/core/transit/stop-messages';
import { getArrivalsQuery } from '@/features/arrivals/data/arrivals-queries';

import { addOutdatedNotice, loadCurrentData, loadServiceMessages } from './load-data';
import { joinSentences, MAX_SPOKEN_ITEM_COUNT } from './questions';
import { isRequestedService, type ResolvedStop } from './resolve-stop';
import type { ReplyContext, VoiceReply } from './voice-reply';

interface StopArrivals extends Pick<VoiceReply, 'outdatedNotice'> {
  readonly response: ArrivalsResponse;
  readonly groups: readonly ArrivalGroup[];
  readonly notices: readonly Notice[];
}

export async function loadStopArrivals(
  context: ReplyContext,
  resolvedStop: ResolvedStop,
): Promise<StopArrivals> {
  const { stop, lines } = resolvedStop;
  const [{ data, outdatedNotice }, messages] = await Promise.all([
    loadCurrentData(context, (transitApi) => getArrivalsQuery(transitApi, stop)),
    loadServiceMessages(context),
  ]);
  const groups = groupArrivals(
    [...data.arrivals, ...data.arrivalsAfterClosure],
    messages.alerts,
    context.getNow(),
  ).filter(({ line, directionId }) =>
    isRequestedService(resolvedStop, { lineId: line.id, directionId }),
  );
  const lineIds = lines.length > 0 ? lines.map(({ id }) => id) : stop.lineIds;
  const subject = getStopSubject({ ...stop, lineIds });
  const notices = selectNotices(messages.notices, subject, { start: context.getNow() });
  return { response: data, groups, notices, outdatedNotice };
}

/** Returns the sentences that describe the arrivals, or the reason why there are none. */
export function describeStopArrivals(
  { t, formatters }: ReplyContext,
  { stop, lines, directions }: ResolvedStop,
  { response, groups, outdatedNotice }: StopArrivals,
): string {
  const line = formatters.formatList(lines.map(({ shortName }) => shortName));
  if (groups.length === 0) {
    if (line && !lines.some(({ id }) => stop.lineIds.includes(id)))
      return t('voice.arrivals.notServed', { line });
    if (response.isDropOffOnly || response.isUnpublished)
      return describeNoArrivals(formatters, response);
    if (outdatedNotice) return t('arrivals.cacheExpiredMessage');
    if (directions) return t('voice.arrivals.noneInDirection');
    return line ? t('voice.arrivals.noneOnLine', { line }) : t('arrivals.noArrivalsMessage');
  }

  const spokenGroups = groups
    .slice(0, MAX_SPOKEN_ITEM_COUNT)
    .map((group) => (line ? group : { ...group, running: group.running.slice(0, 1) }));
  const count = groups.length - spokenGroups.length;
  return joinSentences(
    ...spokenGroups.map((group) => describeArrivalGroup(formatters, group)),
    count > 0 && t('voice.more.results', { count }),
  );
}

/** @param spokenKeys - The keys of the groups that earlier replies have read. */
export async function replyWithArrivals(
  context: ReplyContext,
  resolvedStop: ResolvedStop,
  spokenKeys: readonly string[] = [],
): Promise<VoiceReply> {
  const { stop } = resolvedStop;
  const allArrivals = await loadStopArrivals(context, resolvedStop);
  const groups = allArrivals.groups.filter(({ key }) => !spokenKeys.includes(key));
  if (groups.length === 0 && spokenKeys.length > 0) return { speech: context.t('voice.more.none') };

  const arrivals = { ...allArrivals, groups };
  const arrivalGroups = groups.slice(0, MAX_SPOKEN_ITEM_COUNT);
  const nextSpokenKeys = [...spokenKeys, ...arrivalGroups.map(({ key }) => key)];
  const description = describeStopArrivals(context, resolvedStop, arrivals);
  return addOutdatedNotice(arrivals, {
    speech: joinSentences(
      `${stop.name}. ${description}`,
      spokenKeys.length === 0 && describeNotices(context.formatters, arrivals.notices),
    ),
    caption: arrivals.groups.length > 0 ? stop.name : `${stop.name}. ${description}`,
    arrivalGroups,
    stop,
    href: getStopHref(stop),
    refreshReply: (nextContext) => replyWithArrivals(nextContext, resolvedStop, spokenKeys),
    readMore: (nextContext) => replyWithArrivals(nextContext, resolvedStop, nextSpokenKeys),
  });
}

/** Arrivals list no past vehicles, so the reply says that before it reads the next ones. */
export async function replyToPassageQuestion(
  context: ReplyContext,
  resolvedStop: ResolvedStop,
): Promise<VoiceReply> {
  const reply = await replyWithArrivals(context, resolvedStop);
  const notice = context.t('voice.arrivals.passageUnknown');
  return {
    ...reply,
    speech: joinSentences(notice, reply.speech),
    caption: joinSentences(notice, reply.caption),
    refreshReply: (nextContext) => replyToPassageQuestion(nextContext, resolvedStop),
  };
}
