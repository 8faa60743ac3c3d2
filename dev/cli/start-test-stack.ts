// Playwright's web server: the demo city on free ports, with a temporary database and a static
// export of the preview.
import { once } from 'node:events';

import fastifyStatic from '@fastify/static';
import { runCommand } from '@ochava/server/core/operator-error.ts';
import Fastify from 'fastify';

import { createDatabase, dropDatabase } from '../../server/test/database-server.ts';
import { seedCity } from '../seed/seed-city.ts';
import { getDevelopmentCity } from './development-city.ts';
import { resolveRepositoryPath } from './paths.ts';
import { prepareCity } from './prepare-city.ts';
import { writePreviewFiles } from './preview-files.ts';
import { runExpo } from './run-script.ts';
import { createShutdownSignal } from './shutdown-signal.ts';
import { startBackend } from './start-backend.ts';

const EXPORT_DIRECTORY = resolveRepositoryPath('dev/dist');

await runCommand(async () => {
  const city = getDevelopmentCity();
  await prepareCity(city);

  const shutdownSignal = createShutdownSignal();
  await using resources = new AsyncDisposableStack();
  const databaseName = `ochava_browser_test_${process.pid}`;
  const databaseUrl = await createDatabase(databaseName);
  resources.defer(() => dropDatabase(databaseName));

  await runExpo(
    ['export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY],
    shutdownSignal,
  );
  const previewServer = resources.use(Fastify());
  await previewServer.register(fastifyStatic, { root: EXPORT_DIRECTORY });
  previewServer.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  const previewUrl = await previewServer.listen({ host: '127.0.0.1', port: 0 });

  const { apiBaseUrl } = resources.use(
    await startBackend(city, {
      DATABASE_URL: databaseUrl,
      PORT: '0',
      CORS_ORIGINS: previewUrl,
      PLANNER_WORKER_COUNT: '1',
    }),
  );
  await seedCity(apiBaseUrl);
  await writePreviewFiles({
    publicDirectory: EXPORT_DIRECTORY,
    cityBuildDirectory: city.buildDirectory,
    apiBaseUrl,
  });

  // playwright.config.ts parses this line.
  console.log(`Serving ${previewUrl} from database ${databaseName}`);
  if (!shutdownSignal.aborted) await once(shutdownSignal, 'abort');
});
