import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import bindings from 'gtfs-realtime-bindings';

import { encodeTestMessage } from '../../../test/realtime-messages.ts';
import { decodeFeedBatches } from './decode-feed-message.ts';

const entityArbitrary = fc.record({
  tripUpdate: fc.record({ trip: fc.record({ tripId: fc.string() }), delay: fc.integer() }),
});

test('the batches hold the entities that the reference decoder finds', () => {
  const batchSizeArbitrary = fc.integer({ min: 1, max: 12 });
  fc.assert(
    fc.property(fc.array(entityArbitrary), batchSizeArbitrary, (entities, batchSize) => {
      const bytes = encodeTestMessage(entities, 0);

      assert.deepEqual(
        [...decodeFeedBatches(bytes, batchSize)].flatMap(({ entity }) => entity),
        [...bindings.transit_realtime.FeedMessage.decode(bytes).entity],
      );
    }),
    { seed: 1 },
  );
});

test('a batch has at most batchSize entities', () => {
  const batches = [...decodeFeedBatches(encodeTestMessage(Array(5).fill({}), 0), 2)];

  assert.deepEqual(
    batches.map(({ entity }) => entity.length),
    [2, 2, 1],
  );
});

test('merges the headers of concatenated feeds', () => {
  const header = { gtfsRealtimeVersion: '2.0' };
  const untimedFeed = bindings.transit_realtime.FeedMessage.encode({ header }).finish();

  const [batch] = decodeFeedBatches(Buffer.concat([encodeTestMessage([], 5000), untimedFeed]), 1);

  assert.equal(Number(batch.header.timestamp), 5);
});
