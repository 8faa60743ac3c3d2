import { useRouter } from 'expo-router';

import { getPlanHref } from '@/core/navigation/hrefs';

import { getDestination, type GuidanceState } from '../domain/guidance-state';

/** Returns a function that opens Plan trip for the trip's destination. */
export function useOpenPlanner(state: GuidanceState): () => void {
  const router = useRouter();
  return () => {
    // The running trip continues until another one starts, and Home links to it.
    router.dismissTo('/');
    router.navigate(getPlanHref({ destination: getDestination(state) }));
  };
}
