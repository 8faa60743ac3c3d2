import { existsSync, readdirSync, renameSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, realpath, rm } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';

import { OperatorError } from '../core/operator-error.ts';
import { MANIFEST_FILE_NAME } from './build-manifest.ts';

function assertReplaceable(directory: string): void {
  if (!existsSync(directory) || existsSync(join(directory, MANIFEST_FILE_NAME))) return;
  if (statSync(directory).isDirectory() && readdirSync(directory).length === 0) return;
  throw new OperatorError(
    `output_directory ${directory} is neither empty nor a city build, so it is not replaced`,
  );
}

/**
 * Lets `writeBuild` fill a staging directory, then swaps that in for `outputDirectory`. If
 * `writeBuild` throws, `outputDirectory` keeps its content.
 */
export async function replaceBuildDirectory(
  outputDirectory: string,
  writeBuild: (stagingDirectory: string) => Promise<void>,
): Promise<void> {
  const target = existsSync(outputDirectory)
    ? await realpath(outputDirectory)
    : resolve(outputDirectory);
  assertReplaceable(target);

  // Beside the target, because a rename cannot cross file systems.
  await mkdir(dirname(target), { recursive: true });
  const workDirectory = await mkdtemp(join(dirname(target), `.${basename(target)}-`));
  const stagingDirectory = join(workDirectory, 'next');
  const backupDirectory = join(workDirectory, 'previous');
  try {
    await mkdir(stagingDirectory);
    await writeBuild(stagingDirectory);
    if (existsSync(target)) renameSync(target, backupDirectory);
    renameSync(stagingDirectory, target);
  } finally {
    if (!existsSync(target) && existsSync(backupDirectory)) renameSync(backupDirectory, target);
    await rm(workDirectory, { recursive: true });
  }
}
