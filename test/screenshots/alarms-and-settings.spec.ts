import { createProximityAlarm, createVehicleAlarm, endAlarm } from '@/features/alarms/domain/alarm';

import { buildArrival } from '../../dev/fakes/fake-builders.ts';
import { FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city.ts';
import { expect } from '../browser/support/fixtures.ts';
import { captureState } from './support/capture-state.ts';

const { market, park, oakwood, southTerminal } = FAKE_STOPS;

/**
 * Returns a store with five alarms, of which the last two have ended if `hasEndedAlarms` is set.
 */
function buildAlarmState({ hasEndedAlarms = false } = {}) {
  const options = { radiusM: 300, now: new Date() };
  const firedAlarm = createProximityAlarm('stop', oakwood, options);
  const cancelledAlarm = createVehicleAlarm(market, buildArrival(FAKE_LINES[107], 18), options);
  let alarms = [
    createVehicleAlarm(market, buildArrival(FAKE_LINES[120], 9), options),
    createProximityAlarm('stop', park, options),
    createProximityAlarm('destination', southTerminal, options),
    firedAlarm,
    cancelledAlarm,
  ];
  if (hasEndedAlarms) {
    alarms = endAlarm(alarms, cancelledAlarm.id, { ...options, status: 'cancelled' });
    alarms = endAlarm(alarms, firedAlarm.id, { ...options, status: 'fired' });
  }
  return { alarms, hasRequestedPermissions: true };
}

captureState('alarms-empty', async ({ page, selectText }) => {
  await page.goto('/alarms');
  await expect(page.getByText(selectText('No alarms set', 'No tienes alarmas'))).toBeVisible();
});

captureState('alarms-list', async ({ page, seedStore, selectText }) => {
  await seedStore('alarms', buildAlarmState({ hasEndedAlarms: true }));
  await page.goto('/alarms');
  await expect(page.getByText(selectText('Earlier', 'Anteriores'))).toBeVisible();
});

captureState('alarms-background-denied', async ({ page, seedStore, selectText }) => {
  await seedStore('alarms', buildAlarmState());
  await page.goto('/alarms?permissions=backgroundLocation:denied');
  await expect(
    page.getByText(selectText('only while the app is open', 'con la app abierta')),
  ).toBeVisible();
});

captureState('alarms-ringing', async ({ page, seedStore, devControls, selectText }) => {
  await seedStore('alarms', buildAlarmState());
  await page.goto('/alarms');
  await devControls.setLocation({ lat: park.lat + 0.002, lon: park.lon });
  await expect(
    page.getByText(selectText('Your stop is near', 'Tu parada está cerca')),
  ).toBeVisible();
});

captureState('alarms-limit', async ({ page, seedStore, selectText }) => {
  await seedStore('alarms', buildAlarmState());
  await page.goto('/stops/4512');
  await page.getByRole('switch', { name: /alarm/i }).first().click();
  await expect(
    page.getByText(selectText('up to 5 active alarms', 'hasta 5 alarmas')),
  ).toBeVisible();
});

captureState('alarms-permission', async ({ page, selectText }) => {
  await page.goto('/settings?permissions=backgroundLocation:undetermined');
  await page
    .getByRole('button', { name: selectText('Test the alarm', 'Probar la alarma') })
    .click();
  await expect(page.getByRole('button', { name: selectText('Not now', 'Ahora no') })).toBeVisible();
});

captureState('settings-top', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByRole('switch').first()).toBeVisible();
});

captureState('settings-bottom', async ({ page, selectText }) => {
  await page.goto('/settings');
  await page.getByRole('switch').last().click();
  await page
    .getByText(selectText('About Ochava', 'Acerca de Ochava'))
    .evaluate((element) => element.scrollIntoView());
});

captureState('settings-about', async ({ page, selectText }) => {
  await page.goto('/about');
  await expect(
    page.getByRole('heading', { name: selectText('Privacy', 'Privacidad') }),
  ).toBeVisible();
});
