import { usePreventRemove } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppCore } from '../app-core';

/**
 * Asks before the back button or gesture discards what the rider typed.
 *
 * @returns A function that lifts the guard; call it before navigating away after a save.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const { requestConfirmation } = useAppCore();

  return usePreventRemove(hasUnsavedChanges, async ({ repeat: repeatNavigation }) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmTitle: t('common.discard.confirm'),
      cancelTitle: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) repeatNavigation();
  });
}
