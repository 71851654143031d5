import { authorize } from 'react-native-app-auth';
import type { AppAuthError } from 'react-native-app-auth';
import type { GoogleSignIn } from '../googleSignIn.service';

// Hermes implements it; React Native's types omit it.
declare function atob(base64: string): string;

const REDIRECT_URL = 'com.safarsouq.app:/oauth2redirect';
// AppAuth reports a closed browser only in the message: the first form on Android, the second on iOS.
const CANCELLATION_MESSAGE =
  /User cancelled flow|org\.openid\.appauth\.general\D*-3\b/;

export interface OidcClient {
  issuer: string;
  clientId: string;
  dangerouslyAllowInsecureHttpRequests?: boolean;
}

export function createGoogleSignIn(client: OidcClient): GoogleSignIn {
  return {
    async signIn() {
      try {
        const { idToken } = await authorize({
          ...client,
          redirectUrl: REDIRECT_URL,
          scopes: ['openid', 'email', 'profile'],
          additionalParameters: { prompt: 'select_account' },
          useNonce: true,
          usePKCE: true,
        });
        return { idToken, nonce: readNonce(idToken) };
      } catch (error) {
        const { code, message } = error as AppAuthError;
        if (code === 'access_denied' || CANCELLATION_MESSAGE.test(message)) {
          return null;
        }
        throw error;
      }
    },
  };
}

/**
 * Hermes has no secure random source, so AppAuth generates the nonce. It rejects
 * a token with another nonce, and returns the value only inside the token.
 */
function readNonce(idToken: string): string {
  const [, payload = ''] = idToken.split('.');
  const base64 = payload
    .replaceAll('-', '+')
    .replaceAll('_', '/')
    .padEnd(Math.ceil(payload.length / 4) * 4, '=');
  return JSON.parse(atob(base64)).nonce;
}
