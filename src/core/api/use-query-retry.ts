import { useState } from 'react';

import type { ApiError } from '../errors/api-error';
import { waitForDuration } from '../wait-for-duration';

/** A request without a network fails at once, and the rider must still see that it was made. */
const MIN_PROGRESS_DURATION_MS = 600;

interface QueryRetry {
  readonly isRetrying: boolean;
  readonly retryQuery: () => void;
}

interface FailableQuery {
  readonly data: unknown;
  readonly error: ApiError | null;
  readonly errorUpdateCount: number;
}

/** Tracks a refetch that the rider started. A poll does not set `isRetrying`. */
export function useQueryRetry(query: { readonly refetch: () => unknown }): QueryRetry {
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryQuery(): Promise<void> {
    if (isRetrying) return;
    setIsRetrying(true);
    await Promise.allSettled([query.refetch(), waitForDuration(MIN_PROGRESS_DURATION_MS)]);
    setIsRetrying(false);
  }

  return { isRetrying, retryQuery: () => void retryQuery() };
}

/**
 * react-query clears the error of a query without data at the start of every refetch. Keeping it
 * stops an automatic refetch from replacing the error state, and its focused button, by a skeleton.
 */
export function useLastError(query: FailableQuery): ApiError | null {
  const [lastError, setLastError] = useState(query.error);
  const hasFailed = query.data === undefined && query.errorUpdateCount > 0;
  const error = query.error ?? (hasFailed ? lastError : null);
  if (error !== lastError) setLastError(error);
  return error;
}
