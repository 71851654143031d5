import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Reports the platform as Android until the returned function presses its back button. */
export function mockAndroidBack(): () => void {
  const platformName = jest.replaceProperty(Platform, 'OS', 'android');
  const listeners = new Set<BackListener>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () =>
    act(() => {
      [...listeners]
        .reverse()
        .some(listener =>
          listener({ type: 'hardwareBackPress', timeStamp: 0 }),
        );
      platformName.restore();
    });
}
