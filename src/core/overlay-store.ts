import { createStore, type StoreApi } from 'zustand/vanilla';

interface Toast {
  readonly message: string;
  readonly kind?: 'success' | 'error' | 'alarm';
}

export interface Confirmation {
  readonly title: string;
  readonly message: string;
  readonly confirmTitle: string;
  readonly cancelTitle?: string;
  readonly isDestructive?: boolean;
  /** False leaves the confirm button as the only way to close the dialog. */
  readonly isCancelable?: boolean;
}

export interface OverlayActions {
  /** Shows a short message above the current screen and announces it to the screen reader. */
  readonly showToast: (toast: Toast) => void;
  /** Opens a dialog and resolves to whether the rider confirmed. A newer request cancels an open one. */
  readonly requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}

interface OverlayState extends OverlayActions {
  readonly toast: Toast | null;
  readonly confirmation:
    (Confirmation & { readonly submitAnswer: (isConfirmed: boolean) => void }) | null;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>((setState, getState) => ({
    toast: null,
    confirmation: null,
    showToast: (toast) => setState({ toast }),
    requestConfirmation: (confirmation) =>
      new Promise((resolve) => {
        getState().confirmation?.submitAnswer(false);
        const submitAnswer = (isConfirmed: boolean): void => {
          setState({ confirmation: null });
          resolve(isConfirmed);
        };
        setState({ confirmation: { ...confirmation, submitAnswer } });
      }),
  }));
}
