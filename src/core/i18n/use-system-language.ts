import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { useAppCore } from '../app-core';
import { applyLanguageSetting } from './device-language';

/** Follows the system language, whose change does not restart the app on Android. Mount it once. */
export function useSystemLanguage(): void {
  const { i18n, settingsStore } = useAppCore();
  const locales = useLocales();
  useEffect(
    () => applyLanguageSetting(i18n, settingsStore.getState().language),
    [i18n, settingsStore, locales],
  );
}
