import { waitFor } from '@testing-library/react-native';
import type { TestApp } from './createTestApp';
import type { RecordedCall, Route } from './fakeApiServer';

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
