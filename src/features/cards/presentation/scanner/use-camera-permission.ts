import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAppCore } from '@/core/app-core';
import type { PermissionStatus } from '@/core/device/permission-status';

/** Requests the camera permission once, and detects a later grant in the system settings. */
export function useCameraPermission(): PermissionStatus {
  const { cardScanner } = useAppCore();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    void cardScanner.requestPermission().then(setPermission);
    return focusManager.subscribe(async () => {
      if ((await cardScanner.getPermission()) === 'granted') setPermission('granted');
    });
  }, [cardScanner]);

  return permission;
}
