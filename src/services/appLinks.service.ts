/** The `safarsouq://` URLs that the system hands to the app. */
export interface AppLinks {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` for each URL opened later. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}
