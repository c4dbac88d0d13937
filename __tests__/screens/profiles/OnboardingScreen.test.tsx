import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { GOTHENBURG } from '../../support/factories/users';
import { fillField, pressButton } from '../../support/interactions';
import { renderApp, SESSION_GRANT } from '../../support/renderApp';

function renderOnboarding() {
  renderApp({
    grant: { ...SESSION_GRANT, hasProfile: false },
    routes: { 'GET /towns': [GOTHENBURG] },
  });
}

async function completeIdentityStep() {
  await fillField('Display name', 'Maja');
  await pressButton(/^Home town/);
  await fillField('Search for a town', 'got');
  await pressButton(/^Göteborg/);
  await pressButton('Continue');
  await screen.findByText('How do you run?');
}

afterEach(() => jest.restoreAllMocks());

it('requires a home town', async () => {
  renderOnboarding();

  await pressButton('Continue');

  expect(await screen.findByText('Choose your home town.')).toBeOnTheScreen();
});

it('requires a level', async () => {
  renderOnboarding();
  await completeIdentityStep();

  await pressButton('Continue');

  expect(await screen.findByText(/Choose the level/)).toBeOnTheScreen();
});

it('asks before signing out discards the input', async () => {
  renderOnboarding();
  await fillField('Display name', 'Maja');

  await pressButton('Sign out');

  expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});

it('returns to the previous step on the back button of Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderOnboarding();
  await completeIdentityStep();
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByDisplayValue('Maja')).toBeOnTheScreen();
});
