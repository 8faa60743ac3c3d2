import type { Page } from '@playwright/test';

/** Makes the fields and chips of the trip results visible. They are collapsed when text is large. */
export async function expandTripForm(page: Page): Promise<void> {
  const toggle = page.getByRole('button', { name: /^(Change the trip|Cambiar el viaje)/ });
  await toggle.or(page.getByRole('button', { name: /^(Options|Opciones)/ })).waitFor();
  if (await toggle.isVisible()) await toggle.click();
}
