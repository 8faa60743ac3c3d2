import type { FastifyRequest } from 'fastify';

import { HttpError } from './http-error.ts';
import { getClientKey } from './rate-limits.ts';

/** A queue with `maxUtilization` may be this far ahead of its time budget, which absorbs bursts. */
const BURST_DURATION_MS = 200;

interface FairQueueOptions {
  /** The number of tasks that run at the same time. */
  readonly concurrency: number;
  readonly maxWaitingCount: number;
  /** The `code` of the 503 with which a task is refused. */
  readonly busyErrorCode: string;
  /** The highest share of time, in (0, 1], spent in tasks that block the main thread. */
  readonly maxUtilization?: number;
}

interface WaitingTask {
  readonly run: () => Promise<void>;
  readonly reject: (error: Error) => void;
}

interface Client {
  readonly key: string;
  readonly waitingTasks: WaitingTask[];
  runningCount: number;
  /** The time that the client's tasks took, plus the queue's virtual time when it joined. */
  virtualTimeMs: number;
}

/**
 * Start-time fair queuing: the next task is that of the client who has used the least time. One
 * client can use all idle capacity, and a full queue refuses the client with the most tasks in it.
 */
export class FairQueue {
  readonly #options: FairQueueOptions;
  /** Holds only the clients with a waiting or running task. */
  readonly #clients = new Map<string, Client>();
  #runningCount = 0;
  #virtualTimeMs = 0;
  #budgetAvailableAtMs = -Infinity;

  constructor(options: FairQueueOptions) {
    this.#options = options;
  }

  /** Queues `task` under the request's address, and skips it if the client disconnects meanwhile. */
  runRequestTask<Result>(
    request: FastifyRequest,
    task: () => Result | Promise<Result>,
  ): Promise<Result> {
    return this.runTask(getClientKey(request), () => {
      if (request.socket.destroyed)
        throw new HttpError(408, 'request_timeout', 'The client disconnected');
      return task();
    });
  }

  runTask<Result>(clientKey: string, task: () => Result | Promise<Result>): Promise<Result> {
    const client = this.#clients.get(clientKey) ?? {
      key: clientKey,
      waitingTasks: [],
      runningCount: 0,
      virtualTimeMs: this.#virtualTimeMs,
    };
    this.#clients.set(clientKey, client);
    return new Promise((resolve, reject) => {
      client.waitingTasks.push({ run: async () => resolve(await task()), reject });
      this.#startNextTask();
      this.#rejectExcessTask();
    });
  }

  #listWaitingClients(): Client[] {
    return [...this.#clients.values()].filter(({ waitingTasks }) => waitingTasks.length > 0);
  }

  #deleteIfIdle({ key, waitingTasks, runningCount }: Client): void {
    if (waitingTasks.length + runningCount === 0) this.#clients.delete(key);
  }

  #rejectExcessTask(): void {
    const { maxWaitingCount, busyErrorCode } = this.#options;
    const clients = this.#listWaitingClients();
    const waitingCount = clients.reduce((sum, { waitingTasks }) => sum + waitingTasks.length, 0);
    if (waitingCount <= maxWaitingCount) return;

    const client = clients.reduce((a, b) =>
      a.waitingTasks.length > b.waitingTasks.length ? a : b,
    );
    const message = `The queue is at its limit of ${maxWaitingCount} requests`;
    client.waitingTasks
      .pop()
      ?.reject(new HttpError(503, busyErrorCode, message, { 'retry-after': '1' }));
    this.#deleteIfIdle(client);
  }

  #startNextTask(): void {
    if (this.#runningCount >= this.#options.concurrency) return;
    const [client] = this.#listWaitingClients().sort((a, b) => a.virtualTimeMs - b.virtualTimeMs);
    const task = client?.waitingTasks.shift();
    if (client && task) void this.#executeTask(client, task);
  }

  async #executeTask(client: Client, task: WaitingTask): Promise<void> {
    this.#virtualTimeMs = Math.max(this.#virtualTimeMs, client.virtualTimeMs);
    this.#runningCount += 1;
    client.runningCount += 1;
    const startMs = performance.now();
    await task.run().catch(task.reject);
    const durationMs = performance.now() - startMs;
    client.virtualTimeMs += durationMs;

    const delayMs = this.#chargeBudget(durationMs);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    this.#runningCount -= 1;
    client.runningCount -= 1;
    this.#deleteIfIdle(client);
    this.#startNextTask();
  }

  /** Returns how long the next task must wait for the queue to stay within `maxUtilization`. */
  #chargeBudget(durationMs: number): number {
    const { maxUtilization } = this.#options;
    if (maxUtilization === undefined) return 0;
    const nowMs = performance.now();
    const chargeStartMs = Math.max(this.#budgetAvailableAtMs, nowMs - BURST_DURATION_MS);
    this.#budgetAvailableAtMs = chargeStartMs + durationMs / maxUtilization;
    return this.#budgetAvailableAtMs - nowMs;
  }
}
