// This file is the entry point of `npm run dev`.
import { OperatorError, runCommand } from '@ochava/server/core/operator-error.ts';
import getPort from 'get-port';
import { z } from 'zod';

import { createDatabase } from '../../server/test/database-server.ts';
import { seedCity } from '../seed/seed-city.ts';
import { TEST_CARDS } from '../seed/test-cards.ts';
import { TEST_TOKENS } from '../seed/test-tokens.ts';
import { getDevelopmentCity } from './development-city.ts';
import { resolveRepositoryPath } from './paths.ts';
import { prepareCity } from './prepare-city.ts';
import { writePreviewFiles } from './preview-files.ts';
import { runExpo } from './run-script.ts';
import { createShutdownSignal } from './shutdown-signal.ts';
import { startBackend } from './start-backend.ts';

const portSchema = z.coerce.number().int().min(1).max(65_535);

async function readFreePort(variableName: string, defaultPort: number): Promise<string> {
  const value = process.env[variableName] || defaultPort;
  const { data: port } = portSchema.safeParse(value);
  if (!port) throw new OperatorError(`${variableName}: "${value}" is not a port number`);
  if ((await getPort({ port })) !== port) {
    throw new OperatorError(`Port ${port} is in use; stop its process or set ${variableName}`);
  }
  return String(port);
}

function printInstructions(previewUrl: string, apiBaseUrl: string): void {
  console.log(`
  Preview    ${previewUrl}
  API        ${apiBaseUrl} (reference at /docs)
  Staff      ${apiBaseUrl}/staff (tokens ${TEST_TOKENS.editor} and ${TEST_TOKENS.dispatcher})
  Test card  ${TEST_CARDS.healthy.number}
  Phone      API_BASE_URL=${apiBaseUrl} npm run ios (or android)

  dev/README.md has the phone setup and the other test logins. Ctrl-C stops everything.
`);
}

await runCommand(async () => {
  const apiPort = await readFreePort('PORT', 3000);
  const previewPort = await readFreePort('PREVIEW_PORT', 8081);
  const previewUrl = `http://localhost:${previewPort}`;
  const city = getDevelopmentCity(process.env.CITY_DIRECTORY);
  const databaseUrl = await createDatabase(city.databaseName);
  await prepareCity(city);

  const shutdownSignal = createShutdownSignal();
  await using backend = await startBackend(city, {
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: apiPort,
    CORS_ORIGINS: `${previewUrl},http://127.0.0.1:${previewPort}`,
  });
  await seedCity(backend.apiBaseUrl);
  await writePreviewFiles({
    publicDirectory: resolveRepositoryPath('dev/public'),
    cityBuildDirectory: city.buildDirectory,
    apiBaseUrl: backend.apiBaseUrl,
  });

  printInstructions(previewUrl, backend.apiBaseUrl);
  await runExpo(['start', '--localhost', '--port', previewPort], shutdownSignal);
});
