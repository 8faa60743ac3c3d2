import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { OperatorError } from '@ochava/server/core/operator-error.ts';

import { resolveRepositoryPath } from './paths.ts';

/** Runs the Expo CLI on the preview's project. Resolves normally if `signal` stops the process. */
export function runExpo(commandArguments: readonly string[], signal: AbortSignal): Promise<void> {
  return runScript('node_modules/expo/bin/cli', commandArguments, signal);
}

/** Runs a Node.js script of the repository in dev/, with its output on this terminal. */
export async function runScript(
  scriptPath: string,
  commandArguments: readonly string[],
  signal?: AbortSignal,
): Promise<void> {
  if (signal?.aborted) return;
  const child = spawn(process.execPath, [resolveRepositoryPath(scriptPath), ...commandArguments], {
    cwd: resolveRepositoryPath('dev'),
    stdio: ['ignore', 'inherit', 'inherit'],
    // The preview needs neither Expo's servers nor the desktop debugger that it would download.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env },
  });
  signal?.addEventListener('abort', () => child.kill());

  await once(child, 'exit');
  if (child.exitCode !== 0 && !signal?.aborted) {
    throw new OperatorError(`${scriptPath} exited with ${child.exitCode ?? child.signalCode}`);
  }
}
