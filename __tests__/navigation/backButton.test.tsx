import { fireEvent, screen } from '@testing-library/react-native';
import { installAndroidBackButton } from '../support/androidBackButton';
import { EMPTY_PAGE } from '../support/fakeApi';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const DISCARD_TITLE = 'Discard your changes?';
const pressBackButton = installAndroidBackButton();

async function openGroupForm() {
  renderApp({ path: 'me/groups', routes: { 'GET /me/groups': EMPTY_PAGE } });
  await pressButton('Start a group');
  await screen.findByLabelText('Name');
}

it('closes a form without changes', async () => {
  await openGroupForm();

  await pressBackButton();

  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('asks before it closes a form with changes', async () => {
  await openGroupForm();
  await fillField('Name', 'Hill crew');

  await pressBackButton();

  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
});

it('closes a dialog and keeps the form below it', async () => {
  await openGroupForm();
  await fillField('Name', 'Hill crew');
  await pressBackButton();

  await pressBackButton();

  expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
  expect(screen.getByDisplayValue('Hill crew')).toBeOnTheScreen();
});

it('closes a sheet, whose window receives the press', async () => {
  await openGroupForm();
  await pressButton(/^Town:/);

  fireEvent(screen.getByRole('searchbox'), 'requestClose');

  expect(screen.queryByRole('searchbox')).toBeNull();
});
