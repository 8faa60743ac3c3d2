import { useRouter } from 'expo-router';

/** Returns to the previous screen, or to Home from a screen that a deep link opened. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
