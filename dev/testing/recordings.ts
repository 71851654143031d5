import { waitFor } from '@testing-library/react-native';
import type { TestApp } from './createTestApp';
import type { RecordedCall, Route } from './fakeApiServer';

/** Resolves to the call at `index` among the calls to `route`, once the server has received it. */
export function waitForCall<R extends Route>(
  app: TestApp,
  route: R,
  index = 0,
): Promise<RecordedCall<R>> {
  return waitFor(() => {
    const call = app.api.getCalls(route)[index];
    if (!call) {
      throw new Error(`${route} has no call at index ${index}`);
    }
    return call;
  });
}

/** Resolves to the calls to `route`, once there are exactly `callCount` of them. */
export async function waitForCalls<R extends Route>(
  { api }: TestApp,
  route: R,
  callCount = 1,
): Promise<RecordedCall<R>[]> {
  await waitFor(() => expect(api.getCalls(route)).toHaveLength(callCount));
  return api.getCalls(route);
}

/** Returns a function that gives everything written to storage since this call. */
export function recordStorageWrites({ dependencies }: TestApp): () => string {
  const setItem = jest.spyOn(dependencies.storage, 'setItem');
  return () => setItem.mock.calls.flat().join('\n');
}
