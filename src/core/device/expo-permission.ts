import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from './permission-status';

/**
 * Ignores `status`, which Android reports as denied before the first notification prompt and
 * after a one-time grant has expired.
 */
export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Converts the response to a permission prompt into `granted` or `denied`. */
export function toPermissionDecision({ granted }: PermissionResponse): PermissionStatus {
  return granted ? 'granted' : 'denied';
}
