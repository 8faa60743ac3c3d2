import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '@/core/storage/persisted-store';

import { alarmSchema } from '../domain/alarm';

const alarmStateSchema = z.object({
  alarms: z.array(alarmSchema).readonly(),
  /** After the first request, only the notice's button asks for the optional permissions. */
  hasRequestedPermissions: z.boolean(),
});

export type AlarmStore = PersistedStore<z.infer<typeof alarmStateSchema>>;

export function createAlarmStore(dependencies: StoreDependencies): AlarmStore {
  return createPersistedStore(dependencies, {
    name: 'alarms',
    schema: alarmStateSchema,
    initialState: { alarms: [], hasRequestedPermissions: false },
  });
}
