import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { OperatorError, runCommand } from '@ochava/server/core/operator-error.ts';

const USAGE =
  'Usage: npm run test:feeds -- <data_directory> [--only <test_name>] [--builds <directory>]';

await runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { only: { type: 'string', default: '*' }, builds: { type: 'string' } },
  });
  const [dataDirectory] = positionals;
  if (!dataDirectory) throw new OperatorError(USAGE);
  if (!existsSync(dataDirectory)) {
    throw new OperatorError(`data_directory ${dataDirectory} does not exist`);
  }

  await using temporaryDirectory = await mkdtempDisposable(join(tmpdir(), 'ochava-feeds-'));
  const testFiles = join(import.meta.dirname, `${values.only}.test.ts`);
  // Files run sequentially, so that the first test that needs a city builds it for all the others.
  const { status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', '--test', '--test-concurrency=1', testFiles],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        FEEDS_DATA_DIRECTORY: resolve(dataDirectory),
        FEEDS_BUILDS_DIRECTORY: resolve(values.builds ?? temporaryDirectory.path),
      },
    },
  );
  process.exitCode = status ?? 1;
});
