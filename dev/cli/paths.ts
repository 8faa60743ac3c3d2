import path from 'node:path';

/** Returns the absolute path of a file or directory of the repository. */
export function resolveRepositoryPath(relativePath: string): string {
  return path.resolve(import.meta.dirname, '../..', relativePath);
}
