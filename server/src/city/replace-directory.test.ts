import assert from 'node:assert/strict';
import { readdirSync, readFileSync, renameSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory } from '../../test/temporary-directory.ts';
import { MANIFEST_FILE_NAME } from '../core/city-build/build-manifest.ts';
import { replaceBuildDirectory } from './replace-directory.ts';

function writeBuild(outputDirectory: string, content: string) {
  return replaceBuildDirectory(outputDirectory, async (stagingDirectory) =>
    writeFileSync(join(stagingDirectory, MANIFEST_FILE_NAME), content),
  );
}

function readBuild(outputDirectory: string) {
  return readFileSync(join(outputDirectory, MANIFEST_FILE_NAME), 'utf8');
}

async function createPreviousBuild() {
  const outputDirectory = join(createTemporaryDirectory(), 'build');
  await writeBuild(outputDirectory, 'previous');
  return outputDirectory;
}

/** Until `resumeBuild` is called, this run has left the same files as one that was killed. */
async function startSuspendedBuild(outputDirectory: string) {
  const start = Promise.withResolvers<string>();
  const resumption = Promise.withResolvers<undefined>();
  const completion = replaceBuildDirectory(outputDirectory, (stagingDirectory) => {
    writeFileSync(join(stagingDirectory, MANIFEST_FILE_NAME), 'suspended');
    start.resolve(stagingDirectory);
    return resumption.promise;
  });
  function resumeBuild() {
    resumption.resolve(undefined);
    return completion;
  }
  return { stagingDirectory: await start.promise, resumeBuild };
}

test('removes the staging directory of a killed run', async () => {
  const outputDirectory = await createPreviousBuild();
  await startSuspendedBuild(outputDirectory);

  await writeBuild(outputDirectory, 'next');

  assert.deepEqual(readdirSync(dirname(outputDirectory)), ['build']);
});

test('restores the previous build after a kill between the two renames', async () => {
  const outputDirectory = await createPreviousBuild();
  const { stagingDirectory } = await startSuspendedBuild(outputDirectory);
  renameSync(outputDirectory, join(stagingDirectory, '../previous'));

  await assert.rejects(replaceBuildDirectory(outputDirectory, () => Promise.reject(new Error())));

  assert.equal(readBuild(outputDirectory), 'previous');
});

test('the earlier of two concurrent runs fails and replaces nothing', async () => {
  const outputDirectory = await createPreviousBuild();
  const { resumeBuild } = await startSuspendedBuild(outputDirectory);
  await writeBuild(outputDirectory, 'next');

  await assert.rejects(resumeBuild(), /A later build/);

  assert.equal(readBuild(outputDirectory), 'next');
});

test('replaces the target of a symbolic link', async () => {
  const outputDirectory = await createPreviousBuild();
  const linkPath = join(createTemporaryDirectory(), 'current');
  symlinkSync(outputDirectory, linkPath);

  await writeBuild(linkPath, 'next');

  assert.equal(readBuild(outputDirectory), 'next');
});
