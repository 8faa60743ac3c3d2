import assert from 'node:assert/strict';
import { test } from 'node:test';

import bindings from 'gtfs-realtime-bindings';

import { encodeTestMessage } from '../../../test/realtime-messages.ts';
import { decodeFeedMessage } from './decode-feed-message.ts';

const { FeedHeader, FeedMessage } = bindings.transit_realtime;

test('decodeFeedMessage merges the headers of concatenated feeds', () => {
  const untimedFeed = FeedMessage.encode({ header: { gtfsRealtimeVersion: '2.0' } }).finish();

  const { header } = decodeFeedMessage(Buffer.concat([encodeTestMessage([], 5000), untimedFeed]));

  assert.equal(Number(header.timestamp), 5);
});

test('decodeFeedMessage rejects a DIFFERENTIAL feed', () => {
  const header = {
    gtfsRealtimeVersion: '2.0',
    incrementality: FeedHeader.Incrementality.DIFFERENTIAL,
  };

  assert.throws(() => decodeFeedMessage(FeedMessage.encode({ header }).finish()), /DIFFERENTIAL/);
});
