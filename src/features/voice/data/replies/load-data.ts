import type { AlertsResponse, Point } from '@ochava/contract';
import type { UseQueryOptions } from '@tanstack/react-query';
import { err, ok, type Result } from 'neverthrow';

import {
  getLinesQuery,
  getServiceMessagesQuery,
  getStopsQuery,
  SERVICE_MESSAGES_QUERY_KEY,
} from '@/core/api/city-queries';
import { describeDataAge } from '@/core/api/data-age';
import { getLocalAnswer } from '@/core/api/local-answer';
import { readCachedDataset } from '@/core/api/query-client';
import type { TransitApi } from '@/core/api/transit-api';
import { findCurrentLocation } from '@/core/device/location-store';
import { waitForDuration } from '@/core/wait-for-duration';

import type { CityNames } from '../../domain/mask-names';
import { getReplyCaption, type ReplyContext, type VoiceReply } from './voice-reply';

/** The longest wait for data that only supplements a reply. */
const SUPPLEMENT_TIMEOUT_MS = 2000;

type QueryFactory<Data> = (transitApi: TransitApi) => UseQueryOptions<Data>;

export interface CurrentData<Data> extends Pick<VoiceReply, 'outdatedNotice'> {
  readonly data: Data;
}

/** Returns the cached data regardless of its age, and fetches only on a cache miss. */
export function loadCachedData<Data>(
  { core }: Pick<ReplyContext, 'core'>,
  getQuery: QueryFactory<Data>,
): Promise<Data> {
  return core.queryClient.query({ ...getQuery(core.transitApi), staleTime: 'static' });
}

/** Returns the notice for a response that was computed from the city bundle, and otherwise undefined. */
export function getLocalAnswerNotice(
  { core, t, formatters }: ReplyContext,
  data: unknown,
): VoiceReply['outdatedNotice'] {
  const serverError = getLocalAnswer(data)?.serverError;
  if (!serverError) return undefined;
  const message = describeDataAge(formatters, core.serverClock, {
    data,
    dataUpdatedAt: Date.now(),
  });
  return { title: t(serverError.messageKey), message };
}

/** Fetches the data, or else returns local or cached data with a notice. Rejects if all fail. */
export async function loadCurrentData<Data>(
  context: ReplyContext,
  getQuery: QueryFactory<Data>,
): Promise<CurrentData<Data>> {
  const { core, t, formatters } = context;
  const { queryClient, transitApi, serverClock } = core;
  const query = { ...getQuery(transitApi), staleTime: 0 };
  const startMs = Date.now();
  try {
    await queryClient.query(query);
    // A first call can return the stored copy, whose timestamp the persister sets one timer later.
    // The second call fetches only if the data is older than the first call.
    await waitForDuration(0);
    const elapsedMs = Date.now() - startMs;
    const data = await queryClient.query({ ...query, staleTime: elapsedMs + 1 });
    return { data, outdatedNotice: getLocalAnswerNotice(context, data) };
  } catch (error) {
    const state = queryClient.getQueryState<Data>(query.queryKey);
    if (state?.data === undefined || !state.error) throw error;
    const message = describeDataAge(formatters, serverClock, state);
    return { data: state.data, outdatedNotice: { title: t(state.error.messageKey), message } };
  }
}

/** Resolves to undefined if `request` fails or exceeds `SUPPLEMENT_TIMEOUT_MS`. */
async function loadSupplement<Data>(request: Promise<Data>): Promise<Data | undefined> {
  const timeout = waitForDuration(SUPPLEMENT_TIMEOUT_MS).then(() => undefined);
  return Promise.race([request.catch(() => undefined), timeout]);
}

/** Resolves to the current alerts and notices or, with a slow or failing server, to the cached ones. */
export async function loadServiceMessages(context: ReplyContext): Promise<AlertsResponse> {
  const messages =
    (await loadSupplement(loadCurrentData(context, getServiceMessagesQuery)))?.data ??
    (await readCachedDataset<AlertsResponse>(context.core, SERVICE_MESSAGES_QUERY_KEY));
  return messages ?? { alerts: [], notices: [] };
}

/** A list that cannot be loaded is empty, because most commands need neither. */
export async function loadCityNames(context: ReplyContext): Promise<CityNames> {
  const [lines = [], stops = []] = await Promise.all([
    loadSupplement(loadCachedData(context, getLinesQuery)),
    loadSupplement(loadCachedData(context, getStopsQuery)),
  ]);
  return { lines, stops };
}

/** Prefixes `reply` with the age of its data if the data is outdated. */
export function addOutdatedNotice(
  { outdatedNotice }: Pick<VoiceReply, 'outdatedNotice'>,
  reply: VoiceReply,
): VoiceReply {
  if (!outdatedNotice) return reply;
  const speech = `${outdatedNotice.title}. ${outdatedNotice.message}. ${reply.speech}`;
  return { ...reply, caption: getReplyCaption(reply), speech, outdatedNotice };
}

/** Resolves to the rider's position, or to null. The reply warns of an approximate one. */
export async function findLocation(context: ReplyContext): Promise<Point | null> {
  const { location, isApproximate } = await findCurrentLocation(context.core);
  if (isApproximate) context.reportApproximateLocation();
  return location;
}

export function describeMissingLocation({ core, t }: ReplyContext): string {
  const isGranted = core.locationStore.getState().permission === 'granted';
  return t(isGranted ? 'voice.location.unavailable' : 'voice.location.denied');
}

/** Resolves to a position that identifies the rider's block, or to the spoken reason for its absence. */
export async function findPreciseLocation(context: ReplyContext): Promise<Result<Point, string>> {
  const { location, isApproximate } = await findCurrentLocation(context.core);
  if (!location) return err(describeMissingLocation(context));
  return isApproximate ? err(context.t('voice.location.approximate')) : ok(location);
}
