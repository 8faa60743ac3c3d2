import { type Notice, selectNotices } from '@ochava/contract';

import { getServiceMessagesQuery } from '@/core/api/city-queries';
import { getStopHref } from '@/core/navigation/hrefs';
import { type ArrivalGroup, groupArrivals } from '@/core/transit/arrival-groups';
import { describeArrivalGroup } from '@/core/transit/arrival-messages';
import { describeNotices } from '@/core/transit/notice-messages';
import { getStopSubject } from '@/core/transit/notice-subjects';
import { getArrivalsQuery } from '@/features/arrivals/data/arrivals-queries';

import { addOutdatedNotice, loadCurrentData } from './load-data';
import { joinSentences, MAX_SPOKEN_ITEM_COUNT } from './questions';
import type { ResolvedStop } from './resolve-stop';
import type { ReplyContext, VoiceReply } from './voice-reply';

interface StopArrivals extends Pick<VoiceReply, 'outdatedNotice'> {
  readonly groups: readonly ArrivalGroup[];
  readonly notices: readonly Notice[];
}

export async function loadStopArrivals(
  context: ReplyContext,
  { stop, lines }: ResolvedStop,
): Promise<StopArrivals> {
  const [{ data, outdatedNotice }, messages] = await Promise.all([
    loadCurrentData(context, (transitApi) => getArrivalsQuery(transitApi, stop)),
    loadCurrentData(context, getServiceMessagesQuery).catch(() => ({
      data: { alerts: [], notices: [] },
    })),
  ]);
  const groups = groupArrivals(
    [...data.arrivals, ...data.arrivalsAfterClosure],
    messages.data.alerts,
    context.getNow(),
  ).filter(({ line }) => lines.length === 0 || lines.some(({ id }) => id === line.id));
  const lineIds = lines.length > 0 ? lines.map(({ id }) => id) : stop.lineIds;
  const subject = getStopSubject({ ...stop, lineIds });
  const notices = selectNotices(messages.data.notices, subject, { start: context.getNow() });
  return { groups, notices, outdatedNotice };
}

/** Returns the sentences that describe the arrivals, or the reason why there are none. */
export function describeStopArrivals(
  { t, formatters }: ReplyContext,
  { stop, lines }: ResolvedStop,
  { groups, outdatedNotice }: StopArrivals,
): string {
  const line = formatters.formatList(lines.map(({ shortName }) => shortName));
  if (groups.length === 0) {
    if (line && !lines.some(({ id }) => stop.lineIds.includes(id)))
      return t('voice.arrivals.notServed', { line });
    if (outdatedNotice) return t('arrivals.cacheExpiredMessage');
    return line ? t('voice.arrivals.noneOnLine', { line }) : t('arrivals.noArrivalsMessage');
  }

  const spokenGroups = groups
    .slice(0, MAX_SPOKEN_ITEM_COUNT)
    .map((group) => (line ? group : { ...group, running: group.running.slice(0, 1) }));
  const count = groups.length - spokenGroups.length;
  return joinSentences(
    ...spokenGroups.map((group) => describeArrivalGroup(formatters, group)),
    count > 0 && t('voice.moreOnScreen', { count }),
  );
}

export async function replyWithArrivals(
  context: ReplyContext,
  resolvedStop: ResolvedStop,
): Promise<VoiceReply> {
  const { stop } = resolvedStop;
  const arrivals = await loadStopArrivals(context, resolvedStop);
  const description = describeStopArrivals(context, resolvedStop, arrivals);
  return addOutdatedNotice(arrivals, {
    speech: joinSentences(
      `${stop.name}. ${description}`,
      describeNotices(context.formatters, arrivals.notices),
    ),
    caption: arrivals.groups.length > 0 ? stop.name : `${stop.name}. ${description}`,
    arrivalGroups: arrivals.groups.slice(0, MAX_SPOKEN_ITEM_COUNT),
    href: getStopHref(stop),
    refreshReply: (nextContext) => replyWithArrivals(nextContext, resolvedStop),
  });
}
