import {
  type AlertCreation,
  type AlertUpdate,
  type EditableAlert,
  editableAlertSchema,
  type ParsedAlertDraft,
} from '@ochava/contract';
import { useState } from 'react';

import { fetchResource, hasErrorCode, saveRecord } from '../core/api.ts';

interface AlertSaving {
  readonly saveAlert: (draft: ParsedAlertDraft) => Promise<string>;
  /** The version that another editor saved in the meantime. The next save replaces it. */
  readonly newerAlert: EditableAlert | undefined;
}

/** Saves a draft over `storedAlert`, or as one new alert however often the save is repeated. */
export function useAlertSaving(storedAlert: EditableAlert | undefined): AlertSaving {
  const [id] = useState(() => storedAlert?.id ?? crypto.randomUUID());
  const [newerAlert, setNewerAlert] = useState<EditableAlert>();

  async function updateAlert(draft: ParsedAlertDraft, version: number): Promise<string> {
    const start = draft.start ?? new Date().toISOString();
    const body: AlertUpdate = { ...draft, start, version, keepTranslations: true };
    try {
      return await saveRecord('/admin/alerts', id, body);
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict')) {
        setNewerAlert(await fetchResource(`/admin/alerts/${id}`, editableAlertSchema));
      }
      throw error;
    }
  }

  async function createAlert(draft: ParsedAlertDraft): Promise<string> {
    const body: AlertCreation = { ...draft, id };
    try {
      return await saveRecord('/admin/alerts', undefined, body);
    } catch (error) {
      // An earlier attempt was stored, but its response was lost.
      if (hasErrorCode(error, 'alert_exists')) return updateAlert(draft, 1);
      throw error;
    }
  }

  const version = (newerAlert ?? storedAlert)?.version;
  return {
    saveAlert: (draft) =>
      version === undefined ? createAlert(draft) : updateAlert(draft, version),
    newerAlert,
  };
}
