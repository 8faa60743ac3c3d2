import { type Line, type LineSummary, type StopReference, toStopReference } from '@ochava/contract';
import type { QueryClient } from '@tanstack/react-query';

import { getLinesQuery, getStopsQuery } from '@/core/api/city-queries';
import { getLocalAnswer, restrictReplacement } from '@/core/api/local-answer';
import type { ApiResult, TransitApi } from '@/core/api/transit-api';
import { ApiError } from '@/core/errors/api-error';

export interface TimetableContext {
  readonly client: QueryClient;
  readonly transitApi: TransitApi;
}

/** Returns true if both describe the same stop of the same timetable. */
export function isSameStop(left: StopReference, right: StopReference): boolean {
  return JSON.stringify(toStopReference(left)) === JSON.stringify(toStopReference(right));
}

/** Returns true if a response has a line whose id the cached lines lack or give to another line. */
export function hasUnknownLine(
  { client, transitApi }: TimetableContext,
  lines: readonly LineSummary[],
): boolean {
  const cachedLines = client.getQueryData<Line[]>(getLinesQuery(transitApi).queryKey);
  if (!cachedLines) return false;
  const shortNames = new Map(cachedLines.map(({ id, shortName }) => [id, shortName]));
  return lines.some(({ id, shortName }) => shortNames.get(id) !== shortName);
}

/** Replaces the cached stops and lines after a response has shown a new timetable. It never rejects. */
export async function refreshStopsAndLines({
  client,
  transitApi,
}: TimetableContext): Promise<void> {
  await Promise.all([
    client.prefetchQuery({ ...getStopsQuery(transitApi), staleTime: 0 }),
    client.prefetchQuery({ ...getLinesQuery(transitApi), staleTime: 0 }),
  ]);
}

/**
 * Unwraps a response about `stop`. If the id is unknown or now means another stop, it refreshes the
 * stops before it rejects, so that the screen has already moved on to the stop's new id.
 */
export async function unwrapStopResult<Response extends { readonly stop: StopReference }>(
  context: TimetableContext,
  stop: StopReference,
  apiResult: ApiResult<Response>,
  listLines: (response: Response) => readonly LineSummary[],
): Promise<Response> {
  const result = await apiResult;
  if (result.isErr() && result.error.code !== 'stop_not_found') throw result.error;
  if (result.isOk() && isSameStop(result.value.stop, stop)) {
    if (hasUnknownLine(context, listLines(result.value))) void refreshStopsAndLines(context);
    restrictReplacement(result.value, (lateResponse) => isSameStop(lateResponse.stop, stop));
    return result.value;
  }
  // The bundle has another timetable than the cached stops, so only the server can answer.
  const localAnswer = result.isOk() && getLocalAnswer(result.value);
  if (localAnswer) throw localAnswer.serverError;
  await refreshStopsAndLines(context);
  throw new ApiError('refused', {
    code: 'stop_not_found',
    message: `stop id "${stop.id}" no longer means "${stop.name}"`,
  });
}
