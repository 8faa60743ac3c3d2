import { useMutation } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link, useBeforeUnload, useBlocker, useNavigate } from 'react-router';

import { queryClient } from '../core/queries.ts';
import { describeError } from '../i18n/describe-error.ts';
import { Banner } from './banner.tsx';
import { ConfirmDialog } from './confirm-dialog.tsx';
import { RequestErrorContext } from './fields.tsx';
import { Panel } from './panel.tsx';

function UnsavedChangesGuard({ isDirty }: { readonly isDirty: boolean }): ReactNode {
  const { t } = useTranslation();
  const blocker = useBlocker(({ nextLocation }) => isDirty && !nextLocation.state?.savedId);
  useBeforeUnload((event) => isDirty && event.preventDefault());
  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        question={t('common.discardQuestion')}
        message={t('common.discardMessage')}
        actionLabel={t('common.discard')}
        onConfirm={async () => blocker.proceed()}
        onClose={blocker.reset}
      />
    )
  );
}

interface EditorFormProps<Values extends FieldValues, Draft> {
  readonly form: UseFormReturn<Values, unknown, Draft>;
  readonly collection: 'alerts' | 'news' | 'tours';
  readonly title: string;
  readonly isNew: boolean;
  /** Blocks saving, while the values that the form shows are about to change. */
  readonly isBusy?: boolean;
  /** The version that was saved after the form opened, which the next save replaces. */
  readonly newerVersion?: { readonly title: string; readonly text: string };
  /** Resolves to the id of the saved record. */
  readonly onSave: (draft: Draft) => Promise<string>;
  /** An error that is shown at its field until a save fails. */
  readonly previewError?: unknown;
  /** The map or preview beside the form. */
  readonly aside: ReactNode;
}

/** A page that edits one record. It returns to the list after a save, and keeps its values otherwise. */
export function EditorForm<Values extends FieldValues, Draft>({
  form,
  collection,
  title,
  isNew,
  isBusy = false,
  newerVersion,
  onSave,
  previewError,
  aside,
  children,
}: PropsWithChildren<EditorFormProps<Values, Draft>>): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { isDirty, isSubmitting, errors } = form.formState;
  const { mutateAsync, error, reset } = useMutation({
    mutationFn: onSave,
    onSuccess: async (savedId) => {
      await queryClient.invalidateQueries({
        queryKey: [`/admin/${collection}`],
        refetchType: 'all',
      });
      await navigate(`/${collection}`, { state: { savedId } });
    },
  });
  useEffect(
    () =>
      error
        ? form.subscribe({
            formState: { values: true },
            callback: (state) => state.name && reset(),
          })
        : undefined,
    [form, error, reset],
  );

  // A rejection is rendered from the mutation's `error`.
  const submitForm = form.handleSubmit((draft) => mutateAsync(draft).catch(() => undefined));
  const isInvalid = Object.keys(errors).length > 0;
  const footer = (
    <>
      {(error || isInvalid) && (
        <Banner tone="danger">
          <strong>{t('common.notSaved')}</strong>{' '}
          {isInvalid ? t('common.checkFields') : describeError(t, error)}
        </Banner>
      )}
      {newerVersion && (
        <Banner tone="warning">
          {t('common.newerVersion')} <strong>{newerVersion.title}</strong>{' '}
          <span className="clamped">{newerVersion.text}</span>
        </Banner>
      )}
      <div className="row">
        <button className="button primary large grow" aria-busy={isSubmitting || isBusy}>
          {t(isNew ? 'common.publish' : 'common.save')}
        </button>
        <Link className="button large" to={`/${collection}`}>
          {t('common.cancel')}
        </Link>
      </div>
    </>
  );

  return (
    <FormProvider {...form}>
      <RequestErrorContext value={error ?? previewError}>
        <main className="workspace">
          <form
            onSubmit={(event) =>
              isSubmitting || isBusy ? event.preventDefault() : submitForm(event)
            }
            // Enter in a single-line field would otherwise publish an unfinished record.
            onKeyDown={(event) => {
              if (event.key === 'Enter' && event.target instanceof HTMLInputElement) {
                event.preventDefault();
              }
            }}
          >
            <Panel title={title} footer={footer}>
              {children}
            </Panel>
          </form>
          {aside}
        </main>
        <UnsavedChangesGuard isDirty={isDirty} />
      </RequestErrorContext>
    </FormProvider>
  );
}
