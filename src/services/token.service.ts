import type { Session } from '../types/api.generated';
import type { SecureStore } from './storage.service';

const TOKENS_KEY = 'session';

export type Tokens = Pick<Session, 'accessToken' | 'refreshToken'>;

export interface TokenStore {
  getTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

/**
 * Reads the keystore once, then serves the tokens from memory. No method rejects: after a
 * failed read the user signs in again, and after a failed write the change lasts until exit.
 */
export function createTokenStore(secureStore: SecureStore): TokenStore {
  let cachedTokens: Promise<Tokens | null> | undefined;

  async function loadTokens(): Promise<Tokens | null> {
    return JSON.parse((await secureStore.getItem(TOKENS_KEY)) ?? 'null');
  }

  return {
    getTokens() {
      cachedTokens ??= loadTokens().catch(() => null);
      return cachedTokens;
    },
    async saveTokens({ accessToken, refreshToken }) {
      const tokens = { accessToken, refreshToken };
      cachedTokens = Promise.resolve(tokens);
      await secureStore
        .setItem(TOKENS_KEY, JSON.stringify(tokens))
        .catch(() => {});
    },
    async clearTokens() {
      cachedTokens = Promise.resolve(null);
      await secureStore.removeItem(TOKENS_KEY).catch(() => {});
    },
  };
}
