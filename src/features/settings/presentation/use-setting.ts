import { useStore } from 'zustand';

import { useSettingsStore } from '../data/settings-store';
import type { Settings } from '../domain/settings';

interface SettingField<Value> {
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** The props of a control that saves one setting on every change. */
export function useSetting<Name extends keyof Settings>(name: Name): SettingField<Settings[Name]> {
  const store = useSettingsStore();
  return {
    value: useStore(store, (settings) => settings[name]),
    onChange: (value) => void store.saveState({ [name]: value }),
  };
}
