import { type Href, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Replaces Voice with a screen. One without parameters is reused if it is already in the stack. */
export function useOpenReplyScreen(): (href: Href) => void {
  const router = useRouter();
  return useCallback(
    (href) => (typeof href === 'string' ? router.dismissTo(href) : router.replace(href)),
    [router],
  );
}
