export interface NetworkMonitor {
  /** Reports the current state and then every change. Returns the function that unsubscribes. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
  /** Also true on Ethernet. It never rejects. */
  isOnWifi(): Promise<boolean>;
}
