import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // The block discards the handler's promise, which can be waiting for a dialog.
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for a request to route, such as 'POST /codes', and returns the latest one. */
export async function waitForRequest(requests, route) {
  await waitFor(() =>
    expect(requests.map(request => request.route)).toContain(route),
  );
  return requests.findLast(request => request.route === route);
}
