import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '../storage/persisted-store';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from './settings';

export type SettingsStore = PersistedStore<Settings>;

export function createSettingsStore(dependencies: StoreDependencies): SettingsStore {
  return createPersistedStore(dependencies, {
    name: 'settings',
    schema: settingsSchema,
    initialState: DEFAULT_SETTINGS,
  });
}
