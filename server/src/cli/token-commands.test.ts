import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';

import { createTestDatabase } from '../../test/test-database.ts';
import { createAccessToken, findActiveAccessToken } from '../core/access-tokens.ts';

const database = await createTestDatabase();

function runCli(name: string, ...cliArguments: string[]) {
  const env = { ...process.env, DATABASE_URL: database.pool.options.connectionString };
  const scriptPath = path.join(import.meta.dirname, `${name}.ts`);
  return spawnSync(process.execPath, [scriptPath, ...cliArguments], { env, encoding: 'utf8' });
}

test('create:token prints a working token as its last line', async () => {
  const { stdout } = runCli('create-token', '--role', 'editor', '--name', 'press office');

  const accessToken = await findActiveAccessToken(database, stdout.trim());
  assert.partialDeepStrictEqual(accessToken, { name: 'press office', role: 'editor' });
});

test('create:token lists the roles when given an unknown one', () => {
  const { status, stderr } = runCli('create-token', '--role', 'admin', '--name', 'someone');

  assert.equal(status, 1);
  assert.match(stderr, /editor\|fare-system\|dispatcher/);
});

test('revoke:token ends a token', async () => {
  const token = await createAccessToken(database, { name: 'former', role: 'editor' });

  runCli('revoke-token', '--name', 'former');

  assert.equal(await findActiveAccessToken(database, token), undefined);
});

test('list:tokens shows names and roles', async () => {
  await createAccessToken(database, { name: 'night desk', role: 'dispatcher' });

  assert.match(runCli('list-tokens').stdout, /night desk.*dispatcher/);
});
