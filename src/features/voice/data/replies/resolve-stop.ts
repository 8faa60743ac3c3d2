import { isSignNumber, type Line, type Stop } from '@ochava/contract';
import { matchLines } from '@ochava/engine/search/line-search.ts';

import { getLinesQuery } from '@/core/api/city-queries';

import { parseStopAnswer } from '../../domain/parse-answer';
import type { LineAndStop, StopReference } from '../../domain/voice-command';
import { createStopRow, findStops } from './find-stops';
import { describeMissingLocation, loadCachedData } from './load-data';
import { askChoice, askQuestion, MAX_SPOKEN_ITEM_COUNT } from './questions';
import type {
  Answer,
  Continuation,
  ReplyAction,
  ReplyContext,
  ReplyOption,
  VoiceReply,
} from './voice-reply';

export interface ResolvedStop {
  readonly stop: Stop;
  /** The lines that the rider named, which may be none. */
  readonly lines: readonly Line[];
}

interface StopRequest extends LineAndStop {
  readonly continueWithStop: Continuation<ResolvedStop>;
}

export function replyUnknownLine({ t }: ReplyContext, line: string): VoiceReply {
  return { speech: t('voice.unknownLine', { line }), isInputRejected: true };
}

/** Uses the first transcript that names an existing stop. */
async function resolveStopAnswer(
  context: ReplyContext,
  request: StopRequest,
  { transcripts, command }: Answer,
): Promise<VoiceReply | null> {
  const candidates = transcripts
    .flatMap((transcript) => parseStopAnswer(transcript, context.formatters.language) ?? [])
    .map(({ line, stop }) => ({ ...request, line: line ?? request.line, stop }));

  for (const candidate of candidates) {
    const stops = candidate.stop && (await findStops(context, candidate.stop, []));
    if (stops?.length) return resolveStop(context, candidate);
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
  const lines = line ? matchLines(await loadCachedData(context, getLinesQuery), line) : [];
  if (line && lines.length === 0) return replyUnknownLine(context, line);
  if (!reference) return askForStop(context, request);

  const stops = await findStops(context, reference, lines);
  if (!stops) return askForStop(context, request, describeMissingLocation(context));
  if (!stops[0]) {
    const explanation =
      line && reference.kind !== 'code'
        ? t(`voice.stop.notFoundOnLine.${reference.kind}`, { ...reference, line })
        : t(`voice.stop.notFound.${reference.kind}`, { ...reference });
    return askForStop(context, request, explanation);
  }
  if (stops.length === 1) return continueWithStop(context, { stop: stops[0], lines });

  const rowLines = line ? lines : await loadCachedData(context, getLinesQuery);
  const options = stops.slice(0, MAX_SPOKEN_ITEM_COUNT).map((stop): ReplyOption => ({
    ...createStopRow(context, stop, rowLines),
    action: (nextContext) => continueWithStop(nextContext, { stop, lines }),
  }));
  return askChoice(context, t('voice.stop.prompt'), options);
}
