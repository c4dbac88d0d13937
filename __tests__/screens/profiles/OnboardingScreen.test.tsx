import { screen } from '@testing-library/react-native';
import { installAndroidBackButton } from '../../support/androidBackButton';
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

describe('on Android', () => {
  const pressBackButton = installAndroidBackButton();

  it('returns to the previous step on the back button', async () => {
    renderOnboarding();
    await completeIdentityStep();

    await pressBackButton();

    expect(screen.getByDisplayValue('Maja')).toBeOnTheScreen();
  });
});
