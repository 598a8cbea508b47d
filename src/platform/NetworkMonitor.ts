export interface NetworkStatus {
  isOnline: boolean;
  isCellular: boolean;
}

export interface NetworkMonitor {
  /** Online until the system reports otherwise. */
  getStatus(): NetworkStatus;
  subscribe(listener: () => void): () => void;
}
