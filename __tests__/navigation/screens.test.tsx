import { act, screen, waitFor, within } from '@testing-library/react-native';
import { signedInScreens } from '../../src/navigation/screens';
import { signedOutScreens } from '../../src/navigation/screens/signedOut';
import { TabNavigator } from '../../src/navigation/TabNavigator';
import { WelcomeScreen } from '../../src/screens/accounts/WelcomeScreen';
import {
  buildNotification,
  buildOwnAccount,
} from '../support/factories/accounts';
import { buildClassifiedAd } from '../support/factories/classifieds';
import {
  buildGroupDetail,
  buildGroupSummary,
} from '../support/factories/groups';
import {
  buildComment,
  buildCommentPage,
  buildMessage,
  buildMessagePage,
} from '../support/factories/messages';
import {
  buildManagement,
  buildOrganisation,
} from '../support/factories/organisations';
import { buildGpx, buildQuota, buildRoute } from '../support/factories/routes';
import { buildRunDetail, buildRunSummary } from '../support/factories/runs';
import { buildRunSearchPage } from '../support/factories/runSearch';
import { buildReport } from '../support/factories/safety';
import { buildOverview } from '../support/factories/subscriptions';
import { buildUserSummary } from '../support/factories/users';
import { buildPage, EMPTY_PAGE } from '../support/fakeApi';
import { createFakeServices } from '../support/fakeServices';
import { renderApp, SESSION_GRANT } from '../support/renderApp';

const USER = buildUserSummary();
const RUN = buildRunDetail();
const GROUP = buildGroupDetail({ viewerStatus: 'admin' });
const CLUB = buildOrganisation({ management: buildManagement() });
const ROUTE = buildRoute();
const AD = buildClassifiedAd({ isOwn: true });
const COMMENT = buildComment();
const MESSAGE = buildMessage();
const NOTIFICATION = buildNotification();
const REPORT = buildReport();
const ACCOUNT = buildOwnAccount({ isModerator: true });
const FOLLOW_PAGE = buildPage([
  { id: 'follow-id', user: USER, organisation: null },
]);
const MEMBER_PAGE = buildPage([{ ...USER, isAdmin: false }]);

const API_ROUTES = {
  'GET /me/account': ACCOUNT,
  'GET /me/admin-groups': [],
  'GET /me/blocks': buildPage([{ ...USER, blockedAt: '2027-01-05T10:00:00Z' }]),
  'GET /me/classifieds': buildPage([AD]),
  'GET /me/groups': buildPage([buildGroupSummary()]),
  'GET /me/library-quota': buildQuota(),
  'GET /me/notification-preferences': { disabledKinds: [] },
  'GET /me/organisations': buildPage([CLUB]),
  'GET /me/routes': buildPage([ROUTE]),
  'GET /me/runs': buildPage([buildRunSummary()]),
  'GET /me/subscriptions': buildOverview(),
  'GET /classifieds': buildPage([AD]),
  'GET /classifieds/ad-id': AD,
  'GET /conversations': EMPTY_PAGE,
  'GET /conversations/peer-id/messages': buildMessagePage([MESSAGE]),
  'GET /discover': EMPTY_PAGE,
  'GET /feed': EMPTY_PAGE,
  'GET /feed/suggestions': { runners: [], clubs: [] },
  'GET /groups/group-id': GROUP,
  'GET /groups/group-id/bans': MEMBER_PAGE,
  'GET /groups/group-id/members': MEMBER_PAGE,
  'GET /groups/group-id/runs': EMPTY_PAGE,
  'GET /moderation/reports': buildPage([REPORT]),
  'GET /notifications': buildPage([NOTIFICATION]),
  'GET /organisations/club-id': CLUB,
  'GET /organisations/club-id/events': buildPage([buildRunSummary()]),
  'GET /organisations/club-id/manager-candidates': buildPage([USER]),
  'GET /organisations/club-id/managers': buildPage([USER]),
  'GET /organisations/club-id/promotions': EMPTY_PAGE,
  'GET /routes': buildPage([ROUTE]),
  'GET /routes/route-id': ROUTE,
  'GET /runs': buildRunSearchPage([buildRunSummary()]),
  'GET /runs/run-id': RUN,
  'GET /runs/run-id/comments': buildCommentPage([COMMENT]),
  'GET /runs/run-id/participants': buildPage([USER]),
  'GET /users/user-id': {
    ...USER,
    bio: '',
    followerCount: 1,
    followedCount: 1,
    isFollowed: false,
  },
  'GET /users/user-id/followers': FOLLOW_PAGE,
  'GET /users/user-id/following': FOLLOW_PAGE,
  'GET /users/user-id/runs': EMPTY_PAGE,
};

const AD_PARAMS = { classifiedAdId: AD.id };
const CLUB_PARAMS = { organisationId: CLUB.id };
const GROUP_PARAMS = { groupId: GROUP.id };
const RUN_PARAMS = { runId: RUN.id };
const USER_PARAMS = { userId: USER.id };
const TRACK_FILE = { uri: 'file:///run.gpx', name: 'run.gpx', sizeBytes: 300 };

/** expectedText is a text that the screen shows once it has loaded. */
function buildCase([name, expectedText, params]) {
  return { name, expectedText, params };
}

