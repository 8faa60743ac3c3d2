import { getItem } from '@ochava/engine/common/get-item.ts';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import protobuf from 'protobufjs';

const { FeedEntity, FeedHeader, FeedMessage } = bindings.transit_realtime;

/** Reads a `FeedMessage` without decoding its header and entities, which are bytes on the wire. */
const ENVELOPE_TYPE = protobuf
  .parse('message Envelope { repeated bytes headers = 1; repeated bytes entities = 2; }')
  .root.lookupType('Envelope');

function decodeMessage<Message>(
  type: { decode(bytes: Uint8Array): Message },
  bytes: Uint8Array,
): Message {
  try {
    return type.decode(bytes);
  } catch (cause) {
    throw new Error(`response is not a GTFS-Realtime message (${String(cause)})`, { cause });
  }
}

/**
 * Decodes a feed lazily, as one or more messages with its header and at most `batchSize` entities.
 * Throws if `bytes` is not a complete GTFS-Realtime dataset.
 */
export function* decodeFeedBatches(
  bytes: Uint8Array,
  batchSize: number,
): Generator<transit_realtime.FeedMessage> {
  const envelope = decodeMessage(ENVELOPE_TYPE, bytes);
  // Concatenated feeds have several headers, which protobuf merges.
  const header = decodeMessage(FeedHeader, Buffer.concat(envelope.headers));
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new Error('incrementality is DIFFERENTIAL, expected FULL_DATASET');
  }

  const encodedEntities: readonly Uint8Array[] = envelope.entities;
  let startIndex = 0;
  do {
    const entity = encodedEntities
      .slice(startIndex, startIndex + batchSize)
      .map((entityBytes) => decodeMessage(FeedEntity, entityBytes));
    yield new FeedMessage({ header, entity });
    startIndex += batchSize;
  } while (startIndex < encodedEntities.length);
}

export function decodeFeedMessage(bytes: Uint8Array): transit_realtime.FeedMessage {
  return getItem([...decodeFeedBatches(bytes, Infinity)], 0);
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
