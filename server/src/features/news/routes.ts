import {
  editableNewsItemSchema,
  type NewsDraft,
  newsDraftSchema,
  newsItemSchema,
  newsPageSchema,
  newsQuerySchema,
  resolveEditorTime,
} from '@ochava/contract';

import { runAuditedWrite } from '../../core/audit-log.ts';
import type { Queryable } from '../../core/database/database.ts';
import type { HttpServer } from '../../core/http-server.ts';
import { noContentResponse, uuidParamsSchema } from '../../core/route-schemas.ts';
import {
  deleteNewsItem,
  getEditableNewsItem,
  getPublishedNewsItem,
  insertNewsItem,
  listNews,
  updateNewsItem,
} from './news-queries.ts';

const tags = ['News'];
const config = { role: 'editor' } as const;
const listSchema = { tags, querystring: newsQuerySchema, response: { 200: newsPageSchema } };

const draftSchema = newsDraftSchema.meta({
  examples: [
    {
      title: 'Night buses every 20 minutes',
      body: 'From Friday, night lines run every 20 minutes.\n\nFares stay the same.',
    },
  ],
});

function resolvePublicationTime(draft: NewsDraft, timeZone: string): NewsDraft {
  return {
    ...draft,
    publishedAt: draft.publishedAt && resolveEditorTime(draft.publishedAt, timeZone),
  };
}

function registerWriteRoutes(server: HttpServer, database: Queryable, timeZone: string): void {
  server.post(
    '/admin/news',
    {
      config,
      schema: {
        tags,
        summary: 'Publish a news item',
        body: draftSchema,
        response: { 201: newsItemSchema },
      },
    },
    async (request, reply) => {
      const newsItem = await runAuditedWrite(database, request, (transaction) =>
        insertNewsItem(transaction, resolvePublicationTime(request.body, timeZone)),
      );
      return reply.code(201).send(newsItem);
    },
  );

  server.put(
    '/admin/news/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Replace a news item',
        params: uuidParamsSchema,
        body: draftSchema,
        response: { 200: newsItemSchema },
      },
    },
    (request) =>
      runAuditedWrite(database, request, (transaction) =>
        updateNewsItem(
          transaction,
          request.params.id,
          resolvePublicationTime(request.body, timeZone),
        ),
      ),
  );

  server.delete(
    '/admin/news/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Delete a news item',
        params: uuidParamsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await runAuditedWrite(database, request, (transaction) =>
        deleteNewsItem(transaction, request.params.id),
      );
      return reply.code(204).send();
    },
  );
}

export function registerNewsRoutes(
  server: HttpServer,
  database: Queryable,
  timeZone: string,
): void {
  server.get(
    '/news',
    { schema: { ...listSchema, summary: 'List published news, newest first' } },
    ({ query }) => listNews(database, { ...query, includesScheduled: false }),
  );
  server.get(
    '/news/:id',
    {
      schema: {
        tags,
        summary: 'Get a published news item',
        params: uuidParamsSchema,
        response: { 200: newsItemSchema },
      },
    },
    ({ params }) => getPublishedNewsItem(database, params.id),
  );
  server.get(
    '/admin/news',
    { config, schema: { ...listSchema, summary: 'List published and scheduled news' } },
    ({ query }) => listNews(database, { ...query, includesScheduled: true }),
  );
  server.get(
    '/admin/news/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Get a published or scheduled news item with its version',
        params: uuidParamsSchema,
        response: { 200: editableNewsItemSchema },
      },
    },
    ({ params }) => getEditableNewsItem(database, params.id),
  );
  registerWriteRoutes(server, database, timeZone);
}
