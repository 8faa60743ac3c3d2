import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import { createTemporaryDirectory } from '../../../test/temporary-directory.ts';
import { createHttpServer } from '../../core/http-server.ts';
import { registerStaffConsole } from './routes.ts';

async function createConsoleServer({ isBuilt = true } = {}) {
  const cityBuildDirectory = createTemporaryDirectory();
  const pageDirectory = createTemporaryDirectory();
  await mkdir(join(cityBuildDirectory, 'basemap'));
  await writeFile(join(cityBuildDirectory, 'basemap/basemap.pmtiles'), '0123456789');
  if (isBuilt) await writeFile(join(pageDirectory, 'index.html'), '<!doctype html>');

  const server = await createHttpServer({
    trustedProxies: [],
    corsOrigins: [],
    rateLimitPerMinute: 1000,
    logLevel: 'silent',
  });
  await registerStaffConsole(server, { cityBuildDirectory, pageDirectory });
  return server;
}

describe('the staff console', () => {
  test('/staff redirects to the directory that its relative URLs need', async () => {
    const server = await createConsoleServer();

    assert.equal((await server.inject('/staff')).headers.location, '/staff/');
  });

  test('the page may run only scripts of its own origin', async () => {
    const server = await createConsoleServer();

    const { body, headers } = await server.inject('/staff/');

    assert.equal(body, '<!doctype html>');
    assert.match(headers['content-security-policy'], /^default-src 'none'; script-src 'self';/);
  });

  test('the basemap is served in byte ranges', async () => {
    const server = await createConsoleServer();

    const response = await server
      .inject()
      .get('/staff/basemap/basemap.pmtiles')
      .headers({ range: 'bytes=2-4' });

    assert.equal(response.body, '234');
  });

  test('without a built page, /staff names the build command', async () => {
    const server = await createConsoleServer({ isBuilt: false });

    const response = await server.inject('/staff');

    assert.equal(response.statusCode, 404);
    assert.match(response.json().message, /npm run build:staff/);
  });
});
