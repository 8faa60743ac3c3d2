import { readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../../../test/fixtures/release-1.0.0');

export function readReleaseFixture(fileName: string): string {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}
