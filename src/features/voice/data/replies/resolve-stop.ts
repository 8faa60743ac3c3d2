import { type DirectionId, isSignNumber, type Line, type Stop } from '@ochava/contract';
import { matchLines } from '@ochava/engine/search/line-search.ts';
import { isSpellingCorrected } from '@ochava/engine/search/match-places.ts';

import { getLinesQuery } from '@/core/api/city-queries';

import { parseStopAnswer } from '../../domain/parse-answer';
import { isPossibleValue, type LineAndStop, type StopReference } from '../../domain/voice-command';
import {
  createStopRow,
  findFavoriteStops,
  findStops,
  findStopsNearPlace,
  findUsualStops,
} from './find-stops';
import { describeMissingLocation, findLocation, loadCachedData } from './load-data';
import { addCaption, askChoice, askQuestion, joinSentences, MAX_OPTION_COUNT } from './questions';
import { searchPlaces } from './resolve-place';
import type {
  Answer,
  Continuation,
  ReplyAction,
  ReplyContext,
  ReplyOption,
  VoiceReply,
} from './voice-reply';

export interface LineDirectionIds {
  readonly lineId: string;
  readonly directionId: DirectionId;
}

export interface ResolvedStop {
  readonly stop: Stop;
  /** The lines that the rider named, which may be none. */
  readonly lines: readonly Line[];
  /** The directions that the rider asked for. It is absent for all directions. */
  readonly directions?: readonly LineDirectionIds[];
}

export interface StopRequest extends LineAndStop {
  readonly continueWithStop: Continuation<ResolvedStop>;
  /** Whether a line without a stop means its favorite or nearest stop. Otherwise the rider is asked. */
  readonly canAssumeStop?: boolean;
  /** Replies to a reference that the command resolves itself, and returns null for any other. */
  readonly interceptStop?: (
    context: ReplyContext,
    values: LineAndStop,
  ) => Promise<VoiceReply> | null;
}

/** Returns true for every line if the rider named none. */
export function isNamedLine({ lines }: ResolvedStop, lineId: string): boolean {
  return lines.length === 0 || lines.some(({ id }) => id === lineId);
}

/** Returns whether a vehicle has one of the lines and directions that the rider asked for. */
export function isRequestedService(
  resolvedStop: ResolvedStop,
  { lineId, directionId }: LineDirectionIds,
): boolean {
  const isRequestedDirection =
    resolvedStop.directions?.some(
      (direction) => direction.lineId === lineId && direction.directionId === directionId,
    ) ?? true;
  return isNamedLine(resolvedStop, lineId) && isRequestedDirection;
}

export function replyUnknownLine({ t }: ReplyContext, line: string): VoiceReply {
  return { speech: t('voice.unknownLine', { line }), isInputRejected: true };
}

/** An answer that is also a command, such as "my alarms", names no stop by a spelling correction. */
function isStopAnswer(
  context: ReplyContext,
  { command }: Answer,
  reference: StopReference,
  stops: readonly Stop[],
): boolean {
  if (reference.kind !== 'name' || isPossibleValue(command)) return stops.length > 0;
  return (
    stops.some(({ name }) => !isSpellingCorrected(name, reference.name)) ||
    findFavoriteStops(context, stops, reference.name).length > 0
  );
}

/** Uses the first transcript that names an existing stop. */
async function resolveStopAnswer(
  context: ReplyContext,
  request: StopRequest,
  answer: Answer,
): Promise<VoiceReply | null> {
  const { transcripts, command, names } = answer;
  const candidates = transcripts
    .flatMap((transcript) => parseStopAnswer(transcript, context.formatters.language, names) ?? [])
    .map(({ line, stop }) => ({ ...request, line: line ?? request.line, stop }));

  for (const candidate of candidates) {
    if (!candidate.stop) continue;
    const stops = (await findStops(context, candidate.stop, [])) ?? [];
    if (isStopAnswer(context, answer, candidate.stop, stops))
      return resolveStop(context, candidate);
  }
  // Words that name no stop, such as "my balance", can be a new command.
  const [firstCandidate] = candidates;
  const isAnswer = firstCandidate?.stop?.kind !== 'name' || command.kind === 'unknown';
  return firstCandidate && isAnswer ? resolveStop(context, firstCandidate) : null;
}

