import { type Href, useRouter } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns a function that replaces Voice with `href`, reusing a stacked screen without parameters.
 */
export function useOpenReplyScreen(): (href: Href) => void {
  const router = useRouter();
  return useCallback(
    (href) => (typeof href === 'string' ? router.dismissTo(href) : router.replace(href)),
    [router],
  );
}
