/** Returns a signal that aborts on SIGINT, SIGTERM or SIGHUP, replacing their default exit. */
export function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  return controller.signal;
}
