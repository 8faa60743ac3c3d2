import type { ReactNode } from 'react';

import { useLastError, useQueryRetry } from '../api/use-query-retry';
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
  const error = useLastError(query);
  const { isRetrying, retryQuery } = useQueryRetry(query);

  if (query.data !== undefined) {
    return (
      <>
        <ConnectionBanner query={query} />
        {children(query.data)}
      </>
    );
  }
  if (error && !isRetrying) {
    return <ErrorState error={error} onRetry={retryQuery} isCompact={isCompact} />;
  }
  return <LoadingState>{skeleton}</LoadingState>;
}
