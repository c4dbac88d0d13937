import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the button and flushes the resulting updates. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not returned: it can stay pending until a dialog is answered.
  await act(async () => {
    fireEvent.press(button);
  });
}

export function findRequest(requests, route) {
  return requests.find(request => request.route === route);
}
