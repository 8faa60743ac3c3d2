import { existsSync, lstatSync, readdirSync, readlinkSync, renameSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';

import { MANIFEST_FILE_NAME } from '../core/city-build/build-manifest.ts';
import { OperatorError } from '../core/operator-error.ts';

/** The subdirectories of a work directory. */
const STAGING_NAME = 'next';
const BACKUP_NAME = 'previous';

/** Unlike `realpath`, this also follows a link whose target is missing. */
function resolveSymbolicLinks(path: string): string {
  const isLink = lstatSync(path, { throwIfNoEntry: false })?.isSymbolicLink();
  return isLink ? resolveSymbolicLinks(resolve(dirname(path), readlinkSync(path))) : path;
}

function assertReplaceable(directory: string): void {
  if (!existsSync(directory) || existsSync(join(directory, MANIFEST_FILE_NAME))) return;
  if (statSync(directory).isDirectory() && readdirSync(directory).length === 0) return;
  throw new OperatorError(
    `output_directory ${directory} is neither empty nor a city build, so it is not replaced`,
  );
}

/** First restores the previous build if the swap stopped between its two renames. */
async function removeWorkDirectory(workDirectory: string, target: string): Promise<void> {
  const backupDirectory = join(workDirectory, BACKUP_NAME);
  const isSwapIncomplete =
    existsSync(backupDirectory) && existsSync(join(workDirectory, STAGING_NAME));
  if (isSwapIncomplete && !existsSync(target)) renameSync(backupDirectory, target);
  await rm(workDirectory, { recursive: true, force: true });
}

/** Removes earlier work directories and creates one beside `target`, on the same file system. */
async function createWorkDirectory(target: string): Promise<string> {
  const parentDirectory = dirname(target);
  const namePrefix = `.${basename(target)}.ochava-work-`;
  await mkdir(parentDirectory, { recursive: true });
  for (const name of readdirSync(parentDirectory)) {
    if (name.startsWith(namePrefix)) await removeWorkDirectory(join(parentDirectory, name), target);
  }
  return mkdtemp(join(parentDirectory, namePrefix));
}

/**
 * Lets `writeBuild` fill a staging directory, then swaps that in for `outputDirectory`. If
 * `writeBuild` throws, `outputDirectory` keeps its content. Recovers from a run that was killed.
 */
export async function replaceBuildDirectory(
  outputDirectory: string,
  writeBuild: (stagingDirectory: string) => Promise<void>,
): Promise<void> {
  const target = resolveSymbolicLinks(resolve(outputDirectory));
  assertReplaceable(target);

  const workDirectory = await createWorkDirectory(target);
  const stagingDirectory = join(workDirectory, STAGING_NAME);
  try {
    await mkdir(stagingDirectory);
    await writeBuild(stagingDirectory);
    if (!existsSync(join(stagingDirectory, MANIFEST_FILE_NAME))) {
      throw new OperatorError(`A later build of ${outputDirectory} has removed this build's files`);
    }
    if (existsSync(target)) renameSync(target, join(workDirectory, BACKUP_NAME));
    renameSync(stagingDirectory, target);
  } finally {
    await removeWorkDirectory(workDirectory, target);
  }
}
