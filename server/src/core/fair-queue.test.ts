import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { setImmediate as flushTasks } from 'node:timers/promises';

import { FairQueue } from './fair-queue.ts';

/** Returns a queue on a simulated clock, and the keys of its clients in the order of their tasks. */
function createQueue(context: TestContext, options = {}) {
  let nowMs = 0;
  context.mock.method(performance, 'now', () => nowMs);
  const queue = new FairQueue({
    concurrency: 1,
    maxWaitingCount: 100,
    busyErrorCode: 'busy',
    ...options,
  });
  const startedKeys: string[] = [];
  const submitTasks = (key: string, count: number, durationMs = 1) =>
    Promise.allSettled(
      Array.from({ length: count }, () =>
        queue.runTask(key, () => {
          startedKeys.push(key);
          nowMs += durationMs;
        }),
      ),
    );
  return { queue, startedKeys, submitTasks };
}

test("a task runs before another client's backlog", async (context) => {
  const { startedKeys, submitTasks } = createQueue(context);

  await Promise.all([submitTasks('A', 4), submitTasks('B', 1)]);

  assert.equal(startedKeys.join(''), 'ABAAA');
});

test('clients get equal time, not equal task counts', async (context) => {
  const { startedKeys, submitTasks } = createQueue(context);

  await Promise.all([submitTasks('A', 3, 10), submitTasks('B', 6, 4)]);

  assert.equal(startedKeys.join(''), 'ABBBABBAB');
});

test('a full queue refuses the client with the most waiting tasks', async (context) => {
  const { submitTasks } = createQueue(context, { maxWaitingCount: 3 });

  const results = await Promise.all([submitTasks('A', 4), submitTasks('B', 1)]);

  assert.deepEqual(
    results.flat().map((result) => result.reason?.code ?? 'done'),
    ['done', 'done', 'done', 'busy', 'done'],
  );
});

test('one client can use every idle slot', (context) => {
  const { startedKeys, submitTasks } = createQueue(context, { concurrency: 3 });

  void submitTasks('A', 3);

  assert.equal(startedKeys.length, 3);
});

test('a task that throws frees its slot', async (context) => {
  const { queue } = createQueue(context);

  await assert.rejects(
    queue.runTask('A', () => assert.fail('task error')),
    /task error/,
  );

  assert.equal(await queue.runTask('A', () => 'result'), 'result');
});

test('the task of a client that disconnects while it waits is skipped', async (context) => {
  const { queue, submitTasks } = createQueue(context);
  const request = { ip: '192.0.2.1', socket: { destroyed: false } };
  void submitTasks('A', 1);
  const result = queue.runRequestTask(request, () => 'result');

  request.socket.destroyed = true;

  await assert.rejects(result, /The client disconnected/);
});

test('maxUtilization delays the task that follows a long one', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const { startedKeys, submitTasks } = createQueue(context, { maxUtilization: 0.25 });

  void submitTasks('A', 2, 100);
  await flushTasks();
  const countBeforeDelay = startedKeys.length;
  context.mock.timers.tick(200);
  await flushTasks();

  assert.deepEqual([countBeforeDelay, startedKeys.length], [1, 2]);
});
