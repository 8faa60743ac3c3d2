import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

interface CachedBuild {
  /** The files and directories whose content determines the output. */
  readonly inputPaths: readonly string[];
  readonly outputDirectory: string;
  readonly writeOutput: () => Promise<void>;
}

/** Calls `writeOutput` unless it last completed with inputs of the same content. */
export async function rebuildIfChanged({
  inputPaths,
  outputDirectory,
  writeOutput,
}: CachedBuild): Promise<void> {
  const checksumPath = path.join(outputDirectory, 'inputs.sha256');
  const checksum = await calculateChecksum(inputPaths);
  if (existsSync(checksumPath) && (await readFile(checksumPath, 'utf8')) === checksum) return;

  await rm(checksumPath, { force: true });
  await writeOutput();
  await writeFile(checksumPath, checksum);
}

async function calculateChecksum(inputPaths: readonly string[]): Promise<string> {
  const checksum = createHash('sha256');
  for (const inputPath of inputPaths) {
    for await (const filePath of listFiles(inputPath)) {
      checksum.update(filePath).update(await readFile(filePath));
    }
  }
  return checksum.digest('hex');
}

async function* listFiles(inputPath: string): AsyncGenerator<string> {
  if ((await stat(inputPath)).isFile()) {
    yield inputPath;
    return;
  }
  for (const name of (await readdir(inputPath)).sort()) {
    yield* listFiles(path.join(inputPath, name));
  }
}
