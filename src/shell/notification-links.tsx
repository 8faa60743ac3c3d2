import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useAppCore } from '@/core/app-core';

/** Opens the route of each notification that the rider presses. Mount it after the navigator. */
export function NotificationLinks(): null {
  const { notificationService } = useAppCore();
  const router = useRouter();
  useEffect(
    () => notificationService.subscribeToPresses((url) => router.navigate(url)),
    [notificationService, router],
  );
  return null;
}
