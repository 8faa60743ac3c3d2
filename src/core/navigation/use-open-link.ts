import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAppCore } from '../app-core';

/** Returns a function that opens a URL in another app, or shows an error toast if none opens it. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useAppCore();
  return async (url) => {
    try {
      await Linking.openURL(url);
    } catch {
      showToast({ kind: 'error', message: t('errors.linkFailed') });
    }
  };
}
