export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Key-value storage backed by the platform keystore. */
export type SecureStore = KeyValueStorage;
