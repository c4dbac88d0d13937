import { ACK_TIMEOUT_MS } from '../../src/offline/useMessageDelivery';
import { buildMessagePage, PEER } from '../support/factories/messages';
import { acceptSocket, FakeSocket } from '../support/fakeSocket';
import { advanceTime, sendText } from '../support/offline';
import { renderApp } from '../support/renderApp';

const MAX_FIRST_BACKOFF_MS = 1000;

it('resends the first message before the second after service_unavailable', async () => {
  renderApp({
    path: `messages/${PEER.id}`,
    routes: { [`GET /conversations/${PEER.id}/messages`]: buildMessagePage() },
  });
  const socket = await acceptSocket();
  await sendText('Message', 'First');
  await sendText('Message', 'Second');
  const [{ clientId }] = socket.sentEvents;

  await socket.emitEvent({
    type: 'error',
    clientId,
    code: 'service_unavailable',
  });
  await advanceTime(ACK_TIMEOUT_MS + MAX_FIRST_BACKOFF_MS);

  const nextSocket = await acceptSocket();
  expect(nextSocket.sentEvents.map(event => event.text)).toEqual(['First']);
});

it('sends nothing on a closing socket', async () => {
  renderApp({
    path: `messages/${PEER.id}`,
    routes: { [`GET /conversations/${PEER.id}/messages`]: buildMessagePage() },
  });
  const socket = await acceptSocket();
  socket.readyState = FakeSocket.CLOSING;

  await sendText('Message', 'First');

  expect(socket.sentEvents).toEqual([]);
});
