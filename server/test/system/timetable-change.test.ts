import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAuthorizationHeaders } from '../test-database.ts';
import {
  buildOneLineCity,
  createTestDeployment,
  CUT_DRAFT,
  PLAN_REQUEST,
} from './test-deployment.ts';

const { database, startReplica } = await createTestDeployment();
const headers = await createAuthorizationHeaders(database, 'editor');
const server = await startReplica();

async function publishItem(url, draft) {
  return (await server.inject().post(url).headers(headers).body(draft)).json().id;
}

function publishTour(stopId) {
  const points = [PLAN_REQUEST.origin, PLAN_REQUEST.destination].map(({ lat, lon }) => [lat, lon]);
  return publishItem('/admin/tours', { title: 'Tour', description: '', points, stopIds: [stopId] });
}

function publishStopClosure(stopId) {
  return publishItem('/admin/alerts', { ...CUT_DRAFT, closedStopIds: [stopId] });
}

test('/health lists only the alerts and tours whose stop the new timetable lacks', async () => {
  await publishStopClosure('A');
  await publishTour('A');
  const alertId = await publishStopClosure('B');
  const tourId = await publishTour('B');
  // Stop A stays in position, and the id B passes to a stop about 1 km away.
  const replica = await startReplica({ CITY_BUILD_DIRECTORY: await buildOneLineCity(0.01) });

  const { status, unresolved } = (await replica.inject('/health')).json();

  assert.deepEqual(unresolved, { alertIds: [alertId], tourIds: [tourId] });
  assert.equal(status, 'degraded');
});
