import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

const { FeedHeader, FeedMessage } = bindings.transit_realtime;

/** Throws if `bytes` is not a complete GTFS-Realtime dataset. */
export function decodeFeedMessage(bytes: Uint8Array): transit_realtime.FeedMessage {
  let message: transit_realtime.FeedMessage;
  try {
    message = FeedMessage.decode(bytes);
  } catch (cause) {
    throw new Error(`response is not a GTFS-Realtime message (${String(cause)})`, { cause });
  }
  if (message.header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new Error('incrementality is DIFFERENTIAL, expected FULL_DATASET');
  }
  return message;
}

/** Returns null if the feed omitted `field`, for which a decoded message inherits the value 0. */
export function getOptionalNumber<Field extends string>(
  message: Partial<Record<NoInfer<Field>, number | { toNumber(): number } | null>>,
  field: Field,
): number | null {
  const value = Object.hasOwn(message, field) ? message[field] : null;
  return typeof value === 'number' ? value : (value?.toNumber() ?? null);
}

/** Returns the `timestamp` of a header or entity, or `latestMs` if it is absent or later. */
export function getTimestampMs(
  { timestamp }: Pick<transit_realtime.IFeedHeader, 'timestamp'>,
  latestMs: number,
): number {
  return Math.min(Number(timestamp) * 1000 || latestMs, latestMs);
}
