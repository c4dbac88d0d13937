import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildComment,
  buildCommentPage,
} from '../../support/factories/messages';
import { buildErrorResponse } from '../../support/fakeApi';
import {
  createFakeNetwork,
  failConnection,
  sendText,
} from '../../support/offline';
import { renderApp } from '../../support/renderApp';

function renderComments({ comments = [], createComment, services } = {}) {
  return renderApp({
    path: 'runs/run-id/comments',
    services,
    routes: {
      'GET /runs/run-id/comments': () => buildCommentPage(comments),
      'POST /runs/run-id/comments': createComment,
      'DELETE /runs/run-id/comments/comment-id': () => comments.pop(),
    },
  });
}

function createCommentHandler() {
  return jest.fn(({ body }) => buildComment({ ...body, id: body.clientId }));
}

function getSentBodies(createComment) {
  return createComment.mock.calls.map(([request]) => request.body);
}

it('shows the author of a deleted account as a former member', async () => {
  renderComments({ comments: [buildComment({ author: null })] });

  expect(await screen.findByText('Former member')).toBeOnTheScreen();
});

it('posts offline comments in order on reconnect', async () => {
  const networkStatus = createFakeNetwork(false);
  const createComment = createCommentHandler();
  renderComments({ createComment, services: { networkStatus } });
  await sendText('Add a comment', 'First');
  await sendText('Add a comment', 'Second');
  expect(screen.getAllByText('Pending')).toHaveLength(2);

  await networkStatus.setConnected(true);

  await waitFor(() =>
    expect(getSentBodies(createComment).map(body => body.text)).toEqual([
      'First',
      'Second',
    ]),
  );
});

it('resends with the same client id after a connection error', async () => {
  const createComment =
    createCommentHandler().mockImplementationOnce(failConnection);
  renderComments({ createComment });

  await sendText('Add a comment', 'Hello');

  await waitFor(() => expect(createComment).toHaveBeenCalledTimes(2));
  const [firstBody, secondBody] = getSentBodies(createComment);
  expect(secondBody).toEqual(firstBody);
});

it('shows why a comment was refused and posts the next', async () => {
  const createComment = createCommentHandler().mockReturnValueOnce(
    buildErrorResponse(403, 'forbidden'),
  );
  renderComments({ createComment });

  await sendText('Add a comment', 'First');
  await sendText('Add a comment', 'Second');

  expect(await screen.findByText(/^Not sent.*permission/)).toBeOnTheScreen();
  await waitFor(() => expect(createComment).toHaveBeenCalledTimes(2));
});

it('disables Send for text above 1,000 characters', async () => {
  renderComments();

  fireEvent.changeText(
    await screen.findByLabelText('Add a comment'),
    '🏃'.repeat(1002),
  );

  expect(screen.getByText('2 characters too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('deletes a comment after a confirmation', async () => {
  renderComments({ comments: [buildComment({ canDelete: true })] });

  fireEvent.press(await screen.findByLabelText(/^Options for the comment/));
  fireEvent.press(await screen.findByText('Delete'));
  fireEvent.press(await screen.findByText('Delete comment'));

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});
