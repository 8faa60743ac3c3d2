import {
  alertDraftSchema,
  alertUpdateSchema,
  type EditableAlert,
  editableAlertSchema,
  editableAlertsResponseSchema,
} from '@ochava/contract';
import type {
  AlertContent,
  AlertGeography,
  StoredAlert,
} from '@ochava/engine/alerts/alert-content.ts';
import { AlertDraftError } from '@ochava/engine/alerts/alert-draft-error.ts';
import { alertPreviewSchema, createAlertPreview } from '@ochava/engine/alerts/alert-preview.ts';
import { prepareAlert } from '@ochava/engine/alerts/prepare-alert.ts';
import type { FastifyRequest } from 'fastify';

import { runAuditedWrite } from '../../core/audit-log.ts';
import type { Queryable } from '../../core/database/database.ts';
import { createFieldError } from '../../core/http-error.ts';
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
import { createExampleDrafts } from './example-drafts.ts';

export const ALERTS_TAG = 'Alerts';
const tags = [ALERTS_TAG];
const config = { role: 'editor' } as const;
const oneAlertSchema = { tags, params: uuidParamsSchema, response: { 200: editableAlertSchema } };

interface AdminDependencies {
  readonly database: Queryable;
  readonly geography: AlertGeography;
  /** The routes await this callback after each committed write. */
  readonly onWrite: () => Promise<void>;
}

function toEditableAlert({ id, version, draft, impact }: StoredAlert): EditableAlert {
  return {
    id,
    version,
    ...alertDraftSchema.parse(draft),
    start: draft.start,
    status: 'current',
    affectedLineIds: impact.lineIds,
    affectedSegments: impact.affectedSegments,
    unresolvedReason: null,
  };
}

/** Calls `prepareAlert` and converts an `AlertDraftError` to a 400 response. */
function prepareRequestAlert(...parameters: Parameters<typeof prepareAlert>): AlertContent {
  try {
    return prepareAlert(...parameters);
  } catch (error) {
    throw error instanceof AlertDraftError ? createFieldError(error.field, error.problem) : error;
  }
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

function registerReadRoutes(server: HttpServer, { database }: AdminDependencies): void {
  const response = { 200: editableAlertsResponseSchema };
  server.get(
    '/admin/alerts',
    { config, schema: { tags, summary: "List the editors' alerts, current ones first", response } },
    async () => ({ alerts: (await listAlerts(database)).map(toEditableAlert) }),
  );
  server.get(
    '/admin/alerts/:id',
    { config, schema: { ...oneAlertSchema, summary: 'Read an alert for editing' } },
    async (request) => toEditableAlert(await readAlert(database, request.params.id)),
  );
}

function registerDraftRoutes(server: HttpServer, dependencies: AdminDependencies): void {
  const { geography } = dependencies;
  const examples = createExampleDrafts(geography);
  const body = alertDraftSchema.meta({ examples });
  const updateBody = alertUpdateSchema.meta({
    examples: examples.map((example) => ({ ...example, version: 1 })),
  });

  const previewSummary = 'Show the effects of an alert as GeoJSON, without publishing it';
  server.post(
    '/admin/alerts/preview',
    {
      config,
      schema: { tags, summary: previewSummary, body, response: { 200: alertPreviewSchema } },
    },
    (request) => {
      const { impact } = prepareRequestAlert(request.body, geography);
      return createAlertPreview(impact.affectedSegments, geography.network);
    },
  );

  server.post(
    '/admin/alerts',
    {
      config,
      schema: { tags, summary: 'Publish an alert', body, response: { 201: editableAlertSchema } },
    },
    async (request, reply) => {
      const content = prepareRequestAlert(request.body, geography);
      const record = await commitWrite(dependencies, request, (transaction) =>
        insertAlert(transaction, content),
      );
      return reply.code(201).send(toEditableAlert(record));
    },
  );

  server.put(
    '/admin/alerts/:id',
    { config, schema: { ...oneAlertSchema, summary: 'Replace an alert', body: updateBody } },
    async (request) => {
      const { version } = request.body;
      const draft = alertDraftSchema.strip().parse(request.body);
      const content = prepareRequestAlert(draft, geography);
      const record = await commitWrite(dependencies, request, (transaction) =>
        updateAlert(transaction, { id: request.params.id, version }, content),
      );
      return toEditableAlert(record);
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
      return toEditableAlert(record);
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
