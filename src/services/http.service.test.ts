import { ProblemError } from '../../dev/testing/fakeApiServer';
import { buildTraveller } from '../../dev/testing/fixtures/users';
import { createInMemoryDependencies } from '../../dev/testing/inMemoryDependencies';
import { startFakeServers } from '../../dev/testing/startFakeServers';
import { createHttpClient } from './http.service';
import { createTokenStore } from './token.service';

const user = buildTraveller();
const expiredTokens = { accessToken: 'access-1', refreshToken: 'refresh-1' };
const rotatedTokens = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const unauthenticated = { status: 401, code: 'unauthenticated' } as const;

/** The server accepts only the access token that a refresh returns. */
async function createClientWithExpiredToken(timeoutMs?: number) {
  const { api } = await startFakeServers();
  api.setResponse('POST /auth/refresh', { ...rotatedTokens, user });
  api.setResponse('GET /me', ({ headers }) => {
    if (headers.authorization !== 'Bearer access-2') {
      throw new ProblemError(unauthenticated);
    }
    return user;
  });
  const tokenStore = createTokenStore(createInMemoryDependencies().secureStore);
  await tokenStore.saveTokens(expiredTokens);
  const onSessionExpired = jest.fn();
  const client = createHttpClient({
    baseUrl: api.url,
    tokenStore,
    timeoutMs,
    onSessionExpired,
    onServerTime: jest.fn(),
  });
  return {
    api,
    tokenStore,
    onSessionExpired,
    fetchUser: () => client.sendRequest({ url: '/me' }),
  };
}

describe('createHttpClient', () => {
  it('shares one refresh between five calls that get 401 at once', async () => {
    const { api, fetchUser } = await createClientWithExpiredToken();

    const actual = await Promise.all(Array.from({ length: 5 }, fetchUser));

    expect(actual).toEqual(Array(5).fill(user));
    expect(api.getCalls('POST /auth/refresh')).toHaveLength(1);
  });

  it('stores the rotated tokens', async () => {
    const { tokenStore, fetchUser } = await createClientWithExpiredToken();

    await fetchUser();

    expect(await tokenStore.getTokens()).toEqual(rotatedTokens);
  });

  it('ends the session when the refresh token is refused', async () => {
    const { api, onSessionExpired, fetchUser } =
      await createClientWithExpiredToken();
    api.setProblem('POST /auth/refresh', unauthenticated);

    await expect(fetchUser()).rejects.toMatchObject({
      code: 'unauthenticated',
    });

    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  });

  it('keeps the tokens when the refresh meets a network error', async () => {
    const { api, tokenStore, fetchUser } = await createClientWithExpiredToken();
    api.dropResponses('POST /auth/refresh');

    await expect(fetchUser()).rejects.toMatchObject({ code: 'network' });

    expect(await tokenStore.getTokens()).toEqual(expiredTokens);
  });

  it('discards a refresh that completes after sign-out', async () => {
    const { api, tokenStore, fetchUser } = await createClientWithExpiredToken();
    api.setResponse('POST /auth/refresh', async () => {
      await tokenStore.clearTokens();
      return { ...rotatedTokens, user };
    });

    await fetchUser().catch(() => {});

    expect(await tokenStore.getTokens()).toBeNull();
  });

  it('times out when no response arrives', async () => {
    const { api, fetchUser } = await createClientWithExpiredToken(50);
    api.withholdResponses('GET /me');

    await expect(fetchUser()).rejects.toMatchObject({ code: 'timeout' });
  });

  it("returns a problem's field errors", async () => {
    const { api, fetchUser } = await createClientWithExpiredToken();
    const errors = [{ field: 'note', code: 'too_long' as const, limit: 4000 }];
    api.setProblem('GET /me', { status: 400, code: 'invalid_input', errors });

    await expect(fetchUser()).rejects.toMatchObject({ fieldErrors: errors });
  });
});
