import { type FieldPathValue, useController, useFormContext } from 'react-hook-form';

import { useAppCore } from '@/core/app-core';
import type { Settings } from '@/core/settings/settings';

interface SettingField<Value> {
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/**
 * Returns the props of one field of the settings form, which is validated and saved on every
 * change.
 */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): SettingField<FieldPathValue<Settings, Name>> {
  const { settingsStore } = useAppCore();
  const { handleSubmit } = useFormContext<Settings>();
  const { field } = useController<Settings, Name>({ name });
  const saveSettings = handleSubmit((settings) => settingsStore.saveState(settings));
  return {
    value: field.value,
    onChange: (value) => {
      field.onChange(value);
      void saveSettings();
    },
  };
}
