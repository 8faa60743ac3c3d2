import type { Page } from '@playwright/test';

/** Opens Home, and waits until the app has saved the city bundle. */
export async function visitHomeOnce(page: Page): Promise<void> {
  await page.goto('/');
  await page.waitForFunction(() => localStorage.getItem('store/city-bundle')?.includes('sha256'));
}
