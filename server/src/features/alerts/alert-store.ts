import { isDeepStrictEqual } from 'node:util';

import { type Alert, findNextOccurrence } from '@ochava/contract';
import { deriveImpact } from '@ochava/engine/alerts/derive-impact.ts';
import { assignReplacementStops } from '@ochava/engine/alerts/replacement-stops.ts';
import { millisecondsInDay } from 'date-fns/constants';

import type { Queryable } from '../../core/database/database.ts';
import { HttpError } from '../../core/http-error.ts';
import { listCurrentAlerts } from './alert-queries.ts';
import type { AlertGeography, AlertImpact, AlertRecord } from './alert-record.ts';
import { toRiderAlert } from './alert-views.ts';

interface AlertStoreOptions {
  readonly database: Queryable;
  readonly geography: AlertGeography;
  readonly timeZone: string;
}

/** Derived again, since the timetable may have changed; if that fails, the saved impact is used. */
function deriveCurrentImpact(
  { draft, impact }: AlertRecord,
  geography: AlertGeography,
): AlertImpact {
  try {
    return deriveImpact(draft, geography);
  } catch (error) {
    if (error instanceof HttpError) return impact;
    throw error;
  }
}

/** The editors' and the feed's alerts in memory, so that reading them needs no database. */
export class AlertStore {
  readonly #options: AlertStoreOptions;
  #editorAlertsByRevision = new Map<string, Alert>();
  #feedAlerts: readonly Alert[] = [];
  #sourceAlerts: readonly Alert[] = [];
  #response: { alerts: Alert[] } = { alerts: [] };
  #startedLoadCount = 0;
  #appliedLoadNumber = 0;

  constructor(options: AlertStoreOptions) {
    this.#options = options;
  }

  /** The active and upcoming alerts: the same object until one of them changes. */
  getResponse(): { alerts: Alert[] } {
    return this.#response;
  }

  setFeedAlerts(alerts: readonly Alert[]): void {
    this.#feedAlerts = alerts;
    this.#updateResponse();
  }

  /** If the database is unavailable, this rejects and the loaded alerts stay. */
  async loadEditorAlerts(): Promise<void> {
    const loadNumber = ++this.#startedLoadCount;
    const records = await listCurrentAlerts(this.#options.database);
    // A poll that started before a write can finish after the load that follows the write.
    if (loadNumber < this.#appliedLoadNumber) return;
    this.#appliedLoadNumber = loadNumber;

    // The day is part of the revision, because recurring periods are expanded from today.
    const dayNumber = Math.floor(Date.now() / millisecondsInDay);
    this.#editorAlertsByRevision = new Map(
      records.map((record) => {
        const revision = `${record.id} ${record.version} ${dayNumber}`;
        return [
          revision,
          this.#editorAlertsByRevision.get(revision) ?? this.#convertRecord(record),
        ];
      }),
    );
    this.#updateResponse();
  }

  #convertRecord(record: AlertRecord): Alert {
    const { geography, timeZone } = this.#options;
    return toRiderAlert({ ...record, impact: deriveCurrentImpact(record, geography) }, timeZone);
  }

  #updateResponse(): void {
    const now = new Date();
    const alerts = [...this.#editorAlertsByRevision.values(), ...this.#feedAlerts].filter(
      (alert) => findNextOccurrence(alert, now) !== null,
    );
    if (isDeepStrictEqual(alerts, this.#sourceAlerts)) return;
    this.#sourceAlerts = alerts;
    this.#response = { alerts: assignReplacementStops(alerts, this.#options.geography.network) };
  }
}
