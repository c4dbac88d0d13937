import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the button and flushes the updates that its handler awaits. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export function findRequest(requests, route) {
  return requests.find(request => request.route === route);
}
