import { expect, type Page, test as baseTest } from '@playwright/test';
import { z } from 'zod';

import { type AdminClient, createAdminClient } from '../../../dev/seed/admin-client.ts';
import { createDevControlsClient, type DevControlsClient } from './dev-controls-client.ts';
import { resetRateLimits } from './rate-limits.ts';

interface Fixtures {
  readonly apiBaseUrl: string;
  readonly admin: Readonly<Record<'editor' | 'fareSystem' | 'dispatcher', AdminClient>>;
  readonly devControls: DevControlsClient;
  /** Gives a persisted store its first state. Call it before `page.goto`; a reload keeps later changes. */
  readonly seedStore: (name: string, state: object, version?: number) => Promise<void>;
}

const HOT_RELOAD_URL_PATTERN = /\/(hot|message)\b/;
const previewConfigSchema = z.object({ apiBaseUrl: z.string() });

export const test = baseTest.extend<Fixtures>({
  baseURL: process.env.PREVIEW_URL,

  page: async ({ page }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    // Under `npm run dev`, saving a source file would otherwise reload the page in mid-test.
    await page.routeWebSocket(HOT_RELOAD_URL_PATTERN, () => undefined);
    await resetRateLimits();

    await provideFixture(page);

    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  apiBaseUrl: async ({ request }, provideFixture) => {
    const response = await request.get('/preview-config.json');
    await provideFixture(previewConfigSchema.parse(await response.json()).apiBaseUrl);
  },

  admin: async ({ apiBaseUrl }, provideFixture) => {
    await provideFixture({
      editor: createAdminClient(apiBaseUrl, 'editor'),
      fareSystem: createAdminClient(apiBaseUrl, 'fare-system'),
      dispatcher: createAdminClient(apiBaseUrl, 'dispatcher'),
    });
  },

  devControls: async ({ page }, provideFixture) => {
    await provideFixture(createDevControlsClient(page));
  },

  seedStore: async ({ page }, provideFixture) => {
    await provideFixture((name, state, version = 1) =>
      seedLocalStorage(page, `store/${name}`, JSON.stringify({ version, state })),
    );
  },
});

async function seedLocalStorage(page: Page, key: string, value: string): Promise<void> {
  await page.addInitScript(
    (entry) => {
      if (window === window.top && localStorage.getItem(entry.key) === null) {
        localStorage.setItem(entry.key, entry.value);
      }
    },
    { key, value },
  );
}

/** Resolves once every mounted map has drawn its tiles and its camera has stopped. */
export async function waitForMapIdle(page: Page): Promise<void> {
  await expect(page.locator('[data-map-state="loading"]:visible')).toHaveCount(0, {
    timeout: 60_000,
  });
}

export { expect };

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first();
