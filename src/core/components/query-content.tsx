import type { ReactNode } from 'react';

import { ConnectionBanner, type RefreshableQuery } from './connection-banner';
import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';

interface QueryContentProps<Data> {
  readonly query: RefreshableQuery & { readonly data: Data | undefined };
  /** `SkeletonBlock`s in the shape of the final layout. Defaults to list rows. */
  readonly skeleton?: ReactNode;
  /** For the limited height of a sheet. */
  readonly isCompact?: boolean;
  readonly children: (data: Data) => ReactNode;
}

/** The states of server data: first load, failed first load, and the data with a banner if it is not current. */
export function QueryContent<Data>({
  query,
  skeleton,
  isCompact,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return (
      <>
        <ConnectionBanner query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.error)
    return (
      <ErrorState error={query.error} onRetry={() => void query.refetch()} isCompact={isCompact} />
    );
  return <LoadingState>{skeleton}</LoadingState>;
}
