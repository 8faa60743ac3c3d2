import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test, type TestContext } from 'node:test';

import { rebuildIfChanged } from './build-cache.ts';

async function createCompletedBuild(context: TestContext) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'ochava-build-cache-'));
  context.after(() => rm(outputDirectory, { recursive: true }));
  const inputDirectory = path.join(outputDirectory, 'input');
  await mkdir(inputDirectory);
  const writeInput = (text: string) => writeFile(path.join(inputDirectory, 'city.json'), text);
  const build = {
    inputPaths: [inputDirectory],
    outputDirectory,
    writeOutput: context.mock.fn(() => Promise.resolve()),
  };

  await writeInput('first');
  await rebuildIfChanged(build);
  build.writeOutput.mock.resetCalls();
  return { build, writeInput };
}

test('skips a build whose inputs have the same content', async (context) => {
  const { build, writeInput } = await createCompletedBuild(context);

  await writeInput('first');
  await rebuildIfChanged(build);

  assert.equal(build.writeOutput.mock.callCount(), 0);
});

test('repeats a build after an input changed', async (context) => {
  const { build, writeInput } = await createCompletedBuild(context);

  await writeInput('second');
  await rebuildIfChanged(build);

  assert.equal(build.writeOutput.mock.callCount(), 1);
});

test('repeats a failed build, also after its input is restored', async (context) => {
  const { build, writeInput } = await createCompletedBuild(context);
  await writeInput('invalid');
  await assert.rejects(
    rebuildIfChanged({ ...build, writeOutput: () => Promise.reject(new Error('invalid input')) }),
  );

  await writeInput('first');
  await rebuildIfChanged(build);

  assert.equal(build.writeOutput.mock.callCount(), 1);
});
