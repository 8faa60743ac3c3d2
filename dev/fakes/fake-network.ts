import type { NetworkMonitor } from '@/core/device/network-monitor';

export const NETWORK_MODES = ['online', 'slow', 'unreachable', 'refusing'] as const;
export type NetworkMode = (typeof NETWORK_MODES)[number];

export const REFUSAL = {
  status: 503,
  code: 'service_unavailable',
  message: 'network mode is "refusing"',
};

/** The condition of the connection, shared by the network monitor and the API client. */
export class FakeNetwork implements NetworkMonitor {
  mode: NetworkMode = 'online';
  /** How long a response takes in the `slow` mode. The default exceeds the request timeout. */
  slowDelayMs = 15_000;
  hasWifi = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  setMode(mode: NetworkMode): void {
    this.mode = mode;
    this.listeners.forEach((listener) => listener(mode !== 'unreachable'));
  }

  async isOnWifi(): Promise<boolean> {
    return this.hasWifi;
  }

  watchConnection(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.mode !== 'unreachable');
    return () => void this.listeners.delete(listener);
  }
}
