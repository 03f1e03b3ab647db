import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Records back button listeners. Returns a function that calls them as Android does, newest first. */
export function mockBackButton(): () => Promise<void> {
  const listeners = new Set<BackListener>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return () =>
    act(async () => {
      [...listeners].reverse().some((listener) => listener(event));
    });
}
