import { callApi, createUniqueName, createUser } from './support/api';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { attachPhoto } from './support/photos';

test('a post with a photo reaches a follower', async ({ openApp }) => {
  const author = await createUser();
  const follower = await createUser();
  await callApi(follower, 'PUT', `/users/${author.grant.userId}/follow`);
  const text = createUniqueName('Icy by the lake');
  const authorPage = await openApp(author, { path: '/feed' });
  await getButton(authorPage, 'New post').click();
  await authorPage.getByRole('textbox', { name: 'Your post' }).fill(text);
  await attachPhoto(authorPage);

  await getButton(authorPage, 'Post').click();

  await expect(getButton(authorPage, 'Post options')).toBeVisible();
  const followerPage = await openApp(follower, { path: '/feed' });
  await expect(getVisibleText(followerPage, text)).toBeVisible();
  await expect(getButton(followerPage, 'Open photo')).toBeVisible();
});
