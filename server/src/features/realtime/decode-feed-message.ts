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

/** A numeric field if the feed set it. Decoded messages inherit 0 for every absent one. */
export function getOptionalNumber<Field extends string>(
  message: Partial<Record<NoInfer<Field>, number | { toNumber(): number } | null>>,
  field: Field,
): number | null {
  const value = Object.hasOwn(message, field) ? message[field] : null;
  return typeof value === 'number' ? value : (value?.toNumber() ?? null);
}

/** The `timestamp` of a header or entity, at most `latestMs`, which also replaces an absent one. */
export function getTimestampMs(
  { timestamp }: Pick<transit_realtime.IFeedHeader, 'timestamp'>,
  latestMs: number,
): number {
  return Math.min(Number(timestamp) * 1000 || latestMs, latestMs);
}
