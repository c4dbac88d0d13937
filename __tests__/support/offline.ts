import { act, fireEvent, screen } from '@testing-library/react-native';

export function createFakeNetwork(isInitiallyConnected = true) {
  let notify;
  return {
    subscribe(listener) {
      notify = listener;
      listener(isInitiallyConnected);
      return () => {};
    },
    setConnected: isConnected => act(async () => notify(isConnected)),
  };
}

/** A route of the fake API that has no connection. */
export function failConnection() {
  throw new TypeError('Network request failed');
}

/** A route of the fake API that never answers. */
export function stallResponse() {
  return new Promise(() => {});
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets the throttled write to storage finish, and unmounts the app. */
export async function quitApp() {
  await advanceTime(500);
  screen.unmount();
}

export async function sendText(fieldLabel, text) {
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}
