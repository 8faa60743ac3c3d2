import { useNavigation, useRouter } from 'expo-router';
import { useState } from 'react';

import { useAppCore } from '@/core/app-core';
import { useDiscardConfirmation } from '@/core/navigation/use-discard-confirmation';

interface FormOutcome {
  /** False if the storage write failed. The store has then already shown an error to the rider. */
  readonly isSaved: boolean;
  readonly message: string;
}

/** Guards a form's unsaved changes, and returns the function that ends the form after a save. */
export function useReturnToCards(hasUnsavedChanges = false): (outcome: FormOutcome) => void {
  const { showToast } = useAppCore();
  const router = useRouter();
  const navigation = useNavigation();
  const [isFinished, setIsFinished] = useState(false);
  const disableGuard = useDiscardConfirmation(hasUnsavedChanges && !isFinished);

  return ({ isSaved, message }) => {
    if (isSaved) showToast({ message });
    // The rider may have left the form during a slow request.
    if (!navigation.isFocused()) return;
    setIsFinished(true);
    disableGuard();
    router.dismissTo('/cards');
  };
}
