import {
  alertCreationSchema,
  alertPreviewRequestSchema,
  alertPreviewSchema,
  alertUpdateSchema,
  type EditableAlert,
  editableAlertSchema,
  editableAlertsResponseSchema,
  findNextOccurrence,
} from '@ochava/contract';
import type { AlertGeography, StoredAlert } from '@ochava/engine/alerts/alert-content.ts';
import { AlertDraftError } from '@ochava/engine/alerts/alert-draft-error.ts';
import { createAlertPreview } from '@ochava/engine/alerts/alert-preview.ts';
import {
  assertOccursAfter,
  evaluateDraft,
  getDraftSchedule,
  prepareAlert,
} from '@ochava/engine/alerts/prepare-alert.ts';
import type { FastifyRequest } from 'fastify';

import { runAuditedWrite } from '../../core/audit-log.ts';
import type { Queryable } from '../../core/database/database.ts';
import { createVersionConflictError, InvalidFieldError } from '../../core/http-error.ts';
import type { HttpServer } from '../../core/http-server.ts';
import { noContentResponse, uuidParamsSchema } from '../../core/route-schemas.ts';
import {
  deleteAlert,
  endAlert,
  insertAlert,
  listAlerts,
  readAlert,
  updateAlert,
} from './alert-queries.ts';
import type { AlertStore } from './alert-store.ts';
import { applyAlertUpdate } from './alert-update.ts';
import { createExampleDrafts } from './example-drafts.ts';

export const ALERTS_TAG = 'Alerts';
const tags = [ALERTS_TAG];
const config = { role: 'editor' } as const;
const oneAlertSchema = { tags, params: uuidParamsSchema, response: { 200: editableAlertSchema } };

interface AdminDependencies {
  readonly database: Queryable;
  readonly geography: AlertGeography;
  readonly store: AlertStore;
  /** The routes await this callback after each committed write. */
  readonly onWrite: () => Promise<void>;
}

async function toEditableAlert(
  { store, geography }: AdminDependencies,
  record: StoredAlert,
): Promise<EditableAlert> {
  const { id, version, draft, impact, unresolvedReason } = await store.resolveRecord(record);
  const now = new Date();
  const occurrence = findNextOccurrence(getDraftSchedule(draft, geography.timeZone), now);
  const unendedStatus = occurrence && occurrence.start <= now ? 'current' : 'upcoming';
  return {
    id,
    version,
    ...draft,
    status: occurrence ? unendedStatus : 'ended',
    affectedLineIds: impact.lineIds,
    affectedSegments: [...impact.affectedSegments, ...(impact.cutSegments ?? [])],
    unresolvedReason,
  };
}

/** Passes an `AlertDraftError` on to the server's error handler as a 400 error. */
function convertDraftError(error: unknown): never {
  throw error instanceof AlertDraftError
    ? new InvalidFieldError(error.field, error.message, error.reason)
    : error;
}

async function commitWrite<Result extends { readonly id: string }>(
  { database, onWrite }: AdminDependencies,
  request: FastifyRequest,
  write: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const result = await runAuditedWrite(database, request, write);
  await onWrite();
  return result;
}

function registerReadRoutes(server: HttpServer, dependencies: AdminDependencies): void {
  const { database } = dependencies;
  const response = { 200: editableAlertsResponseSchema };
  server.get(
    '/admin/alerts',
    { config, schema: { tags, summary: "List the editors' alerts, current ones first", response } },
    async () => ({
      alerts: await Array.fromAsync(await listAlerts(database), (record) =>
        toEditableAlert(dependencies, record),
      ),
    }),
  );
  server.get(
    '/admin/alerts/:id',
    { config, schema: { ...oneAlertSchema, summary: 'Read an alert for editing' } },
    async (request) => toEditableAlert(dependencies, await readAlert(database, request.params.id)),
  );
}

function registerDraftRoutes(server: HttpServer, dependencies: AdminDependencies): void {
  const { database, geography } = dependencies;
  const examples = createExampleDrafts(geography.network);
  const options = { config, errorHandler: convertDraftError };

  server.post(
    '/admin/alerts/preview',
    {
      ...options,
      schema: {
        tags,
        summary: 'Show the effects of an alert, without publishing it',
        body: alertPreviewRequestSchema.meta({ examples }),
        response: { 200: alertPreviewSchema },
      },
    },
    async ({ body }) => createAlertPreview(await evaluateDraft(body, geography), geography.network),
  );

  server.post(
    '/admin/alerts',
    {
      ...options,
      schema: {
        tags,
        summary: 'Publish an alert',
        body: alertCreationSchema.meta({ examples }),
        response: { 201: editableAlertSchema },
      },
    },
    async (request, reply) => {
      const { id, ...draft } = request.body;
      const content = await prepareAlert(draft, geography);
      assertOccursAfter(content.draft, new Date(), geography.timeZone);
      const record = await commitWrite(dependencies, request, (transaction) =>
        insertAlert(transaction, id, content),
      );
      return reply.code(201).send(await toEditableAlert(dependencies, record));
    },
  );

  const body = alertUpdateSchema.meta({
    examples: examples.map((example) => ({ ...example, version: 1 })),
  });
  server.put(
    '/admin/alerts/:id',
    { ...options, schema: { ...oneAlertSchema, summary: 'Replace an alert', body } },
    async (request) => {
      const stored = await readAlert(database, request.params.id);
      if (stored.version !== request.body.version)
        throw createVersionConflictError(request.body.version);
      const content = await prepareAlert(applyAlertUpdate(stored.draft, request.body), geography);
      // An update may end an alert or correct an ended one, so a past occurrence is enough.
      assertOccursAfter(content.draft, new Date(content.draft.start), geography.timeZone);
      const record = await commitWrite(dependencies, request, (transaction) =>
        updateAlert(transaction, stored, content),
      );
      return toEditableAlert(dependencies, record);
    },
  );
}

function registerRemovalRoutes(server: HttpServer, dependencies: AdminDependencies): void {
  server.post(
    '/admin/alerts/:id/end',
    { config, schema: { ...oneAlertSchema, summary: 'End an alert now' } },
    async (request) => {
      const record = await commitWrite(dependencies, request, (transaction) =>
        endAlert(transaction, request.params.id),
      );
      return toEditableAlert(dependencies, record);
    },
  );
  server.delete(
    '/admin/alerts/:id',
    {
      config,
      schema: { ...oneAlertSchema, summary: 'Delete an alert', response: noContentResponse },
    },
    async (request, reply) => {
      await commitWrite(dependencies, request, (transaction) =>
        deleteAlert(transaction, request.params.id),
      );
      return reply.code(204).send();
    },
  );
}

export function registerAlertAdminRoutes(
  server: HttpServer,
  dependencies: AdminDependencies,
): void {
  registerReadRoutes(server, dependencies);
  registerDraftRoutes(server, dependencies);
  registerRemovalRoutes(server, dependencies);
}
