import type {
  CardStatus,
  Coordinate,
  NewsItem,
  StopReference,
  TaxiStatus,
  Tour,
  TourMode,
} from '@ochava/contract';
import type { AlertContent } from '@ochava/engine/alerts/alert-content.ts';
import type { Generated, JSONColumnType } from 'kysely';

export const ROLES = ['editor', 'fare-system', 'dispatcher'] as const;
export type Role = (typeof ROLES)[number];

interface AccessTokensTable {
  readonly id: Generated<number>;
  readonly name: string;
  readonly role: Role;
  readonly tokenHash: Buffer;
  readonly createdAt: Generated<Date>;
  readonly revokedAt: Date | null;
}

interface AuditLogTable {
  readonly id: Generated<string>;
  readonly accessTokenId: number;
  readonly action: string;
  readonly targetId: string;
  readonly createdAt: Generated<Date>;
}

interface CardsTable {
  readonly numberHash: Buffer;
  readonly idNumberHash: Buffer | null;
  readonly cardToken: Generated<string>;
  readonly lastFourDigits: string;
  /** A `bigint`, which pg returns as text. */
  readonly balanceMinorUnits: string;
  readonly balanceAt: Date;
  readonly status: CardStatus;
}

/** Has at most one row. */
interface CardSecretTable {
  /** The keyed hash of a constant, by which a running replica detects a rotation. */
  readonly fingerprint: string;
  /** A JSON array of the rotated secrets, encrypted with the current one. */
  readonly encryptedPreviousSecrets: Buffer;
}

/** Pickup, note and phone are null once erased. */
interface TaxiRequestsTable {
  readonly id: string;
  readonly pickupLat: number | null;
  readonly pickupLon: number | null;
  readonly note: string | null;
  readonly phone: string | null;
  readonly status: TaxiStatus;
  readonly plate: string | null;
  readonly etaMin: number | null;
  readonly expectedArrivalAt: Date | null;
  readonly createdAt: Date;
  readonly endedAt: Date | null;
}

interface NewsTable {
  readonly id: Generated<string>;
  readonly version: Generated<number>;
  readonly title: string;
  readonly body: string;
  readonly publishedAt: Date;
  readonly translations: JSONColumnType<NonNullable<NewsItem['translations']>, string | undefined>;
}

interface ToursTable {
  readonly id: Generated<string>;
  readonly version: Generated<number>;
  readonly title: string;
  readonly description: string;
  readonly points: JSONColumnType<Coordinate[]>;
  readonly pointNames: string[];
  readonly pointTexts: Generated<string[]>;
  readonly mode: Generated<TourMode>;
  readonly translations: JSONColumnType<NonNullable<Tour['translations']>, string | undefined>;
  /** The ids in the timetable that was current when the tour was saved. */
  readonly stopIds: string[];
  /** Null until a server has inferred them for a tour that has only `stopIds`. */
  readonly stopReferences: JSONColumnType<StopReference[] | null>;
  readonly createdAt: Generated<Date>;
}

interface AlertsTable {
  readonly id: Generated<string>;
  readonly version: Generated<number>;
  /** The alert as the editor submitted it. */
  readonly draft: JSONColumnType<AlertContent['draft']>;
  /** The effects that the server derived from `draft` when it was saved. */
  readonly impact: JSONColumnType<AlertContent['impact']>;
  readonly endsAt: Date | null;
  readonly createdAt: Generated<Date>;
}

/** Tables and columns are snake_case in PostgreSQL and camelCase in queries. */
export interface Tables {
  readonly accessTokens: AccessTokensTable;
  readonly alerts: AlertsTable;
  readonly auditLog: AuditLogTable;
  readonly cards: CardsTable;
  readonly cardSecret: CardSecretTable;
  readonly taxiRequests: TaxiRequestsTable;
  readonly news: NewsTable;
  readonly tours: ToursTable;
}
