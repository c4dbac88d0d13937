import { Linking, Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { nativeMapsApp } from '../../../src/services/native/mapsApp';
import { nativeShare } from '../../../src/services/native/share';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { writeFile: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const GPX_FILE = {
  fileName: 'Skatås 5/8 #1.gpx',
  mimeType: 'application/gpx+xml',
  content: '<gpx/>',
};

it('shares a link in the message, and allows cancellation', async () => {
  await nativeShare.shareLink({
    title: 'Run',
    message: 'Join me',
    url: 'pacefolk://runs/1',
  });
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      message: 'Join me\npacefolk://runs/1',
      failOnCancel: false,
    }),
  );
});

it('writes a shared file directly in the cache directory, whatever its name', async () => {
  await nativeShare.shareFile(GPX_FILE);
  expect(FileSystem.writeFile).toHaveBeenLastCalledWith(
    '/cache/Skatås-5-8--1.gpx',
    '<gpx/>',
  );
});

it('shares the file by its encoded URL', async () => {
  await nativeShare.shareFile(GPX_FILE);
  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///cache/Skat%C3%A5s-5-8--1.gpx',
  );
});

it.each([
  ['ios', 'https://maps.apple.com/?daddr=57.7,11.9'],
  ['android', 'geo:57.7,11.9?q=57.7,11.9(Gate%20%26%20pier%20east)'],
])('opens directions on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await nativeMapsApp.openDirections(
    { lat: 57.7, lng: 11.9 },
    'Gate & pier (east)',
  );
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