function askForStop(context: ReplyContext, request: StopRequest, explanation?: string): VoiceReply {
  const { t, favoriteStopStore } = context;
  const createAction =
    (stop: StopReference): ReplyAction =>
    (nextContext) =>
      resolveStop(nextContext, { ...request, stop });
  const favoriteOptions = favoriteStopStore
    .getState()
    .favorites.map(({ label, stopCode: code }): ReplyOption => ({
      topic: 'favorite',
      title: label,
      subtitle: isSignNumber(code) ? t('transit.stopCode', { code }) : '',
      action: createAction({ kind: 'code', code }),
    }));

  return askQuestion(
    {
      prompt: t('voice.stop.prompt'),
      options: [
        {
          topic: 'location',
          title: t('voice.stop.nearest'),
          action: createAction({ kind: 'here' }),
        },
        ...favoriteOptions,
      ],
      resolveAnswer: (nextContext, answer) => resolveStopAnswer(nextContext, request, answer),
    },
    explanation,
  );
}

function describeMissingStop(
  { t }: ReplyContext,
  line: string | null,
  reference: StopReference,
): string {
  return line && reference.kind !== 'code' && reference.kind !== 'trip'
    ? t(`voice.stop.notFoundOnLine.${reference.kind}`, { ...reference, line })
    : t(`voice.stop.notFound.${reference.kind}`, { ...reference });
}

/**
 * Resolves the line and stop of `request`, with follow-up questions if needed, then calls the
 * continuation.
 */
export async function resolveStop(
  context: ReplyContext,
  request: StopRequest,
): Promise<VoiceReply> {
  const { t } = context;
  const { line, stop: reference, continueWithStop } = request;
  const interceptedReply = request.interceptStop?.(context, request);
  if (interceptedReply) return interceptedReply;

  const allLines = await loadCachedData(context, getLinesQuery);
  const lines = line ? matchLines(allLines, line) : [];
  if (line && lines.length === 0) return replyUnknownLine(context, line);
  if (!reference && !(line && request.canAssumeStop)) return askForStop(context, request);

  const stops = await (reference
    ? findStops(context, reference, lines)
    : findUsualStops(context, lines));
  if (!stops) return askForStop(context, request, describeMissingLocation(context));

  // At a stop that only "115 A" serves, "115" means that branch.
  const createAction = (stop: Stop): ReplyAction => {
    const stopLines = allLines.filter(({ id }) => stop.lineIds.includes(id));
    const namedLines = matchLines(stopLines, line ?? '');
    return (nextContext) =>
      continueWithStop(nextContext, { stop, lines: namedLines.length > 0 ? namedLines : lines });
  };
  const askAmongStops = (candidates: readonly Stop[]): VoiceReply =>
    askChoice(
      context,
      t('voice.stop.prompt'),
      candidates.slice(0, MAX_OPTION_COUNT).map((stop) => ({
        ...createStopRow(context, stop, line ? lines : allLines),
        action: createAction(stop),
      })),
    );
  if (stops[0]) return stops.length === 1 ? createAction(stops[0])(context) : askAmongStops(stops);
  if (!reference) {
    const isLocated = (await findLocation(context)) !== null;
    return askForStop(
      context,
      request,
      isLocated ? describeMissingStop(context, line, { kind: 'here' }) : undefined,
    );
  }

  const explanation = describeMissingStop(context, line, reference);
  const [place] =
    reference.kind === 'name' ? await searchPlaces(context, reference.name).catch(() => []) : [];
  const placeStops = place ? await findStopsNearPlace(context, place, lines) : [];
  if (!place || placeStops.length === 0) return askForStop(context, request, explanation);

  const caption = joinSentences(explanation, t('voice.stop.nearPlace', { name: place.name }));
  return addCaption(caption, askAmongStops(placeStops));
}
