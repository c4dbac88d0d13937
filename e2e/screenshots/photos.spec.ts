import { createAccount } from '../support/api';
import { expect, getButton, test } from '../support/fixtures';
import { takePhoto } from '../support/photos';
import { captureScreen, failRequests } from '../support/screenshots';

async function openCamera(openApp, cameraSetting: string) {
  const page = await openApp(await createAccount(), {
    fakeSettings: { Camera: cameraSetting },
  });
  await getButton(page, 'Add photo').click();
  await getButton(page, /Take a photo/).click();
  return page;
}

test('camera', async ({ openApp }) => {
  const page = await openCamera(openApp, 'granted');
  await captureScreen(page, 'camera');
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Use photo')).toBeVisible();
  await captureScreen(page, 'camera-review');
});

for (const cameraSetting of ['undetermined', 'denied', 'unavailable']) {
  test(`camera ${cameraSetting}`, async ({ openApp }) => {
    const page = await openCamera(openApp, cameraSetting);
    await captureScreen(page, `camera-${cameraSetting}`);
  });
}

test('failed photo upload', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await failRequests(page, /^\/media$/);
  await takePhoto(page);
  await expect(getButton(page, 'Retry photo')).toBeVisible();
  await captureScreen(page, 'photo-upload-failed');
});
