import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { TestApp } from './createTestApp';
import type { RecordedCall, Route } from './fakeApiServer';

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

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
