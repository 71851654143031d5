import axios from 'axios';
import type { GoogleSignIn } from '../../../src/services/googleSignIn.service';
import { LOCAL_ISSUER_CLIENT_ID, LOCAL_ISSUER_PATH } from '../../localIssuer';

const POPUP_POLL_INTERVAL_MS = 250;

const clientParameters = {
  client_id: LOCAL_ISSUER_CLIENT_ID,
  redirect_uri: `${window.location.origin}/oidc-callback.html`,
};

/** The authorization code flow with PKCE against the local issuer, in a popup. */
export const googleSignIn: GoogleSignIn = {
  async signIn() {
    const nonce = crypto.randomUUID();
    const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
    const query = new URLSearchParams({
      ...clientParameters,
      response_type: 'code',
      scope: 'openid email profile',
      state: crypto.randomUUID(),
      nonce,
      code_challenge: await createCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });
    const code = await requestCode(`${LOCAL_ISSUER_PATH}/authorize?${query}`);
    if (!code) {
      return null;
    }

    const response = await axios.post<{ id_token: string }>(
      `${LOCAL_ISSUER_PATH}/token`,
      new URLSearchParams({
        ...clientParameters,
        grant_type: 'authorization_code',
        code,
        code_verifier: codeVerifier,
      }),
    );
    return { idToken: response.data.id_token, nonce };
  },
};

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(codeVerifier),
  );
  return btoa(String.fromCharCode(...new Uint8Array(digest)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Resolves to the authorization code, or to `null` on cancellation. */
function requestCode(authorizationUrl: string): Promise<string | null> {
  const popup = window.open(authorizationUrl, '_blank', 'width=420,height=640');
  if (!popup) {
    throw new Error('the browser blocked the sign-in popup');
  }
  return new Promise(resolve => {
    const closePopup = (code: string | null) => {
      clearInterval(pollTimer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(code);
    };
    const handleMessage = (event: MessageEvent<string>) => {
      if (event.source === popup) {
        closePopup(new URLSearchParams(event.data).get('code'));
      }
    };
    const pollTimer = setInterval(() => {
      if (popup.closed) {
        closePopup(null);
      }
    }, POPUP_POLL_INTERVAL_MS);
    window.addEventListener('message', handleMessage);
  });
}
