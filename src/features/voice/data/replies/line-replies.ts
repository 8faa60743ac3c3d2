import { findNearest, type Line, type Point, type Stop } from '@ochava/contract';
import { matchLines } from '@ochava/engine/search/line-search.ts';

import { getLinesQuery, getStopsQuery } from '@/core/api/city-queries';
import { capitalizeText } from '@/core/i18n/time-formatters';
import { getPlanHref, type NamedPoint } from '@/core/navigation/hrefs';
import { formatLineToHeadsign } from '@/core/transit/boarding-messages';

import { WALKING_RADIUS_M } from './find-stops';
import { findLocation, loadCachedData } from './load-data';
import { joinSentences } from './questions';
import { replyWithList } from './reply-with-list';
import { resolvePlace } from './resolve-place';
import { replyUnknownLine } from './resolve-stop';
import type { ReplyContext, VoiceReply } from './voice-reply';

type NearbyStop = Stop & { readonly distanceM: number };

interface LineVisit {
  readonly line: Line;
  readonly headsign: string;
  readonly alightingStop: NearbyStop;
  /** A stop near the rider that precedes `alightingStop`. */
  readonly boardingStop: NearbyStop | undefined;
}

/** Returns one visit per line that stops near `place`, those that the rider can board first. */
function listLineVisits(
  lines: readonly Line[],
  stops: readonly Stop[],
  { place, location }: { readonly place: Point; readonly location: Point | null },
): LineVisit[] {
  const placeStops = findNearest(stops, place, { radiusM: WALKING_RADIUS_M });
  const riderStops = location ? findNearest(stops, location, { radiusM: WALKING_RADIUS_M }) : [];
  const compareVisits = (left: LineVisit, right: LineVisit): number =>
    Number(!left.boardingStop) - Number(!right.boardingStop) ||
    left.alightingStop.distanceM - right.alightingStop.distanceM;

  const listDirectionVisits = (line: Line): LineVisit[] =>
    line.directions.flatMap(({ headsign, stopIds }) => {
      const alightingStop = placeStops.find(({ id }) => stopIds.lastIndexOf(id) > 0);
      if (!alightingStop) return [];
      const earlierIds = stopIds.slice(0, stopIds.lastIndexOf(alightingStop.id));
      const boardingStop = riderStops.find(({ id }) => earlierIds.includes(id));
      return { line, headsign, alightingStop, boardingStop };
    });
  return lines
    .flatMap((line) => listDirectionVisits(line).sort(compareVisits).slice(0, 1))
    .sort(compareVisits);
}

async function describeLinesToPlace(
  context: ReplyContext,
  lines: readonly Line[],
  { place, lineName }: { readonly place: NamedPoint; readonly lineName: string | null },
): Promise<VoiceReply> {
  const { t, formatters } = context;
  const [stops, location] = await Promise.all([
    loadCachedData(context, getStopsQuery),
    findLocation(context),
  ]);
  const describeStop = (key: 'board' | 'alight', { name, distanceM }: NearbyStop): string =>
    t(`voice.linesTo.${key}`, { name, distance: formatters.formatSpokenDistance(distanceM) });
  const items = listLineVisits(lines, stops, { place, location }).map((visit) => {
    const { line, headsign, boardingStop, alightingStop } = visit;
    const subtitle = joinSentences(
      boardingStop
        ? describeStop('board', boardingStop)
        : location !== null && t('voice.linesTo.notNearRider'),
      describeStop('alight', alightingStop),
    );
    const speech = `${capitalizeText(formatLineToHeadsign(t, line, headsign))}. ${subtitle}`;
    return { topic: 'trip' as const, line, title: headsign, subtitle, speech };
  });

  const values = {
    name: place.name,
    line: lineName,
    distance: formatters.formatSpokenDistance(WALKING_RADIUS_M),
  };
  const introduction = t('voice.linesTo.introduction', { ...values, count: items.length });
  const reply = replyWithList(context, {
    introduction: lineName ? t('voice.linesTo.yes', values) : introduction,
    items,
    emptySpeech: t(lineName ? 'voice.linesTo.no' : 'voice.linesTo.none', values),
    href: getPlanHref({ destination: place }),
  });
  return reply.rows ? { ...reply, caption: place.name } : reply;
}

export async function replyWithLinesToPlace(
  context: ReplyContext,
  {
    line: lineName,
    place: placeName,
  }: { readonly line: string | null; readonly place: string | null },
): Promise<VoiceReply> {
  const allLines = await loadCachedData(context, getLinesQuery);
  const lines = lineName ? matchLines(allLines, lineName) : allLines;
  if (lineName && lines.length === 0) return replyUnknownLine(context, lineName);
  return resolvePlace(
    context,
    {
      prompt: context.t('planning.endpoints.destination.prompt'),
      continueWithPlace: (nextContext, place) =>
        describeLinesToPlace(nextContext, lines, { place, lineName }),
    },
    placeName,
  );
}
