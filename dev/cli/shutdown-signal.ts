/** Aborts on Ctrl-C, SIGTERM or a closed terminal, none of which then ends the process by itself. */
export function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  return controller.signal;
}
