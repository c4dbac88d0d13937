import { fireEvent, screen } from '@testing-library/react-native';
import { buildOwnAccount } from '../../support/factories/accounts';
import {
  buildReport,
  buildVerificationReview,
} from '../../support/factories/safety';
import { buildUserSummary } from '../../support/factories/users';
import { buildPage } from '../../support/fakeApi';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const REPORT_DECISION = 'POST /moderation/reports/report-id/decision';
const VERIFICATION_DECISION =
  'POST /moderation/verifications/request-id/decision';

function renderModeration({
  report = buildReport(),
  path = 'moderation',
} = {}) {
  const decidedReport = buildReport({
    decision: 'suspend_user',
    decidedAt: '2027-01-06T10:00:00Z',
    decidedBy: buildUserSummary({ displayName: 'Greta Holm' }),
  });
  return renderApp({
    path,
    routes: {
      'GET /me/account': buildOwnAccount({ isModerator: true }),
      'GET /moderation/reports': ({ params }) =>
        buildPage([
          params.get('isDecided') === 'true' ? decidedReport : report,
        ]),
      'GET /moderation/verifications': buildPage([buildVerificationReview()]),
      [REPORT_DECISION]: null,
      [VERIFICATION_DECISION]: null,
    },
  }).requests;
}

async function openRejectionSheet() {
  const requests = renderModeration();
  fireEvent.press(await screen.findByRole('radio', { name: 'Associations' }));
  await pressButton('Reject Hisingen IF');
  return requests;
}

it('opens the queue from a moderator’s profile', async () => {
  renderModeration({ path: 'me' });

  await pressButton(/^Moderation/);

  expect(await screen.findByText('Cheap watches for sale')).toBeOnTheScreen();
});

it.each([
  ['dismiss', ['Dismiss']],
  ['remove_content', ['Take action', /^Remove comment/, 'Remove']],
  ['suspend_user', ['Take action', /^Suspend Anaïs/, 'Suspend']],
])('sends the decision %s', async (decision, buttonNames) => {
  const requests = renderModeration();

  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  const request = await waitForRequest(requests, REPORT_DECISION);
  expect(request.body).toEqual({ decision });
});

it('offers no suspension for content without an author', async () => {
  renderModeration({ report: buildReport({ author: null }) });

  await pressButton('Take action');

  expect(screen.getByText('Remove comment')).toBeOnTheScreen();
  expect(screen.queryByText(/^Suspend/)).toBeNull();
});

it('shows who made a past decision', async () => {
  renderModeration();

  await pressButton('Past decisions');

  expect(await screen.findByText(/^Greta Holm · /)).toBeOnTheScreen();
});

it('opens the past decisions of the selected queue', async () => {
  renderModeration();
  fireEvent.press(await screen.findByRole('radio', { name: 'Associations' }));

  await pressButton('Past decisions');

  await screen.findByRole('heading', { name: 'Past decisions' });
  expect(screen.getByRole('radio', { name: 'Associations' })).toBeChecked();
});

it('requires a reason to reject an association', async () => {
  await openRejectionSheet();

  await pressButton('Reject request');

  expect(await screen.findByText(/what to correct/)).toBeOnTheScreen();
});

it('sends the rejection with its reason', async () => {
  const requests = await openRejectionSheet();
  await fillField('Reason', 'Not in the register');

  await pressButton('Reject request');

  expect((await waitForRequest(requests, VERIFICATION_DECISION)).body).toEqual({
    isApproved: false,
    reason: 'Not in the register',
  });
});
