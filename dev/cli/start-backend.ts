import { createApplication } from '@ochava/server/application.ts';
import { loadCity } from '@ochava/server/core/city-build/load-city.ts';
import { readConfiguration } from '@ochava/server/core/configuration.ts';

import { createAdminClient } from '../seed/admin-client.ts';
import { readStations } from '../simulator/bike-stations.ts';
import { startFeedSimulator } from '../simulator/feed-server.ts';
import { startTaxiDispatcher } from '../simulator/taxi-dispatcher.ts';
import type { DevelopmentCity } from './development-city.ts';
import { runScript } from './run-script.ts';
import { storeTestTokens } from './store-test-tokens.ts';

interface Backend extends AsyncDisposable {
  readonly apiBaseUrl: string;
}

const CARD_HASH_SECRET = 'development-only-card-hash-secret';

/**
 * Starts the API of a built city, with the staff console, simulated feeds and a simulated taxi
 * dispatcher.
 *
 * @param environment - The API's environment variables, which must include `DATABASE_URL`.
 */
export async function startBackend(
  city: DevelopmentCity,
  environment: NodeJS.Dict<string>,
): Promise<Backend> {
  await using resources = new AsyncDisposableStack();

  const { timetable } = await loadCity(city.buildDirectory);
  const stations = await readStations(city.cityDirectory);
  const simulator = resources.use(await startFeedSimulator({ timetable, stations }));

  const configuration = readConfiguration({
    LOG_LEVEL: 'warn',
    ...environment,
    ...simulator.feedEnvironment,
    CITY_BUILD_DIRECTORY: city.buildDirectory,
    CARD_HASH_SECRET,
  });
  await runScript('scripts/build-staff-console.ts', []);
  await storeTestTokens(configuration.databaseUrl);
  const api = resources.use(await createApplication(configuration));
  const apiBaseUrl = await api.listen({ host: configuration.host, port: configuration.port });

  const taxiDispatcher = startTaxiDispatcher(createAdminClient(apiBaseUrl, 'dispatcher'));
  resources.defer(() => taxiDispatcher.stop());

  const startedResources = resources.move();
  return { apiBaseUrl, [Symbol.asyncDispose]: () => startedResources.disposeAsync() };
}
