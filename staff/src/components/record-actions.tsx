import { Pencil, Trash2 } from 'lucide-react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { sendRequest } from '../core/api.ts';
import { queryClient } from '../core/queries.ts';
import { ConfirmButton } from './confirm-dialog.tsx';

interface RecordActionsProps {
  readonly collection: 'alerts' | 'news' | 'tours';
  readonly record: { readonly id: string; readonly title: string };
}

/** Edit and Delete, with `children` between them. */
export function RecordActions({
  collection,
  record: { id, title },
  children,
}: PropsWithChildren<RecordActionsProps>): ReactElement {
  const { t } = useTranslation();

  async function deleteRecord(): Promise<void> {
    await sendRequest(`/admin/${collection}/${id}`, { method: 'DELETE' });
    await queryClient.invalidateQueries({ queryKey: [`/admin/${collection}`] });
  }

  return (
    <div className="row">
      <Link className="button" to={`/${collection}/${id}`}>
        <Pencil /> {t('common.edit')}
      </Link>
      {children}
      <ConfirmButton
        icon={Trash2}
        actionLabel={t('common.delete')}
        question={t('common.deleteQuestion', { title })}
        message={t('common.deleteMessage')}
        onConfirm={deleteRecord}
      />
    </div>
  );
}
