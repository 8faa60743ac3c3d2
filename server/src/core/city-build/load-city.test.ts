import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory } from '../../../test/temporary-directory.ts';
import { CITY_FILE_NAME, MANIFEST_FILE_NAME, writeManifest } from './build-manifest.ts';
import { loadCity } from './load-city.ts';

/** Imports `moduleUrl` in a new process, and returns the URL of every module that this loads. */
function listLoadedModules(moduleUrl) {
  const script = `
    import { registerHooks } from 'node:module';
    registerHooks({ load: (url, context, nextLoad) => (console.log(url), nextLoad(url, context)) });
    await import(${JSON.stringify(moduleUrl)});`;
  const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script]);
  return String(output).split('\n');
}

test('load-city.ts imports no importer, feature, papaparse or opening_hours', () => {
  const urls = listLoadedModules(import.meta.resolve('./load-city.ts'));

  assert.ok(urls.some((url) => url.endsWith('/city-file.ts')));
  assert.deepEqual(
    urls.filter((url) => /server\/src\/(city|features)\/|papaparse|opening_hours/.test(url)),
    [],
  );
});

test('loadCity refuses a build of another format version', async () => {
  const buildDirectory = createTemporaryDirectory();
  writeFileSync(join(buildDirectory, MANIFEST_FILE_NAME), '{ "formatVersion": 1 }');

  await assert.rejects(loadCity(buildDirectory), /format version 1, expected \d+; run "npm run/);
});

test('loadCity names a damaged city file', async () => {
  const buildDirectory = createTemporaryDirectory();
  await writeManifest(buildDirectory, { city: { name: 'Test City' } });
  writeFileSync(join(buildDirectory, CITY_FILE_NAME), 'garbage');

  await assert.rejects(loadCity(buildDirectory), /city.bin: is not a city file; run "npm run/);
});
