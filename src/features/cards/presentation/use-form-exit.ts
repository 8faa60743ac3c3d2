import { type Href, useNavigation, useRouter } from 'expo-router';
import { useRef, useState } from 'react';

import { useAppCore } from '@/core/app-core';
import { useDiscardConfirmation } from '@/core/navigation/use-discard-confirmation';

interface FormOutcome {
  /** False if nothing was written. After a failed write, the store has already shown an error. */
  readonly isSaved: boolean;
  readonly message: string;
  /** Defaults to My cards. */
  readonly href?: Href;
}

interface FormExit {
  /** Waits for an open "Discard" dialog, and resolves to whether the rider discarded the form. */
  readonly isDiscarded: () => Promise<boolean>;
  readonly finishForm: (outcome: FormOutcome) => void;
}

/** Guards a form's unsaved changes, and ends the form after a save. */
export function useFormExit(hasUnsavedChanges = false): FormExit {
  const { showToast } = useAppCore();
  const router = useRouter();
  const navigation = useNavigation();
  const [isFinished, setIsFinished] = useState(false);
  const discardAnswerRef = useRef<Promise<boolean>>(null);
  const disableGuard = useDiscardConfirmation(hasUnsavedChanges && !isFinished, (answer) => {
    discardAnswerRef.current = answer;
  });

  return {
    isDiscarded: async () => (await discardAnswerRef.current) ?? false,
    finishForm({ isSaved, message, href = '/cards' }) {
      if (isSaved) showToast({ message });
      // The rider may have left the form during a slow request.
      if (!navigation.isFocused()) return;
      setIsFinished(true);
      disableGuard();
      router.dismissTo(href);
    },
  };
}
