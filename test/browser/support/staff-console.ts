import {
  editableAlertsResponseSchema,
  placesResponseSchema,
  type Point,
  projectToMercator,
} from '@ochava/contract';
import type { Page } from '@playwright/test';

import { DEMO_CITY } from '../../../dev/demo-city/city-profile.ts';
import type { AdminClient } from '../../../dev/seed/admin-client.ts';
import { TEST_TOKENS } from '../../../dev/seed/test-tokens.ts';
import { waitForMapIdle } from './fixtures.ts';

export const DESKTOP_VIEWPORT = { width: 1280, height: 860 };
/** The two ends of a stretch of Central Avenue that has stop 4512. */
export const CLOSED_CORNERS = ['Central Avenue & 8th Street', 'Central Avenue & 6th Street'];
/** The two ends of a stretch on which line 102 ends, and which line 112 can drive round. */
export const TERMINUS_CORNERS = ['Tanner Street & Market Street', 'Tanner Street & 111th Street'];

/** The console's map opens on the city's centre at zoom 15, with tiles of 512 pixels. */
const INITIAL_WORLD_SIZE_PX = 512 * 2 ** 15;

export async function submitToken(page: Page, token: string): Promise<void> {
  await page.getByLabel(/token/i).fill(token);
  await page.getByLabel(/token/i).press('Enter');
}

/** Opens the console at `route` and signs in with the test token of `role`. */
export async function openConsole(
  page: Page,
  apiBaseUrl: string,
  role: 'editor' | 'dispatcher',
  route = '/',
): Promise<void> {
  await page.goto(`${apiBaseUrl}/staff/#${route}`);
  await submitToken(page, TEST_TOKENS[role]);
  await page.getByRole('navigation').waitFor();
}

export async function findPlace(client: AdminClient, query: string): Promise<Point> {
  const path = `/places?${new URLSearchParams({ query })}`;
  const [place] = (await client.getResource(path, placesResponseSchema)).places;
  if (!place) throw new Error(`GET ${path} returned no place`);
  return place;
}

/** Presses `point` on a map whose camera has not moved. */
export async function pressMap(page: Page, point: Point): Promise<void> {
  const canvas = page.locator('canvas');
  await canvas.waitFor();
  await waitForMapIdle(page);
  const { width = 0, height = 0 } = (await canvas.boundingBox()) ?? {};
  const center = projectToMercator(DEMO_CITY.center);
  const { x, y } = projectToMercator(point);
  await canvas.click({
    position: {
      x: width / 2 + (x - center.x) * INITIAL_WORLD_SIZE_PX,
      y: height / 2 + (y - center.y) * INITIAL_WORLD_SIZE_PX,
    },
  });
}

/** Types `query` in a search field and takes the first result with the keyboard. */
export async function selectSearchResult(
  page: Page,
  query: string,
  field = page.locator('input[role="combobox"]').first(),
): Promise<void> {
  await field.fill(query);
  await page.getByRole('listbox').getByRole('option').first().waitFor();
  await page.keyboard.press('Enter');
}

export async function listEditorAlerts(editor: AdminClient) {
  return (await editor.getResource('/admin/alerts', editableAlertsResponseSchema)).alerts;
}
