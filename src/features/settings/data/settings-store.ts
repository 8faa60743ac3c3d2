import { createRequiredContext } from '@/core/required-context';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '@/core/storage/persisted-store';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../domain/settings';

export type SettingsStore = PersistedStore<Settings>;

export function createSettingsStore(dependencies: StoreDependencies): SettingsStore {
  return createPersistedStore(dependencies, {
    name: 'settings',
    schema: settingsSchema,
    initialState: DEFAULT_SETTINGS,
  });
}

export const [SettingsStoreContext, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsStoreContext');
