import { citySchema } from '@ochava/contract';

import { createAdminClient } from './admin-client.ts';
import { seedAlerts } from './seed-alerts.ts';
import { seedCards } from './seed-cards.ts';
import { seedNews } from './seed-news.ts';
import { seedTours } from './seed-tours.ts';

/** Publishes sample data relative to now. A second run updates the same records. */
export async function seedCity(apiBaseUrl: string): Promise<void> {
  const editor = createAdminClient(apiBaseUrl, 'editor');
  const city = await editor.getResource('/city', citySchema);
  await seedCards(createAdminClient(apiBaseUrl, 'fare-system'), city);
  await seedNews(editor, city);
  await seedTours(editor, city);
  await seedAlerts(editor);
}
