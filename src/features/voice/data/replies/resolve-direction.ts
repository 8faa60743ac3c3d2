import {
  findNearest,
  groupPlatforms,
  type Line,
  type LineDirection,
  type Stop,
  type StopOrStation,
} from '@ochava/contract';
import { matchLines } from '@ochava/engine/search/line-search.ts';
import { matchStops } from '@ochava/engine/search/stop-search.ts';

import { getLinesQuery, getStopsQuery } from '@/core/api/city-queries';
import { capitalizeText } from '@/core/i18n/time-formatters';
import { formatLineToHeadsign } from '@/core/transit/boarding-messages';

import { containsAllWords } from '../../domain/match-names';
import type { DirectedLineAndStop } from '../../domain/voice-command';
import { findNearbyBoardingStops, findStops, WALKING_RADIUS_M } from './find-stops';
import { loadCachedData } from './load-data';
import { addCaption, askChoice, joinSentences, MAX_OPTION_COUNT } from './questions';
import { findUnambiguousPlace } from './resolve-place';
import { type ResolvedStop, resolveStop, type StopRequest } from './resolve-stop';
import type { Continuation, ReplyContext, ReplyOption, VoiceReply } from './voice-reply';

/** One direction of a line, and a stop at which it departs. */
interface Boarding {
  readonly line: Line;
  readonly direction: LineDirection;
  readonly stop: Stop;
  readonly laterStopIds: readonly string[];
}

interface DirectionMatch {
  readonly matches: readonly Boarding[];
  /** The place that the search took the spoken name for. The reply states it. */
  readonly placeName?: string;
}

function listPlatformIds(stop: StopOrStation): string[] {
  return (stop.platforms ?? [stop]).map(({ id }) => id);
}

/** Returns each direction of `lines` once, at the first of `stops` at which it departs. */
function listBoardings(lines: readonly Line[], stops: readonly Stop[]): Boarding[] {
  const boardings = stops.flatMap((stop) => {
    const platformIds = listPlatformIds(stop);
    return lines
      .filter(({ id }) => stop.lineIds.includes(id))
      .flatMap((line) =>
        line.directions.flatMap((direction) => {
          const index = direction.stopIds.slice(0, -1).findIndex((id) => platformIds.includes(id));
          const laterStopIds = direction.stopIds.slice(index + 1);
          return index === -1 ? [] : { line, direction, stop, laterStopIds };
        }),
      );
  });
  return boardings.filter(
    (boarding) => boardings.find(({ direction }) => direction === boarding.direction) === boarding,
  );
}

/** Matches `name` with a headsign, or else with a place near a later stop, or else with such a stop. */
async function matchBoardings(
  context: ReplyContext,
  boardings: readonly Boarding[],
  name: string,
): Promise<DirectionMatch> {
  const headsignMatches = boardings.filter(({ direction }) =>
    containsAllWords(direction.headsign, name),
  );
  if (headsignMatches.length > 0) return { matches: headsignMatches };

  const allStops = await loadCachedData(context, getStopsQuery);
  const listBoardingsToward = (stops: readonly Stop[]): Boarding[] => {
    const stopIds = stops.flatMap(listPlatformIds);
    return boardings.filter(({ laterStopIds }) => laterStopIds.some((id) => stopIds.includes(id)));
  };
  const place = await findUnambiguousPlace(context, name);
  const placeMatches = place
    ? listBoardingsToward(findNearest(allStops, place, { radiusM: WALKING_RADIUS_M }))
    : [];
  return placeMatches.length > 0
    ? { matches: placeMatches, placeName: place?.name }
    : { matches: listBoardingsToward(matchStops(groupPlatforms(allStops), name)) };
}

/** Continues at the first stop that departs toward `name`, or asks if `name` decides no direction. */
async function selectDirection(
  context: ReplyContext,
  boardings: readonly Boarding[],
  { name, lines }: { readonly name: string; readonly lines: readonly Line[] },
  continueWithStop: Continuation<ResolvedStop>,
): Promise<VoiceReply> {
  const { t } = context;
  const continueAtStop = (
    nextContext: ReplyContext,
    stop: Stop,
    selection: readonly Boarding[],
  ): ReturnType<typeof continueWithStop> =>
    continueWithStop(nextContext, {
      stop,
      lines,
      directions: selection.map(({ line, direction: { directionId } }) => ({
        lineId: line.id,
        directionId,
      })),
    });

  const { matches, placeName } = await matchBoardings(context, boardings, name);
  const [firstMatch] = matches;
  const isAmbiguous = matches.some(
    ({ line, direction }) =>
      line === firstMatch?.line && direction.directionId !== firstMatch.direction.directionId,
  );
  if (firstMatch && !isAmbiguous) {
    const reply = await continueAtStop(context, firstMatch.stop, matches);
    const introduction = placeName && t('voice.direction.toward', { name: placeName });
    return { ...reply, speech: joinSentences(introduction, reply.speech) };
  }

  const options = (firstMatch ? matches : boardings)
    .slice(0, MAX_OPTION_COUNT)
    .map((boarding): ReplyOption => ({
      topic: 'trip',
      title: capitalizeText(formatLineToHeadsign(t, boarding.line, boarding.direction.headsign)),
      subtitle: t('voice.direction.atStop', { name: boarding.stop.name }),
      action: (nextContext) => continueAtStop(nextContext, boarding.stop, [boarding]),
    }));
  return addCaption(
    t('voice.direction.unknown', { name }),
    askChoice(context, t('voice.whichOne'), options),
  );
}

/** Extends `resolveStop`: a direction selects among the stops of `request`, and among their vehicles. */
export async function resolveDirectedStop(
  context: ReplyContext,
  request: StopRequest & DirectedLineAndStop,
): Promise<VoiceReply> {
  const { line, stop: reference, direction: name, continueWithStop } = request;
  if (!name) return resolveStop(context, request);

  const allLines = await loadCachedData(context, getLinesQuery);
  const lines = line ? matchLines(allLines, line) : [];
  const candidateLines = line ? lines : allLines;
  const stops = await (reference && reference.kind !== 'here'
    ? findStops(context, reference, lines)
    : findNearbyBoardingStops(context, lines));
  const boardings = listBoardings(candidateLines, stops ?? []);
  if (boardings.length > 0)
    return selectDirection(context, boardings, { name, lines }, continueWithStop);

  // `resolveStop` explains the missing line, stop or location, and asks for another stop.
  return resolveStop(context, {
    ...request,
    continueWithStop: (nextContext, resolvedStop) => {
      const stopBoardings = listBoardings(candidateLines, [resolvedStop.stop]);
      return stopBoardings.length > 0
        ? selectDirection(nextContext, stopBoardings, { name, lines }, continueWithStop)
        : continueWithStop(nextContext, resolvedStop);
    },
  });
}
