export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(() => resolve(), durationMs));
}
