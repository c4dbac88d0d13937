import { fireEvent, screen } from '@testing-library/react-native';
import { Appearance, StatusBar } from 'react-native';
import { buildOwnAccount } from '../support/factories/accounts';
import { renderApp } from '../support/renderApp';

async function selectAppearance(label) {
  renderApp({
    path: 'settings',
    routes: { 'GET /me/account': buildOwnAccount() },
  });
  fireEvent.press(await screen.findByRole('radio', { name: label }));
}

it.each([
  ['Light', 'dark-content'],
  ['Dark', 'light-content'],
])('gives the %s theme a %s status bar', async (label, expectedStyle) => {
  await selectAppearance(label);

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedStyle);
});

it('applies the chosen theme to the system’s views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await selectAppearance('Dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
