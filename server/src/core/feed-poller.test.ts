import assert from 'node:assert/strict';
import type { RequestListener } from 'node:http';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';

import { startFeedServer } from '../../test/feed-server.ts';
import { waitUntil } from '../../test/wait-until.ts';
import type { DownloadOptions } from './feed-download.ts';
import { startFeedPoller } from './feed-poller.ts';

async function pollFeed(
  listener: RequestListener,
  options: DownloadOptions & { getTtlMs?: () => number } = {},
) {
  const url = `${await startFeedServer(listener)}/feed?key=secret`;
  const poller = startFeedPoller({
    name: 'test',
    intervalMs: 5,
    maxByteCount: 1000,
    load: async (download) => JSON.parse(String(await download(url))),
    ...options,
  });
  after(() => poller.stop());
  await poller.firstPoll;
  return poller;
}

test('getValue returns the decoded body after a successful poll', async () => {
  const poller = await pollFeed((_request, response) => response.end('{"bikes":3}'));

  assert.deepEqual([poller.getValue(), poller.getStatus().error], [{ bikes: 3 }, null]);
});

test('a poll sends the configured headers', async () => {
  const poller = await pollFeed(
    (request, response) => response.end(JSON.stringify(request.headers['x-api-key'])),
    { headers: { 'x-api-key': 'key' } },
  );

  assert.equal(poller.getValue(), 'key');
});

test('a body that stalls times out', async () => {
  const poller = await pollFeed((_request, response) => response.write('{'), { timeoutMs: 50 });

  assert.equal(poller.getStatus().error, 'timeout after 50 ms');
});

test('the size limit applies after decompression', async () => {
  const poller = await pollFeed((_request, response) =>
    response.setHeader('content-encoding', 'gzip').end(gzipSync(' '.repeat(100_000))),
  );

  assert.equal(poller.getStatus().error, 'response exceeds 1000 bytes');
});

test('a connection error does not reveal the URL', async () => {
  const poller = await pollFeed((request) => request.socket.destroy());

  assert.match(String(poller.getStatus().error), /^connection failed \(\w+\)$/);
});

test('getValue returns the previous value after a failed poll', async () => {
  let statusCode = 200;
  const poller = await pollFeed((_request, response) => response.writeHead(statusCode).end('1'));

  statusCode = 500;
  await waitUntil(() => poller.getStatus().error === 'HTTP status 500');

  assert.equal(poller.getValue(), 1);
});

test('the error clears when the feed recovers', async () => {
  let body = 'garbage';
  const poller = await pollFeed((_request, response) => response.end(body));

  body = '2';
  await waitUntil(() => poller.getValue() === 2);

  assert.equal(poller.getStatus().error, null);
});

test("the feed's time to live postpones the next poll", async () => {
  let requestCount = 0;
  await pollFeed((_request, response) => response.end(String(++requestCount)), {
    getTtlMs: () => 60_000,
  });

  await sleep(100);

  assert.equal(requestCount, 1);
});
