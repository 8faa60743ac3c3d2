import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react';
import { type ReactElement, useEffect, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../i18n/describe-error.ts';
import { Banner } from './banner.tsx';

interface ConfirmationProps {
  readonly question: string;
  readonly message: string;
  readonly actionLabel: string;
  readonly onConfirm: () => Promise<unknown>;
}

interface ConfirmDialogProps extends ConfirmationProps {
  readonly onClose: () => void;
}

/** A modal dialog that opens when it mounts. It stays open with the error if `onConfirm` rejects. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const closeDialog = (): void => dialogRef.current?.close();
  const { mutate, error, isPending } = useMutation({ mutationFn: props.onConfirm });
  useEffect(() => dialogRef.current?.showModal(), []);
  return (
    <dialog ref={dialogRef} className="stack" aria-labelledby={titleId} onClose={props.onClose}>
      <h2 id={titleId}>{props.question}</h2>
      <p className="secondary">{props.message}</p>
      {error && <Banner tone="danger">{describeError(t, error)}</Banner>}
      <div className="row end">
        <button type="button" className="button" onClick={closeDialog}>
          {t('common.goBack')}
        </button>
        <button
          type="button"
          className="button danger"
          disabled={isPending}
          onClick={() => mutate(undefined, { onSuccess: closeDialog })}
        >
          {props.actionLabel}
        </button>
      </div>
    </dialog>
  );
}

/** A button for an action that cannot be undone. */
export function ConfirmButton({
  icon: Icon,
  ...props
}: ConfirmationProps & { readonly icon: LucideIcon }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button type="button" className="button" data-tone="danger" onClick={() => setIsOpen(true)}>
        <Icon /> {props.actionLabel}
      </button>
      {isOpen && <ConfirmDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
