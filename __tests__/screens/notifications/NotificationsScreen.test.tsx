import { fireEvent, screen } from '@testing-library/react-native';
import { buildNotification } from '../../support/factories/accounts';
import { buildPage } from '../../support/fakeApi';
import { acceptSocket } from '../../support/fakeSocket';
import { pressButton, waitForRequest } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function renderNotifications(notifications) {
  return renderApp({
    path: 'notifications',
    routes: { 'GET /notifications': buildPage(notifications) },
  });
}

it('shows the unread count on the bell', async () => {
  renderApp({ routes: { 'GET /notifications/unread-count': { count: 3 } } });

  expect(
    await screen.findByRole('button', { name: 'Notifications, 3 unread' }),
  ).toBeOnTheScreen();
});

it('marks the notifications as read up to the latest one', async () => {
  const { requests } = renderNotifications([
    buildNotification({ id: 'latest-id' }),
    buildNotification(),
  ]);

  const { body } = await waitForRequest(requests, 'POST /notifications/read');

  expect(body).toEqual({ latestNotificationId: 'latest-id' });
});

it('keeps a notification highlighted after a refetch reports it as read', async () => {
  const listNotifications = jest.fn(() => buildPage([buildNotification()]));
  renderApp({
    path: 'notifications',
    routes: { 'GET /notifications': listNotifications },
  });
  await screen.findByLabelText('Unread');
  listNotifications.mockReturnValue(
    buildPage([buildNotification({ isRead: true, title: 'Refetched' })]),
  );

  await acceptSocket();

  await screen.findByText('Refetched');
  expect(screen.getByLabelText('Unread')).toBeOnTheScreen();
});

it('opens the subject of a notification', async () => {
  renderNotifications([buildNotification({ path: 'settings' })]);

  await pressButton(/has changed/);

  expect(await screen.findByText('Sign out everywhere')).toBeOnTheScreen();
});

it('does not offer to open a hidden subject', async () => {
  renderNotifications([buildNotification({ path: null })]);

  await screen.findByText(/has changed/);

  expect(
    screen.queryByRole('button', { name: /has changed/ }),
  ).not.toBeOnTheScreen();
});

it('saves a kind that is turned off', async () => {
  const { requests } = renderApp({
    path: 'settings/notifications',
    routes: { 'GET /me/notification-preferences': { disabledKinds: [] } },
  });

  fireEvent(await screen.findByLabelText('Reminders'), 'valueChange', false);

  const { body } = await waitForRequest(
    requests,
    'PUT /me/notification-preferences/run_reminder',
  );
  expect(body).toEqual({ isEnabled: false });
});
