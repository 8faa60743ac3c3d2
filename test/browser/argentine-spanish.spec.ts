import { expect, test } from './support/fixtures.ts';

test.use({ locale: 'es-AR' });

test('a device set to es-AR reads voseo', async ({ page }) => {
  await page.goto('/taxi');
  await expect(page.getByText('Mové el mapa para ajustar el punto')).toBeVisible();
});
