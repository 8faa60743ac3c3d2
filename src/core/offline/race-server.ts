import { err, ok, type Result, ResultAsync } from 'neverthrow';

import { markLocalAnswer } from '../api/local-answer';
import type { ApiResult } from '../api/transit-api';
import { ApiError } from '../errors/api-error';
import type { BundleAnswer } from './bundle-source';

/** The bundle is consulted if the server has not responded after this duration. */
const SERVER_DEADLINE_MS = 2000;

type FindBundleAnswer<Value> = (
  hasServerAnswered: () => boolean,
) => Promise<BundleAnswer<Value> | undefined>;

async function selectResult<Value>(
  serverResult: ApiResult<Value>,
  findBundleAnswer: FindBundleAnswer<Value>,
): Promise<Result<Value, ApiError>> {
  let serverError = new ApiError('timeout', { message: `no response in ${SERVER_DEADLINE_MS} ms` });
  let hasServerAnswered = false;
  const serverSettled = serverResult.then((result) => {
    if (result.isErr() && result.error.isTransient) serverError = result.error;
    else hasServerAnswered = true;
  });

  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, SERVER_DEADLINE_MS);
    void serverSettled.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
  if (hasServerAnswered) return serverResult;

  const answer = await findBundleAnswer(() => hasServerAnswered).catch(console.warn);
  if (!answer || hasServerAnswered) return serverResult;

  const { result, bundle } = answer;
  if (result instanceof ApiError) {
    // The server can still answer what an expired bundle cannot.
    if (result.isTransient) await serverSettled;
    return hasServerAnswered ? serverResult : err(result);
  }
  markLocalAnswer(result, { serverError, serverResult, bundleConfirmedAtMs: bundle.confirmedAtMs });
  return ok(result);
}

/**
 * Returns the server's result, unless the server fails or exceeds `SERVER_DEADLINE_MS` and the
 * bundle has an answer first.
 */
export function raceServer<Value>(
  serverResult: ApiResult<Value>,
  findBundleAnswer: FindBundleAnswer<Value>,
): ApiResult<Value> {
  return new ResultAsync(selectResult(serverResult, findBundleAnswer));
}
