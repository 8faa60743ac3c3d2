import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TEST_CITY } from '../../../test/test-city.ts';
import { createTestHttpServer } from '../../../test/test-http-server.ts';
import { registerRechargeRoutes } from './routes.ts';

const server = await createTestHttpServer();
const kiosk = {
  id: '1',
  name: 'Kiosk',
  ...TEST_CITY.center,
  hours: 'Mo 20:00-02:00',
  weeklyIntervals: [{ startMinute: 20 * 60, endMinute: 26 * 60 }],
};
registerRechargeRoutes(server, { city: TEST_CITY, rechargePoints: [kiosk] });

test("openNow changes at the closing time in the city's time zone", async (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: new Date('2026-01-06T01:59:00-03:00') });
  const beforeClosing = await server.inject('/recharge-points');
  context.mock.timers.tick(60_000);
  const afterClosing = await server.inject('/recharge-points');

  assert.deepEqual(beforeClosing.json().rechargePoints, [{ ...kiosk, openNow: true }]);
  assert.deepEqual(afterClosing.json().rechargePoints, [{ ...kiosk, openNow: false }]);
});