const SIGNED_IN_CASES = [
  ['About', 'Credits'],
  ['AccountEmail', 'Send code'],
  ['AddManager', USER.displayName, CLUB_PARAMS],
  ['BlockedUsers', USER.displayName],
  ['ChangePassword', 'Save password'],
  ['ChooseSuccessor', USER.displayName, GROUP_PARAMS],
  ['ClassifiedAd', AD.description, AD_PARAMS],
  ['Classifieds', AD.title],
  ['Comments', COMMENT.text, RUN_PARAMS],
  ['CreateClassifiedAd', 'Publish ad'],
  ['CreateGroup', 'Approve new members'],
  ['CreateOrganisation', 'Create organisation'],
  ['CreatePost', 'Your post'],
  ['DeleteAccount', 'Delete my account'],
  ['EditClassifiedAd', 'Save changes', AD_PARAMS],
  ['EditGroup', 'Save changes', GROUP_PARAMS],
  ['EditOrganisation', 'Save changes', CLUB_PARAMS],
  ['EditProfile', 'Save profile'],
  ['Followers', USER.displayName, USER_PARAMS],
  ['Following', USER.displayName, USER_PARAMS],
  ['Group', GROUP.description, GROUP_PARAMS],
  ['GroupBans', USER.displayName, GROUP_PARAMS],
  ['ImportRoute', 'Save route', { file: TRACK_FILE }],
  ['LibraryRoute', ROUTE.name, { routeId: ROUTE.id }],
  ['Managers', USER.displayName, CLUB_PARAMS],
  ['Moderation', REPORT.contentText],
  ['MyClassifiedAds', AD.title],
  ['MyGroups', GROUP.name],
  ['MyOrganisations', CLUB.name],
  ['MyRoutes', ROUTE.name],
  ['MyRuns', RUN.title],
  ['Notifications', NOTIFICATION.title],
  ['NotificationSettings', 'Notification settings'],
  ['Organisation', CLUB.description, CLUB_PARAMS],
  ['OrganisationEvents', RUN.title, CLUB_PARAMS],
  ['OwnProfile', 'My runs'],
  ['Participants', USER.displayName, RUN_PARAMS],
  ['Paywall', 'Subscriptions aren’t available yet'],
  ['PlanRun', 'Meeting point'],
  ['Profile', USER.displayName, USER_PARAMS],
  ['Promote', 'Nothing to promote yet', CLUB_PARAMS],
  ['PublishingOptions', 'Ready to publish', CLUB_PARAMS],
  ['Report', 'Send report', { targetType: 'user', targetId: USER.id }],
  ['RouteEditor', 'Save route'],
  ['RoutePicker', ROUTE.name],
  ['RunDetail', RUN.title, RUN_PARAMS],
  ['RunMap', 'Directions', RUN_PARAMS],
  ['Thread', MESSAGE.text, { userId: MESSAGE.senderId }],
  ['UserSettings', ACCOUNT.email],
].map(buildCase);

const SIGNED_OUT_CASES = [
  ['CodeSignIn', 'Check your inbox', { email: ACCOUNT.email }],
  ['RequestCode', 'Send code', { email: ACCOUNT.email, purpose: 'sign_in' }],
  ['ResetPassword', 'Save and sign in', { email: ACCOUNT.email }],
  ['SignIn', 'Welcome back'],
  ['SignUp', 'Join Pacefolk'],
  ['Welcome', 'Create account'],
].map(buildCase);

/** Renders the app, and navigates from firstScreen, the component at the root of the stack. */
async function openScreen(firstScreen, grant, { name, params }) {
  const fileSystem = {
    ...createFakeServices().fileSystem,
    readBytes: async () => new TextEncoder().encode(buildGpx()),
  };
  renderApp({ grant, routes: API_ROUTES, services: { fileSystem } });
  const { props } = await waitFor(() => screen.UNSAFE_getByType(firstScreen));
  await act(async () => props.navigation.navigate(name, params));
}

function findTexts({ component }, text) {
  return within(screen.UNSAFE_getByType(component)).findAllByText(text, {
    exact: false,
  });
}

it('has a case for every screen definition', () => {
  const caseNames = [...SIGNED_IN_CASES, ...SIGNED_OUT_CASES].map(
    ({ name }) => name,
  );

  expect(caseNames.sort()).toEqual(
    Object.keys({ ...signedInScreens, ...signedOutScreens }).sort(),
  );
});

it.each(SIGNED_IN_CASES)('renders $name', async screenCase => {
  await openScreen(TabNavigator, SESSION_GRANT, screenCase);

  expect(
    await findTexts(signedInScreens[screenCase.name], screenCase.expectedText),
  ).not.toHaveLength(0);
});

it.each(SIGNED_OUT_CASES)('renders $name', async screenCase => {
  await openScreen(WelcomeScreen, null, screenCase);

  expect(
    await findTexts(signedOutScreens[screenCase.name], screenCase.expectedText),
  ).not.toHaveLength(0);
});

it.each([
  ['discover', 'Discover'],
  ['runs', 'Runs & Events'],
  ['routes', 'Routes'],
  ['feed', 'Feed'],
  ['messages', 'Messages'],
])('renders the %s tab', async (path, expectedTitle) => {
  renderApp({ path, routes: API_ROUTES });

  expect(
    await screen.findByRole('heading', { name: expectedTitle }),
  ).toBeOnTheScreen();
});

it('renders Onboarding', async () => {
  renderApp({ grant: { ...SESSION_GRANT, hasProfile: false } });

  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});
