import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppCore } from '../app-core';

/**
 * Requests confirmation before the back button or gesture discards unsaved input.
 *
 * @param onPrompt Receives the pending answer each time that the dialog opens.
 * @returns A function that disables the guard; call it before navigating away after a save.
 */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  onPrompt?: (answer: Promise<boolean>) => void,
): () => void {
  const { t } = useTranslation();
  const { requestConfirmation } = useAppCore();

  const [isGuardLifted, setIsGuardLifted] = useState(false);

  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isGuardLifted,
    async ({ repeat: repeatNavigation }) => {
      const answer = requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmTitle: t('common.discard.confirm'),
        cancelTitle: t('common.discard.cancel'),
        isDestructive: true,
      });
      onPrompt?.(answer);
      if (!(await answer)) return;
      setIsGuardLifted(true);
      repeatNavigation();
    },
  );

  return () => {
    setIsGuardLifted(true);
    disablePrevention();
  };
}
