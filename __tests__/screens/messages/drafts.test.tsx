import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildMessagePage } from '../../support/factories/messages';
import { buildUserSummary } from '../../support/factories/users';
import { fillField, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

async function typeDraftAndOpenLink(url) {
  const otherPeer = buildUserSummary({ id: 'other-id' });
  renderApp({
    path: 'messages/peer-id',
    routes: {
      'GET /conversations/peer-id/messages': buildMessagePage(),
      'GET /conversations/other-id/messages': {
        ...buildMessagePage(),
        peer: otherPeer,
      },
    },
  });
  await fillField('Message', 'See you at six');
  const [, handleLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleLink({ url }));
}

it('opens a link to another thread with an empty composer', async () => {
  await typeDraftAndOpenLink('pacefolk://messages/other-id');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

it('keeps the draft after a return from another thread', async () => {
  await typeDraftAndOpenLink('pacefolk://messages/other-id');

  await pressButton('Back');

  expect(await screen.findByDisplayValue('See you at six')).toBeOnTheScreen();
});

it('keeps the draft when a link opens the same thread', async () => {
  await typeDraftAndOpenLink('pacefolk://messages/peer-id');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('See you at six');
});
