import { useState } from 'react';
import type { z } from 'zod';

import { ApiError, fetchResource, hasErrorCode, sendRequest } from './api.ts';

const FIRST_VERSION = 1;

interface RecordSavingOptions<Stored, Draft> {
  /** The path of the collection, such as `/admin/news`. */
  readonly path: string;
  readonly schema: z.ZodType<Stored>;
  /** Undefined for a new record. */
  readonly storedRecord: Stored | undefined;
  readonly buildCreation: (draft: Draft, id: string) => object;
  readonly buildUpdate: (draft: Draft, version: number) => object;
}

interface RecordSaving<Stored, Draft> {
  /** Resolves to the record's id. */
  readonly saveDraft: (draft: Draft) => Promise<string>;
  /** The version that was saved after the form opened. The next save replaces it. */
  readonly newerRecord: Stored | undefined;
}

/** Saves a draft over `storedRecord`, or as one new record however often the save is repeated. */
export function useRecordSaving<Stored extends { id: string; version: number }, Draft>({
  path,
  schema,
  storedRecord,
  buildCreation,
  buildUpdate,
}: RecordSavingOptions<Stored, Draft>): RecordSaving<Stored, Draft> {
  const [id] = useState(() => storedRecord?.id ?? crypto.randomUUID());
  const [newerRecord, setNewerRecord] = useState<Stored>();

  async function updateRecord(draft: Draft, version: number): Promise<void> {
    try {
      await sendRequest(`${path}/${id}`, { method: 'PUT', body: buildUpdate(draft, version) });
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict')) {
        setNewerRecord(await fetchResource(`${path}/${id}`, schema));
      }
      throw error;
    }
  }

  async function createRecord(draft: Draft): Promise<void> {
    try {
      await sendRequest(path, { method: 'POST', body: buildCreation(draft, id) });
    } catch (error) {
      if (!(error instanceof ApiError && error.code.endsWith('_exists'))) throw error;
      // An earlier attempt was stored, but its response was lost.
      await updateRecord(draft, FIRST_VERSION);
    }
  }

  async function saveDraft(draft: Draft): Promise<string> {
    const version = (newerRecord ?? storedRecord)?.version;
    await (version === undefined ? createRecord(draft) : updateRecord(draft, version));
    return id;
  }

  return { saveDraft, newerRecord };
}
