import { type City, type NewsDraft, type NewsItem, newsPageSchema } from '@ochava/contract';
import { subHours } from 'date-fns/subHours';

import { DEMO_CITY } from '../demo-city/city-profile.ts';
import type { AdminClient } from './admin-client.ts';
import { publishDrafts } from './publish-drafts.ts';
import { DEMO_CITY_NEWS, GENERIC_NEWS } from './sample-news.ts';

const COLLECTION_PATH = '/admin/news';

export async function seedNews(editor: AdminClient, city: City): Promise<void> {
  const samples =
    city.name === DEMO_CITY.name ? [...DEMO_CITY_NEWS, ...GENERIC_NEWS] : GENERIC_NEWS;
  const drafts = samples.map(({ title, paragraphs, ageHours, translations }): NewsDraft => ({
    title,
    translations,
    body: paragraphs.join('\n\n'),
    publishedAt: subHours(new Date(), ageHours).toISOString(),
  }));
  await publishDrafts(editor, {
    collectionPath: COLLECTION_PATH,
    drafts,
    publishedItems: await listNews(editor),
  });
}

async function listNews(editor: AdminClient, cursor?: string): Promise<NewsItem[]> {
  const query = new URLSearchParams(cursor ? { cursor } : {});
  const { news, nextCursor } = await editor.getResource(
    `${COLLECTION_PATH}?${query}`,
    newsPageSchema,
  );
  return nextCursor ? [...news, ...(await listNews(editor, nextCursor))] : news;
}
