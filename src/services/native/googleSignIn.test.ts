import { authorize, type AuthorizeResult } from 'react-native-app-auth';
import { createGoogleSignIn } from './googleSignIn';

jest.mock('react-native-app-auth');
const authorizeMock = jest.mocked(authorize);

const CLAIMS = JSON.stringify({ nonce: 'n-0S6_WzA2Mj', name: 'ليلى حداد؟' });
const ID_TOKEN = `header.${Buffer.from(CLAIMS).toString(
  'base64url',
)}.signature`;

const { signIn } = createGoogleSignIn({
  issuer: 'https://issuer.example.com',
  clientId: 'client',
});

beforeEach(() => {
  authorizeMock.mockResolvedValue({ idToken: ID_TOKEN } as AuthorizeResult);
});

describe('googleSignIn', () => {
  it('returns the ID token with its nonce', async () => {
    await expect(signIn()).resolves.toEqual({
      idToken: ID_TOKEN,
      nonce: 'n-0S6_WzA2Mj',
    });
  });

  it('requests PKCE and a nonce', async () => {
    await signIn();

    expect(authorizeMock).toHaveBeenCalledWith(
      expect.objectContaining({ usePKCE: true, useNonce: true }),
    );
  });

  it.each([
    [
      'closes the browser on Android',
      'authentication_error',
      'User cancelled flow',
    ],
    [
      'closes the browser on iOS',
      'authentication_failed',
      '(org.openid.appauth.general error -3.)',
    ],
    ['denies consent', 'access_denied', ''],
  ])('returns null when the user %s', async (_action, code, message) => {
    authorizeMock.mockRejectedValue({ code, message });

    await expect(signIn()).resolves.toBeNull();
  });

  it('rejects when the issuer is unreachable', async () => {
    const failure = {
      code: 'service_configuration_fetch_error',
      message: 'Network error',
    };
    authorizeMock.mockRejectedValue(failure);

    await expect(signIn()).rejects.toBe(failure);
  });
});
