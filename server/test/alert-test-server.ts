import assert from 'node:assert/strict';

import { ALERT_CITY } from '../../engine/test/alert-city.ts';
import { buildTimetable } from '../../engine/test/build-timetable.ts';
import { registerAlertRoutes } from '../src/features/alerts/routes.ts';
import { createAuthorizationHeaders, createTestDatabase } from './test-database.ts';
import { createTestHttpServer } from './test-http-server.ts';

export const CUT = { kind: 'cut', title: 'Flooding', lineIds: ['120'] };
export const DETOUR = {
  ...CUT,
  kind: 'detour',
  directionId: 0,
  waypoints: ['Hill & Elm', 'Hill & Fir'],
};

/** Serves the alert routes of `ALERT_CITY` on a new database. */
export async function startAlertTestServer() {
  const timetable = buildTimetable({ 'route-L': 'A 08:00, B 08:10' });
  const database = await createTestDatabase();
  const headers = await createAuthorizationHeaders(database, 'editor');

  async function startReplica(overrides = {}) {
    const server = await createTestHttpServer({ database });
    const service = await registerAlertRoutes(server, {
      ...ALERT_CITY,
      timetable,
      database,
      ...overrides,
    });
    const sendRequest = (method: 'GET' | 'POST' | 'PUT' | 'DELETE', path: string, body?: object) =>
      server.inject({ method, url: `/admin/alerts${path}`, headers, body });
    return { server, sendRequest, ...service };
  }

  const replica = await startReplica();
  const { server, sendRequest } = replica;
  return {
    ...replica,
    database,
    startReplica,
    async publishAlert(draft: object) {
      const response = await sendRequest('POST', '', draft);
      assert.equal(response.statusCode, 201, response.body);
      return response.json();
    },
    async listRiderAlerts() {
      return (await server.inject('/alerts')).json().alerts;
    },
    async deleteAlerts() {
      for (const { id } of (await sendRequest('GET', '')).json().alerts)
        await sendRequest('DELETE', `/${id}`);
    },
  };
}
