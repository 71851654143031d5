import { buildTripRequest } from '../../dev/testing/fixtures/market';
import { buildTraveller } from '../../dev/testing/fixtures/users';
import { createInMemoryDependencies } from '../../dev/testing/inMemoryDependencies';
import { startFakeServers } from '../../dev/testing/startFakeServers';
import { accountApi } from './api/account.api';
import { tripRequestsApi } from './api/tripRequests.api';
import { draftSaved } from './drafts.slice';
import { signedIn, userUpdated } from './session.slice';
import { endSession, signOut } from './session.thunks';
import { loadStore } from './store';

const user = buildTraveller();
const tripRequest = buildTripRequest();
const draft = { key: 'form', values: { adults: 2 } };
const { getTripRequest } = tripRequestsApi.endpoints;
const selectTripRequest = getTripRequest.select(tripRequest.id);

/** A signed-in store with one cached trip request and one draft. */
async function loadUsedStore() {
  const { api } = await startFakeServers();
  api.setResponse('GET /requests/{id}', tripRequest);
  const dependencies = createInMemoryDependencies({
    config: { apiUrl: api.url, appVersion: '1.0.0' },
  });
  const { store, services } = await loadStore(dependencies);
  await services.tokenStore.saveTokens({
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
  });
  store.dispatch(signedIn(user));
  store.dispatch(draftSaved(draft));
  await store.dispatch(getTripRequest.initiate(tripRequest.id));

  async function getStateAfterRestart() {
    await services.flushStorage();
    return (await loadStore(dependencies)).store.getState();
  }
  return { api, dependencies, store, services, getStateAfterRestart };
}

describe('a restart', () => {
  it('restores the user without a network', async () => {
    const { api, getStateAfterRestart } = await loadUsedStore();
    api.dropResponses('GET /me');

    const state = await getStateAfterRestart();

    expect(state.session.user).toEqual(user);
  });

  it('restores a query that was refetching', async () => {
    const { api, store, getStateAfterRestart } = await loadUsedStore();
    api.withholdResponses('GET /requests/{id}');
    void store.dispatch(
      getTripRequest.initiate(tripRequest.id, { forceRefetch: true }),
    );

    const state = await getStateAfterRestart();

    expect(selectTripRequest(state)).toMatchObject({
      status: 'fulfilled',
      data: tripRequest,
    });
  });

  it('signs out a user whose tokens are gone', async () => {
    const { services, getStateAfterRestart } = await loadUsedStore();
    await services.tokenStore.clearTokens();

    const state = await getStateAfterRestart();

    expect(state.session.user).toBeNull();
  });

  it('starts signed out when the keystore cannot be read', async () => {
    const { dependencies, getStateAfterRestart } = await loadUsedStore();
    jest
      .spyOn(dependencies.secureStore, 'getItem')
      .mockRejectedValue(new Error('decryption failed'));

    const state = await getStateAfterRestart();

    expect(state.session.user).toBeNull();
  });

  it('completes when the downloaded files cannot be removed', async () => {
    const { dependencies, services, getStateAfterRestart } =
      await loadUsedStore();
    await services.tokenStore.clearTokens();
    jest
      .spyOn(dependencies.fileCache, 'clear')
      .mockRejectedValue(new Error('unlink failed'));

    const state = await getStateAfterRestart();

    expect(state.session.user).toBeNull();
  });

  it('fetches the user when the storage cannot be read', async () => {
    const { api, dependencies, getStateAfterRestart } = await loadUsedStore();
    api.setResponse('GET /me', user);
    jest
      .spyOn(dependencies.storage, 'getItem')
      .mockRejectedValue(new Error('database is corrupt'));

    const state = await getStateAfterRestart();

    expect(state.session.user).toEqual(user);
  });
});

describe('getCurrentUser', () => {
  it('keeps a change that was stored while it was in flight', async () => {
    const { api, store } = await loadUsedStore();
    const expected = { ...user, name: 'Layla Mansour' };
    api.setResponse('GET /me', () => {
      store.dispatch(userUpdated(expected));
      return user;
    });

    await store.dispatch(accountApi.endpoints.getCurrentUser.initiate());

    expect(store.getState().session.user).toEqual(expected);
  });
});

describe('signOut', () => {
  it('ends the session when the keystore cannot be written', async () => {
    const { store, dependencies } = await loadUsedStore();
    jest
      .spyOn(dependencies.secureStore, 'removeItem')
      .mockRejectedValue(new Error('keystore is unavailable'));

    await store.dispatch(signOut());

    expect(store.getState().session.user).toBeNull();
  });

  it('clears the stored cache', async () => {
    const { store, getStateAfterRestart } = await loadUsedStore();

    await store.dispatch(signOut());

    expect((await getStateAfterRestart()).api.queries).toEqual({});
  });

  it('removes downloaded files', async () => {
    const { store, dependencies } = await loadUsedStore();
    const file = {
      id: 'file-1',
      fileName: 'ticket.pdf',
      mime: 'application/pdf',
    };
    await dependencies.fileCache.download(file, { url: '', accessToken: '' });

    await store.dispatch(signOut());

    expect(await dependencies.fileCache.find(file)).toBeNull();
  });

  it('revokes the refresh token', async () => {
    const { api, store } = await loadUsedStore();
    api.setResponse('POST /auth/logout', undefined);

    await store.dispatch(signOut());

    expect(api.getCalls('POST /auth/logout')[0]?.body).toEqual({
      refreshToken: 'refresh-1',
    });
  });
});

describe('after an expired session', () => {
  it.each([
    ['the same user keeps the drafts', user.id, [draft]],
    ['another user gets no drafts', 'traveller-2', []],
  ])('%s', async (_description, id, expected) => {
    const { store } = await loadUsedStore();
    await store.dispatch(endSession());

    store.dispatch(signedIn(buildTraveller({ id })));

    expect(store.getState().drafts.items).toEqual(expected);
  });
});
