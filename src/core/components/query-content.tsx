import { type ReactNode, useState } from 'react';

import { ConnectionBanner, type RefreshableQuery } from './connection-banner';
import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';

export interface LoadableQuery<Data> extends RefreshableQuery {
  readonly data: Data | undefined;
  readonly errorUpdateCount: number;
}

interface QueryContentProps<Data> {
  readonly query: LoadableQuery<Data>;
  /** `SkeletonBlock`s in the shape of the final layout. Defaults to list rows. */
  readonly skeleton?: ReactNode;
  /** True inside a sheet, where the error state uses its compact layout. */
  readonly isCompact?: boolean;
  readonly children: (data: Data) => ReactNode;
}

/**
 * Renders a query's loading state, error state or data. A banner appears above data that could not
 * be refreshed.
 */
export function QueryContent<Data>({
  query,
  skeleton,
  isCompact,
  children,
}: QueryContentProps<Data>): ReactNode {
  // react-query clears the error of a query without data at the start of every refetch. Keeping it
  // stops a poll or a prefetch from replacing the error state, and its focused button, by the skeleton.
  const [lastError, setLastError] = useState(query.error);
  const [isRetrying, setIsRetrying] = useState(false);
  const hasFailed = query.data === undefined && query.errorUpdateCount > 0;
  const error = query.error ?? (hasFailed ? lastError : null);
  if (error !== lastError) setLastError(error);

  async function retryQuery(): Promise<void> {
    setIsRetrying(true);
    await query.refetch();
    setIsRetrying(false);
  }

  if (query.data !== undefined) {
    return (
      <>
        <ConnectionBanner query={query} />
        {children(query.data)}
      </>
    );
  }
  if (error && !isRetrying) {
    return <ErrorState error={error} onRetry={() => void retryQuery()} isCompact={isCompact} />;
  }
  return <LoadingState>{skeleton}</LoadingState>;
}
