import { screen, waitFor } from '@testing-library/react-native';
import {
  buildMessage,
  buildMessagePage,
  PEER,
} from '../support/factories/messages';
import { acceptSocket } from '../support/fakeSocket';
import { waitForRequest } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const PREFERENCES_ROUTE = 'GET /me/notification-preferences';
const THREAD_PATH = `messages/${PEER.id}`;
const message = buildMessage();

async function receiveMessage({ path = null, disabledKinds = [] } = {}) {
  const { requests, services } = renderApp({
    path,
    routes: {
      [PREFERENCES_ROUTE]: { disabledKinds },
      [`GET /conversations/${PEER.id}/messages`]: buildMessagePage(),
    },
  });
  const socket = await acceptSocket();
  await socket.emitEvent({ type: 'message.new', message });
  return { requests, push: services.push };
}

it('shows the sender and the text of an incoming message', async () => {
  const { push } = await receiveMessage();

  await waitFor(() =>
    expect(push.showLocalNotification).toHaveBeenCalledWith({
      id: message.id,
      title: PEER.displayName,
      body: message.text,
      path: THREAD_PATH,
    }),
  );
});

it('shows no notification while the thread is on screen', async () => {
  const { push } = await receiveMessage({ path: THREAD_PATH });

  await screen.findByText(message.text);

  expect(push.showLocalNotification).not.toHaveBeenCalled();
});

it('shows no notification when message_received is disabled', async () => {
  const { requests, push } = await receiveMessage({
    disabledKinds: ['message_received'],
  });

  await waitForRequest(requests, PREFERENCES_ROUTE);

  expect(push.showLocalNotification).not.toHaveBeenCalled();
});
