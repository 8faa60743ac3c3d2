// Fails if the phone bundles in dist/ contain development or test code.
// Run `npm run build:app -- --source-maps` first.
import { globSync, readFileSync } from 'node:fs';

import { OperatorError, runCommand } from '@ochava/server/core/operator-error.ts';
import { z } from 'zod';

/** Metro writes each source's path from the repository root, with a leading slash. */
const ENTRY_SOURCE = '/index.tsx';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|benchmark|server)\/|\.test\.tsx?$|\/node_modules\/(react-native-web|maplibre-gl)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundleSources(platform: string): void {
  const [sourceMapPath] = globSync(`dist/_expo/static/js/${platform}/*.hbc.map`);
  if (!sourceMapPath)
    throw new OperatorError(`dist/ has no source map of a Hermes bundle for ${platform}`);

  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  if (!sources.includes(ENTRY_SOURCE))
    throw new OperatorError(`${sourceMapPath} does not list ${ENTRY_SOURCE}`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new OperatorError(`The ${platform} bundle contains:\n${forbiddenSources.join('\n')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none of them development or test code`);
}

await runCommand(async () => ['ios', 'android'].forEach(checkBundleSources));
