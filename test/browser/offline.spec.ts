import { millisecondsInDay } from 'date-fns/constants';

import { expect, test } from './support/fixtures.ts';
import { visitHomeOnce } from './support/saved-bundle.ts';

/** This is about midday in the demo city, when every line runs. */
const MIDDAY_UTC_HOUR = 18;

test('after one visit to Home, a rider finds an address, plans and arrives offline on the next day', async ({
  page,
  devControls,
  apiBaseUrl,
}) => {
  await visitHomeOnce(page);
  const nextDay = new Date(Date.now() + millisecondsInDay).setUTCHours(MIDDAY_UTC_HOUR);
  await page.clock.setSystemTime(nextDay);
  const apiRequests: string[] = [];
  page.on(
    'request',
    (request) => request.url().startsWith(apiBaseUrl) && apiRequests.push(request.url()),
  );

  await page.goto('/plan?network=unreachable');
  await page.getByRole('button', { name: /^Destination/ }).click();
  await page.getByRole('textbox').fill('2400 Central Avenue');
  await page
    .getByRole('button', { name: /^2400 Central Avenue/ })
    .first()
    .click();
  await page
    .getByRole('button', { name: /take line/i })
    .first()
    .click();
  await page.getByRole('button', { name: 'Start guidance' }).click();
  await expect(page.getByRole('button', { name: 'Repeat' })).toBeVisible();
  test.slow(true, 'Each fix of the replay redraws the map without a GPU');
  await devControls.replayItinerary(1000);

  await expect(page.getByText('You have arrived', { exact: true })).toBeVisible();
  expect((await devControls.getSpokenUtterances()).join(' ')).toMatch(
    /take line .*Get off here.*You have arrived at 2400 Central Avenue/,
  );
  expect(apiRequests).toEqual([]);
});
