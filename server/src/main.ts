import { once } from 'node:events';

import { createApplication } from './application.ts';
import { readConfiguration } from './core/configuration.ts';
import { drainServer } from './core/drain-server.ts';
import { OperatorError, runCommand } from './core/operator-error.ts';

await runCommand(async () => {
  const configuration = readConfiguration(process.env);
  const { host, port } = configuration;
  const server = await createApplication(configuration);
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

  try {
    await server.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
      throw error.syscall ? new OperatorError(`${error.message}; set another HOST or PORT`) : error;
    });
    await stopSignal;
    server.log.info('draining requests');
  } finally {
    await drainServer(server);
  }
});
