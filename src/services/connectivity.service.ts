export type ConnectivityListener = (isOnline: boolean) => void;

export interface Connectivity {
  /**
   * Calls `listener` with the current state and after each change.
   * Returns the unsubscribe function.
   */
  subscribe(listener: ConnectivityListener): () => void;
}
