import { type Notice, type NoticeSubject, selectNotices } from '@ochava/contract';

import { getNoticesQuery } from './city-queries';
import { useApiQuery } from './use-api-query';
import { useNow } from './use-now';

export interface NoticeInterval {
  readonly start: Date;
  readonly end: Date;
}

/** Returns the notices about `subject` that apply during `interval`, which defaults to now. */
export function useNotices(subject: NoticeSubject, interval?: NoticeInterval): Notice[] {
  const now = useNow();
  return selectNotices(
    useApiQuery(getNoticesQuery).data ?? [],
    subject,
    interval ?? { start: now },
  );
}
