import type { Formatters } from '../i18n/formatters';
import { getLocalAnswer } from './local-answer';
import type { ServerClock } from './server-clock';

export interface DatedData {
  readonly data?: unknown;
  /** Time of the last successful fetch by the device's clock, or 0 if the data has never loaded. */
  readonly dataUpdatedAt: number;
}

/** Formats the time of the last fetch by the server's clock, with its day unless that is today. */
export function formatUpdateTime(
  { formatTimestamp }: Formatters,
  serverClock: ServerClock,
  { dataUpdatedAt }: DatedData,
): string {
  return formatTimestamp(serverClock.toServerTime(dataUpdatedAt), serverClock.getNow());
}

/** Says when the data was fetched or, for a local answer, when its bundle was saved. */
export function describeDataAge(
  formatters: Formatters,
  serverClock: ServerClock,
  query: DatedData,
): string {
  const { t, formatTimestamp } = formatters;
  const localAnswer = getLocalAnswer(query.data);
  if (!localAnswer) {
    return t('errors.lastUpdated', { time: formatUpdateTime(formatters, serverClock, query) });
  }
  const time = formatTimestamp(new Date(localAnswer.bundleConfirmedAtMs), serverClock.getNow());
  return t('offline.timetableSaved', { time });
}
