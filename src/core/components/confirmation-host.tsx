import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppCore } from '../app-core';
import { Button } from './button';
import { Dialog } from './dialog';

/** Shows the dialog that `requestConfirmation` opens. */
export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const confirmation = useStore(useAppCore().overlayStore, (state) => state.confirmation);
  if (!confirmation) return null;

  const { title, message, confirmTitle, cancelTitle, isDestructive, submitAnswer } = confirmation;
  const cancelRequest = confirmation.isCancelable === false ? undefined : () => submitAnswer(false);
  const buttons = (
    <>
      <Button
        title={confirmTitle}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => submitAnswer(true)}
      />
      {cancelRequest && (
        <Button
          title={cancelTitle ?? t('common.cancel')}
          variant="secondary"
          onPress={cancelRequest}
        />
      )}
    </>
  );
  return <Dialog title={title} message={message} onClose={cancelRequest} footer={buttons} />;
}
