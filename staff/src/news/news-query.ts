import { type NewsItem, newsPageSchema } from '@ochava/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { fetchResource } from '../core/api.ts';

/** Lists published and scheduled news, newest first. */
export function useNewsItems(): UseInfiniteQueryResult<NewsItem[]> {
  return useInfiniteQuery({
    queryKey: ['/admin/news'],
    queryFn: ({ pageParam: cursor }) =>
      fetchResource(`/admin/news?${new URLSearchParams(cursor ? { cursor } : {})}`, newsPageSchema),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ news }) => news),
  });
}
