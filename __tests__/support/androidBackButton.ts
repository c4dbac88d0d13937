import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Runs the tests of the calling file or describe block on Android. Returns the back button's press. */
export function installAndroidBackButton() {
  let handlers = [];
  let replacements = {};

  function addHandler(_eventName, handler) {
    handlers = [handler, ...handlers];
    return {
      remove() {
        handlers = handlers.filter(otherHandler => otherHandler !== handler);
      },
    };
  }

  beforeAll(() => {
    replacements = {
      platform: jest.replaceProperty(Platform, 'OS', 'android'),
      addEventListener: jest
        .spyOn(BackHandler, 'addEventListener')
        .mockImplementation(addHandler),
    };
  });
  afterAll(() => {
    replacements.platform.restore();
    replacements.addEventListener.mockRestore();
  });

  // As on Android, the newest handler is called first, and one that returns true ends the press.
  return () =>
    act(async () => {
      handlers.some(handler => handler());
    });
}
