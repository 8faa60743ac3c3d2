import type { EditableNewsItem, NewsDraft, NewsItem, NewsPage } from '@ochava/contract';
import { type Selectable, sql } from 'kysely';
import { z } from 'zod';

import type { Queryable } from '../../core/database/database.ts';
import type { Tables } from '../../core/database/tables.ts';
import { createFieldError, createVersionConflictError, HttpError } from '../../core/http-error.ts';

export const NEWS_PAGE_SIZE = 20;

const cursorPartsSchema = z.tuple([z.iso.datetime(), z.uuid()]);

interface NewsFilter {
  readonly cursor?: string;
  readonly includesScheduled: boolean;
}

function createNotFoundError(id: string): HttpError {
  return new HttpError(404, 'news_item_not_found', `No news item has id "${id}"`);
}

function toNewsItem(row: Selectable<Tables['news']>): EditableNewsItem {
  return { ...row, publishedAt: row.publishedAt.toISOString() };
}

/** A cursor is the sort key of a page's last item, so publishing shifts no later page. */
function encodeCursor({ publishedAt, id }: NewsItem): string {
  return Buffer.from(`${publishedAt} ${id}`).toString('base64url');
}

function decodeCursor(cursor: string): { publishedAt: Date; id: string } {
  const parts = cursorPartsSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!parts.success) throw createFieldError('cursor', 'must be the nextCursor of an earlier page');
  const [publishedAt, id] = parts.data;
  return { publishedAt: new Date(publishedAt), id };
}

/** Returns one page of news items, newest first. */
export async function listNews(
  database: Queryable,
  { cursor, includesScheduled }: NewsFilter,
): Promise<NewsPage> {
  let query = database
    .selectFrom('news')
    .selectAll()
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(NEWS_PAGE_SIZE + 1);
  if (!includesScheduled) query = query.where('publishedAt', '<=', new Date());
  if (cursor) {
    const { publishedAt, id } = decodeCursor(cursor);
    query = query.where(sql<boolean>`(published_at, id) < (${publishedAt}, ${id})`);
  }

  const rows = await query.execute();
  const news = rows.slice(0, NEWS_PAGE_SIZE).map(toNewsItem);
  const lastItem = news.at(-1);
  const hasNextPage = rows.length > NEWS_PAGE_SIZE;
  return { news, nextCursor: hasNextPage && lastItem ? encodeCursor(lastItem) : null };
}

export async function getPublishedNewsItem(database: Queryable, id: string): Promise<NewsItem> {
  const row = await database
    .selectFrom('news')
    .selectAll()
    .where('id', '=', id)
    .where('publishedAt', '<=', new Date())
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
  return toNewsItem(row);
}

export async function getEditableNewsItem(
  database: Queryable,
  id: string,
): Promise<EditableNewsItem> {
  const row = await database
    .selectFrom('news')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
  return toNewsItem(row);
}

/** Throws an `HttpError` with status 409 if an item has `newId`. */
export async function insertNewsItem(
  database: Queryable,
  { newId, title, body, translations, publishedAt }: NewsDraft,
): Promise<NewsItem> {
  const row = await database
    .insertInto('news')
    .values({
      id: newId,
      title,
      body,
      translations: JSON.stringify(translations),
      publishedAt: new Date(publishedAt ?? Date.now()),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () =>
        new HttpError(409, 'news_item_exists', `newId: news item "${newId}" is already published`),
    );
  return toNewsItem(row);
}

/** Throws an `HttpError` with status 409, which rolls `transaction` back, if `version` is outdated. */
export async function updateNewsItem(
  transaction: Queryable,
  id: string,
  { version, title, body, translations, publishedAt }: NewsDraft,
): Promise<NewsItem> {
  const row = await transaction
    .updateTable('news')
    .set({
      version: sql`version + 1`,
      title,
      body,
      translations: JSON.stringify(translations),
      publishedAt: publishedAt ? new Date(publishedAt) : undefined,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
  if (version !== undefined && row.version !== version + 1)
    throw createVersionConflictError(version);
  return toNewsItem(row);
}

export function deleteNewsItem(database: Queryable, id: string): Promise<{ id: string }> {
  return database
    .deleteFrom('news')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}
