import { screen, waitFor } from '@testing-library/react-native';
import {
  buildMessage,
  buildMessagePage,
  PEER,
} from '../support/factories/messages';
import { buildPage } from '../support/fakeApi';
import { pressButton, waitForRequest } from '../support/interactions';
import { createFakeNetwork, failConnection, quitApp } from '../support/offline';
import { renderApp } from '../support/renderApp';

const THREAD_ROUTE = 'GET /conversations/peer-id/messages';
const MARKER_ROUTE = 'PUT /conversations/peer-id/read-marker';
const MESSAGE = buildMessage();

/** Reads an unread conversation offline. The fake API stands in for the cached copies. */
async function readThreadOffline() {
  const listConversations = jest.fn(() =>
    buildPage([
      {
        id: 'conversation-id',
        peer: PEER,
        lastMessage: MESSAGE,
        unreadCount: 2,
      },
    ]),
  );
  const { services } = renderApp({
    path: 'messages',
    services: { networkStatus: createFakeNetwork(false) },
    routes: {
      'GET /conversations': listConversations,
      'GET /conversations/unread-count': { count: 3 },
      [THREAD_ROUTE]: buildMessagePage([MESSAGE]),
    },
  });
  await screen.findByLabelText('Messages, 3 unread');
  await pressButton(/^Anaïs Bernard, 2 unread/);
  await screen.findByLabelText(/^Received at/);
  listConversations.mockImplementation(failConnection);
  await pressButton('Back');
  return services;
}

it('clears the unread counts of a thread that was read offline', async () => {
  await readThreadOffline();

  expect(await screen.findByLabelText('Messages, 1 unread')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Anaïs Bernard, 2 unread/)).toBeNull();
});

it('sends the marker of a thread that was read offline after a restart', async () => {
  const services = await readThreadOffline();
  await quitApp();

  const { requests } = renderApp({
    services: { ...services, networkStatus: createFakeNetwork() },
  });

  expect((await waitForRequest(requests, MARKER_ROUTE)).body).toEqual({
    messageId: MESSAGE.id,
  });
});

it('sends a marker again after a connection error', async () => {
  const markRead = jest.fn().mockImplementationOnce(failConnection);

  renderApp({
    path: 'messages/peer-id',
    routes: {
      [THREAD_ROUTE]: buildMessagePage([MESSAGE]),
      [MARKER_ROUTE]: markRead,
    },
  });

  await waitFor(() => expect(markRead).toHaveBeenCalledTimes(2));
});
