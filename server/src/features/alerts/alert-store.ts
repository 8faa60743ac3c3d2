import { isDeepStrictEqual } from 'node:util';

import {
  type Alert,
  type AlertsResponse,
  findNextOccurrence,
  type ServiceMessage,
} from '@ochava/contract';
import type {
  AlertGeography,
  ResolvedAlert,
  StoredAlert,
} from '@ochava/engine/alerts/alert-content.ts';
import { assignReplacementStops } from '@ochava/engine/alerts/replacement-stops.ts';
import { resolveAlert } from '@ochava/engine/alerts/resolve-alert.ts';
import { createRiderMessages } from '@ochava/engine/alerts/rider-alert.ts';
import { millisecondsInDay } from 'date-fns/constants';

import type { Queryable } from '../../core/database/database.ts';
import { listCurrentAlerts } from './alert-queries.ts';

interface AlertStoreOptions {
  readonly database: Queryable;
  readonly geography: AlertGeography;
}

interface LoadedAlert {
  readonly record: StoredAlert;
  readonly alert: ResolvedAlert;
  /** The day from which the recurring periods of `messages` are expanded. */
  readonly dayNumber: number;
  readonly messages: AlertsResponse;
}

function selectCurrentMessages(sources: readonly AlertsResponse[]): AlertsResponse {
  const now = new Date();
  const isCurrent = (message: ServiceMessage): boolean => findNextOccurrence(message, now) !== null;
  return {
    alerts: sources.flatMap(({ alerts }) => alerts).filter(isCurrent),
    notices: sources.flatMap(({ notices }) => notices).filter(isCurrent),
  };
}

/** The version alone is not enough: a deleted alert that is published again restarts at 1. */
function isSameRevision(left: StoredAlert, right: StoredAlert): boolean {
  return left.version === right.version && isDeepStrictEqual(left.draft, right.draft);
}

/** Holds the editors' and the feed's alerts in memory, so that a read needs no database query. */
export class AlertStore {
  readonly #options: AlertStoreOptions;
  #loadedAlertsById = new Map<string, LoadedAlert>();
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

  /** Returns the active and upcoming alerts and notices without those of the feed. */
  getEditorMessages(): AlertsResponse {
    return selectCurrentMessages(
      [...this.#loadedAlertsById.values()].map(({ messages }) => messages),
    );
  }

  /** Lists the active and upcoming alerts that do not fit the timetable. */
  listUnresolvedIds(): string[] {
    const { alerts, notices } = this.getEditorMessages();
    return [...alerts, ...notices]
      .map(({ id }) => id)
      .filter((id) => this.#loadedAlertsById.get(id)?.alert.unresolvedReason);
  }

  setFeedMessages(messages: AlertsResponse): void {
    this.#feedMessages = messages;
    this.#updateResponse();
  }

  /** Applies `record` to the current timetable, unless the store has already loaded it. */
  async resolveRecord(record: StoredAlert): Promise<ResolvedAlert> {
    const loaded = this.#loadedAlertsById.get(record.id);
    return loaded && isSameRevision(loaded.record, record)
      ? loaded.alert
      : resolveAlert(record, this.#options.geography);
  }

  /** Rejects if the database is unavailable, and then keeps the previously loaded alerts. */
  async loadEditorAlerts(): Promise<void> {
    const loadNumber = ++this.#startedLoadCount;
    const records = await listCurrentAlerts(this.#options.database);
    const loadedAlerts = await Array.fromAsync(records, (record) => this.#loadRecord(record));
    // A poll that started before a write can finish after the load that follows the write.
    if (loadNumber < this.#appliedLoadNumber) return;
    this.#appliedLoadNumber = loadNumber;

    this.#loadedAlertsById = new Map(loadedAlerts.map((loaded) => [loaded.alert.id, loaded]));
    this.#updateResponse();
  }

  async #loadRecord(record: StoredAlert): Promise<LoadedAlert> {
    const alert = await this.resolveRecord(record);
    const now = new Date();
    const dayNumber = Math.floor(now.getTime() / millisecondsInDay);
    const previous = this.#loadedAlertsById.get(record.id);
    if (previous?.alert === alert && previous.dayNumber === dayNumber) return previous;
    return {
      record,
      alert,
      dayNumber,
      messages: createRiderMessages(alert, this.#options.geography.timeZone, now),
    };
  }

  #updateResponse(): void {
    const { alerts, notices } = selectCurrentMessages([
      this.getEditorMessages(),
      this.#feedMessages,
    ]);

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
