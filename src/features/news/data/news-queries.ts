import type { NewsItem, NewsPage } from '@ochava/contract';
import type { UseQueryOptions } from '@tanstack/react-query';

import { unwrapResult } from '@/core/api/query-client';
import type { TransitApi } from '@/core/api/transit-api';

/** Returns the query for the first page of news, which is sorted newest first. */
export function getLatestNewsQuery(transitApi: TransitApi): UseQueryOptions<NewsPage> {
  return { queryKey: ['live', 'news'], queryFn: () => unwrapResult(transitApi.getNews(null)) };
}

export function getNewsItemQuery(transitApi: TransitApi, id: string): UseQueryOptions<NewsItem> {
  return {
    queryKey: ['recent', 'news-item', id],
    queryFn: () => unwrapResult(transitApi.getNewsItem(id)),
  };
}
