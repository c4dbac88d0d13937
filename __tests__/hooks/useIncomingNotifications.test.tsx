import { act, waitFor } from '@testing-library/react-native';
import { buildNotification } from '../support/factories/accounts';
import { createFakeServices } from '../support/fakeServices';
import { acceptSocket } from '../support/fakeSocket';
import { waitForRequest } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const notification = buildNotification();
const { id, title, body, path } = notification;
const PUSH_MESSAGE = { id, title, body, path };

it('registers the device token', async () => {
  const push = {
    ...createFakeServices().push,
    registerDevice: async () => 'device-token',
  };
  const { requests } = renderApp({ services: { push } });

  const request = await waitForRequest(requests, 'PUT /me/push-device');

  expect(request.body).toEqual({ token: 'device-token' });
});

it('shows a repeated push message once', async () => {
  const { push } = renderApp().services;
  await waitFor(() => expect(push.onMessage).toHaveBeenCalled());
  const [listener] = push.onMessage.mock.lastCall;

  await act(async () => [PUSH_MESSAGE, PUSH_MESSAGE].forEach(listener));

  expect(push.showLocalNotification.mock.calls).toEqual([[PUSH_MESSAGE]]);
});

it('shows only the socket notifications that the server returns', async () => {
  const { push } = renderApp({
    routes: { [`GET /notifications/${id}`]: notification },
  }).services;
  const socket = await acceptSocket();

  await socket.emitEvent({
    type: 'notification.new',
    notificationId: 'hidden-id',
  });
  await socket.emitEvent({ type: 'notification.new', notificationId: id });

  await waitFor(() =>
    expect(push.showLocalNotification.mock.calls).toEqual([[PUSH_MESSAGE]]),
  );
});
