import { randomInt, randomUUID } from 'node:crypto';

import { idParamsSchema, toCoordinate } from '@ochava/contract';

import { DEMO_CITY } from '../../dev/demo-city/city-profile.ts';
import { expect, test } from './support/fixtures.ts';

const MARKUP = '<img src=x> <b>bold</b> **stars**';
const TAXI_POLL_INTERVAL_MS = 10_000;

test('the taxi screen follows the status from searching through assigned to arrived', async ({
  page,
  admin,
}) => {
  await page.clock.install();
  await page.goto('/taxi');
  // The simulated dispatcher ignores a phone that ends in 99.
  await page.getByRole('textbox', { name: 'phone' }).fill(`312 555 ${randomInt(10, 100)}99`);
  const orderResponse = page.waitForResponse((response) => response.request().method() === 'POST');
  await page.getByRole('button', { name: 'Request taxi' }).click();
  const { id } = idParamsSchema.parse(await (await orderResponse).json());
  await expect(page.getByRole('heading', { name: 'Finding your taxi' })).toBeVisible();

  const assignment = { status: 'assigned', plate: 'TX 4821', etaMin: 4 };
  await admin.dispatcher.sendRequest('PATCH', `/admin/taxi-requests/${id}`, assignment);
  await page.clock.fastForward(TAXI_POLL_INTERVAL_MS);
  await expect(page.getByText('TX 4821', { exact: true })).toBeVisible();
  await expect(page.getByText('4 min', { exact: true })).toBeVisible();

  await admin.dispatcher.sendRequest('PATCH', `/admin/taxi-requests/${id}`, { status: 'arrived' });
  await page.clock.fastForward(TAXI_POLL_INTERVAL_MS);
  await expect(page.getByRole('heading', { name: 'Your taxi is here' })).toBeVisible();
});

test('a published tour appears and leads to arrivals at its stop', async ({ page, admin }) => {
  const title = `Tour ${randomUUID()}`;
  const points = [toCoordinate(DEMO_CITY.center)];
  const draft = { title, description: MARKUP, points, stopIds: ['4512'] };
  const { id } = idParamsSchema.parse(
    await admin.editor.sendRequest('POST', '/admin/tours', draft),
  );
  try {
    await page.setViewportSize({ width: 390, height: 2400 });
    await page.goto('/tours');
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByText(MARKUP).last()).toBeVisible();
    await page.getByRole('button', { name: 'Stop 4512' }).click();
    await expect(page).toHaveURL(/\/stops\/4512/);
  } finally {
    await admin.editor.sendRequest('DELETE', `/admin/tours/${id}`);
  }
});

test('a published news item appears with its markup as text', async ({ page, admin }) => {
  const title = `News ${randomUUID()}`;
  const draft = { title, body: MARKUP };
  const { id } = idParamsSchema.parse(await admin.editor.sendRequest('POST', '/admin/news', draft));
  try {
    await page.goto('/news');
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(page.getByText(MARKUP).last()).toBeVisible();
  } finally {
    await admin.editor.sendRequest('DELETE', `/admin/news/${id}`);
  }
});
