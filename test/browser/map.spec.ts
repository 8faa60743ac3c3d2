import { expect, test, waitForMapIdle } from './support/fixtures.ts';
import { findSeededAlert } from './support/seeded-alerts.ts';

test("pressing a closed stop's marker opens its arrivals", async ({ page, admin }) => {
  const { id, affectedSegments } = await findSeededAlert(admin.editor, 'detour');
  const stopId = affectedSegments[0]?.closedStopIds[0];
  await page.goto(`/alerts/${id}`);
  await waitForMapIdle(page);

  await page.locator(`[data-marker-id="${stopId}"]`).click();

  await expect(page).toHaveURL(new RegExp(`/stops/${stopId}`));
});
