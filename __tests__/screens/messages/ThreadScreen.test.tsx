import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ACK_TIMEOUT_MS } from '../../../src/offline/useMessageDelivery';
import {
  buildMessage,
  buildMessagePage,
  buildStoredMessage,
} from '../../support/factories/messages';
import { buildRunDetail } from '../../support/factories/runs';
import { buildErrorResponse } from '../../support/fakeApi';
import { acceptSocket, FakeSocket } from '../../support/fakeSocket';
import { advanceTime, quitApp, sendText } from '../../support/offline';
import { renderApp } from '../../support/renderApp';

const THREAD_ROUTE = 'GET /conversations/peer-id/messages';

function renderThread({ routes = {}, ...options } = {}) {
  return renderApp({
    path: 'messages/peer-id',
    routes: { [THREAD_ROUTE]: buildMessagePage(), ...routes },
    ...options,
  });
}

function getSentTexts(socket) {
  return socket.sentEvents.map(event => event.text);
}

function acknowledgeLastEvent(socket) {
  const message = buildStoredMessage(socket.sentEvents.at(-1));
  return socket.emitEvent({ type: 'message.ack', message });
}

function refuseLastEvent(socket) {
  const { clientId } = socket.sentEvents.at(-1);
  return socket.emitEvent({
    type: 'error',
    clientId,
    code: 'recipient_unavailable',
  });
}

it('sends the token as a subprotocol and not in the URL', async () => {
  renderThread();

  expect(await acceptSocket()).toMatchObject({
    url: 'ws://api.test/socket',
    protocols: ['pacefolk.v1', 'session-token'],
  });
});

it('shows a message as pending until the acknowledgement', async () => {
  renderThread();
  const socket = await acceptSocket();
  await sendText('Message', 'Hello');
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await acknowledgeLastEvent(socket);

  expect(await screen.findByLabelText(/^Sent at/)).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
});

it('sends queued messages one at a time, in order', async () => {
  renderThread();
  await sendText('Message', 'First');
  await sendText('Message', 'Second');

  const socket = await acceptSocket();
  expect(getSentTexts(socket)).toEqual(['First']);
  await acknowledgeLastEvent(socket);

  expect(getSentTexts(socket)).toEqual(['First', 'Second']);
});

it('shows why a message was refused and sends the next', async () => {
  renderThread();
  const socket = await acceptSocket();
  await sendText('Message', 'First');
  await sendText('Message', 'Second');

  await refuseLastEvent(socket);

  expect(screen.getByText(/You can’t message this runner/)).toBeOnTheScreen();
  expect(getSentTexts(socket)).toEqual(['First', 'Second']);
});

it('retries a refused message with the same client id', async () => {
  renderThread();
  const socket = await acceptSocket();
  await sendText('Message', 'Hello');
  await refuseLastEvent(socket);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(socket.sentEvents[1]).toEqual(socket.sentEvents[0]);
});

it('deletes a refused message after a confirmation', async () => {
  renderThread();
  const socket = await acceptSocket();
  await sendText('Message', 'Hello');
  await refuseLastEvent(socket);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent.press(await screen.findByText('Delete message'));

  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});

it('resends on a new connection after the acknowledgement timeout', async () => {
  renderThread();
  const firstSocket = await acceptSocket();
  await sendText('Message', 'Hello');

  await advanceTime(ACK_TIMEOUT_MS);

  const secondSocket = await acceptSocket();
  expect(secondSocket).not.toBe(firstSocket);
  expect(secondSocket.sentEvents).toEqual(firstSocket.sentEvents);
});

it('shows one bubble for a stored message that is still queued after a restart', async () => {
  const { services } = renderThread();
  const socket = await acceptSocket();
  await sendText('Message', 'Hello');
  const storedMessage = buildStoredMessage(socket.sentEvents[0]);
  await quitApp();

  renderThread({
    services,
    routes: { [THREAD_ROUTE]: buildMessagePage([storedMessage]) },
  });

  await screen.findByLabelText(/^Sent at/);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

it('fetches missed messages after a reconnection', async () => {
  const listMessages = jest.fn(() => buildMessagePage());
  renderThread({ routes: { [THREAD_ROUTE]: listMessages } });
  const socket = await acceptSocket();
  await screen.findByText('Say hello');
  await socket.emitClose(1013);
  listMessages.mockReturnValue(
    buildMessagePage([buildMessage({ text: 'Missed' })]),
  );

  await acceptSocket();

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

it('reconnects on returning to the foreground', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  renderThread();
  await acceptSocket();

  await waitFor(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(FakeSocket.instances.map(socket => socket.isClosed)).toEqual([
    true,
    false,
  ]);
});

it('ends the session when the socket closes as unauthenticated', async () => {
  renderThread();
  const socket = await acceptSocket();

  await socket.emitClose(4401);

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});

it('marks an incoming message as read', async () => {
  const markRead = jest.fn();
  renderThread({
    routes: { 'PUT /conversations/peer-id/read-marker': markRead },
  });
  const socket = await acceptSocket();
  await screen.findByText('Say hello');

  await socket.emitEvent({ type: 'message.new', message: buildMessage() });

  await waitFor(() => expect(markRead).toHaveBeenCalled());
  expect(markRead.mock.calls[0][0].body).toEqual({ messageId: 'message-id' });
});

it('attaches the run to the first message only', async () => {
  renderThread({
    path: 'messages/peer-id?runId=run-id',
    routes: { 'GET /runs/run-id': buildRunDetail() },
  });
  const socket = await acceptSocket();
  await sendText('Message', 'First');
  await sendText('Message', 'Second');
  await acknowledgeLastEvent(socket);

  expect(socket.sentEvents.map(event => event.subject)).toEqual([
    { kind: 'run', id: 'run-id' },
    null,
  ]);
});

it('loads older messages', async () => {
  const listMessages = ({ params }) =>
    params.has('cursor')
      ? buildMessagePage([buildMessage({ id: 'older-id', text: 'Older' })])
      : buildMessagePage([buildMessage()], { nextCursor: 'cursor' });
  renderThread({ routes: { [THREAD_ROUTE]: listMessages } });

  fireEvent.press(await screen.findByRole('button', { name: 'Show earlier' }));

  expect(await screen.findByText('Older')).toBeOnTheScreen();
});

it('has no composer for an unavailable runner', async () => {
  renderThread({
    routes: { [THREAD_ROUTE]: () => buildErrorResponse(404, 'not_found') },
  });

  await screen.findByText('This runner isn’t available');
  expect(screen.queryByLabelText('Message')).toBeNull();
});
