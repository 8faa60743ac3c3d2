import { isDeepStrictEqual } from 'node:util';

import {
  type Alert,
  type AlertsResponse,
  findNextOccurrence,
  type ServiceMessage,
} from '@ochava/contract';
import type { AlertGeography, StoredAlert } from '@ochava/engine/alerts/alert-content.ts';
import { assignReplacementStops } from '@ochava/engine/alerts/replacement-stops.ts';
import { createRiderAlert } from '@ochava/engine/alerts/rider-alert.ts';
import { millisecondsInDay } from 'date-fns/constants';

import type { Queryable } from '../../core/database/database.ts';
import { listCurrentAlerts } from './alert-queries.ts';

interface AlertStoreOptions {
  readonly database: Queryable;
  readonly geography: AlertGeography;
  readonly timeZone: string;
}

/** Holds the editors' and the feed's alerts in memory, so that a read needs no database query. */
export class AlertStore {
  readonly #options: AlertStoreOptions;
  #editorAlertsByRevision = new Map<string, Alert>();
  #feedMessages: AlertsResponse = { alerts: [], notices: [] };
  #sourceAlerts: readonly Alert[] = [];
  #response: AlertsResponse = { alerts: [], notices: [] };
  #startedLoadCount = 0;
  #appliedLoadNumber = 0;

  constructor(options: AlertStoreOptions) {
    this.#options = options;
  }

  /** Returns the active and upcoming alerts and notices, as the same object until one of them changes. */
  getResponse(): AlertsResponse {
    return this.#response;
  }

  setFeedMessages(messages: AlertsResponse): void {
    this.#feedMessages = messages;
    this.#updateResponse();
  }

  /** Rejects if the database is unavailable, and then keeps the previously loaded alerts. */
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

  #convertRecord(record: StoredAlert): Alert {
    const { geography, timeZone } = this.#options;
    return createRiderAlert(record, { geography, timeZone, now: new Date() });
  }

  #updateResponse(): void {
    const now = new Date();
    const isCurrent = (message: ServiceMessage): boolean =>
      findNextOccurrence(message, now) !== null;
    const alerts = [...this.#editorAlertsByRevision.values(), ...this.#feedMessages.alerts].filter(
      isCurrent,
    );
    const notices = this.#feedMessages.notices.filter(isCurrent);

    // `alerts` keeps its identity when only notices change, because the planner caches by it.
    if (!isDeepStrictEqual(alerts, this.#sourceAlerts)) {
      this.#sourceAlerts = alerts;
      this.#response = {
        notices,
        alerts: assignReplacementStops(alerts, this.#options.geography.network),
      };
    } else if (!isDeepStrictEqual(notices, this.#response.notices)) {
      this.#response = { ...this.#response, notices };
    }
  }
}
