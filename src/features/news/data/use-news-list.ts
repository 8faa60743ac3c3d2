import type { NewsItem, NewsPage } from '@ochava/contract';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { unwrapResult } from '@/core/api/query-client';
import { useApiQuery } from '@/core/api/use-api-query';
import { useAppCore } from '@/core/app-core';

import { getLatestNewsQuery } from './news-queries';

interface NewsList {
  /** Every loaded item, newest first. */
  readonly items: readonly NewsItem[];
  readonly hasOlderItems: boolean;
  /** The first page, which is stored on the device. */
  readonly latestQuery: UseQueryResult<NewsPage>;
  /** The query for the later pages. Each loads on `fetchNextPage` and is not persisted. */
  readonly olderQuery: UseInfiniteQueryResult;
}

export function useNewsList(): NewsList {
  const { transitApi } = useAppCore();
  const latestQuery = useApiQuery(getLatestNewsQuery);
  const firstCursor = latestQuery.data?.nextCursor ?? null;
  const olderQuery = useInfiniteQuery({
    queryKey: ['older-news', firstCursor],
    queryFn: ({ pageParam }) => unwrapResult(transitApi.getNews(pageParam)),
    initialPageParam: firstCursor,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: false,
  });

  const pages = latestQuery.data ? [latestQuery.data, ...(olderQuery.data?.pages ?? [])] : [];
  return {
    items: pages.flatMap(({ news }) => news),
    hasOlderItems: Boolean(pages.at(-1)?.nextCursor),
    latestQuery,
    olderQuery,
  };
}
