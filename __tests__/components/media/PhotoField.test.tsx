import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, Text, View } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { DialogProvider } from '../../../src/components/common/DialogProvider';
import { ToastProvider } from '../../../src/components/common/ToastProvider';
import { PhotoField } from '../../../src/components/media/PhotoField';
import { usePhotoUploads } from '../../../src/hooks/usePhotoUploads';
import { ServicesContext } from '../../../src/services';
import { createAppStore } from '../../../src/store/createAppStore';
import { buildErrorResponse, installFakeApi } from '../../support/fakeApi';
import { createFakeServices, PHOTO_FILE } from '../../support/fakeServices';

const SAVED_PHOTO = { id: 'saved', url: '/saved', thumbnailUrl: '/saved' };
const UPLOAD = { id: 'uploaded', url: '/uploaded' };

function PhotoForm({ initialPhotos, maxCount }) {
  const uploads = usePhotoUploads(initialPhotos, maxCount);
  return (
    <View>
      <PhotoField label="Photo" shape="round" uploads={uploads} />
      <Text>photoIds=[{uploads.photoIds.join()}]</Text>
      <Text>isComplete={String(uploads.isComplete)}</Text>
      <Text>isChanged={String(uploads.isChanged)}</Text>
    </View>
  );
}

async function renderPhotoForm({
  handleUpload = () => UPLOAD,
  camera = {},
  ...formProps
} = {}) {
  installFakeApi({ 'POST /media': handleUpload });
  const services = createFakeServices();
  Object.assign(services.camera, camera);
  render(
    <ServicesContext value={services}>
      <StoreProvider store={createAppStore(services)}>
        <ToastProvider>
          <DialogProvider>
            <PhotoForm {...formProps} />
          </DialogProvider>
        </ToastProvider>
      </StoreProvider>
    </ServicesContext>,
  );
  await screen.findByText('Photo');
  return services;
}

async function pressButtons(...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
  }
}

const chooseFromGallery = () =>
  pressButtons('Add photo', /Choose from gallery/);
const openCamera = () => pressButtons('Add photo', /Take a photo/);

describe('uploading', () => {
  it('uploads a photo from the gallery', async () => {
    await renderPhotoForm();
    await chooseFromGallery();
    expect(await screen.findByText('photoIds=[uploaded]')).toBeOnTheScreen();
  });

  it('is incomplete while the upload runs', async () => {
    await renderPhotoForm({ handleUpload: () => new Promise(() => {}) });
    await chooseFromGallery();
    expect(await screen.findByLabelText('Uploading photo')).toBeOnTheScreen();
    expect(screen.getByText('isComplete=false')).toBeOnTheScreen();
  });

  it('retries a failed upload', async () => {
    const handleUpload = jest
      .fn(() => UPLOAD)
      .mockReturnValueOnce(buildErrorResponse(503, 'service_unavailable'));
    await renderPhotoForm({ handleUpload });
    await chooseFromGallery();
    await pressButtons('Retry photo');
    expect(await screen.findByText('photoIds=[uploaded]')).toBeOnTheScreen();
  });

  it('gives the reason and no retry for a refused file', async () => {
    await renderPhotoForm({
      handleUpload: () => buildErrorResponse(422, 'invalid_image'),
    });
    await chooseFromGallery();
    expect(
      await screen.findByText(/isn’t a photo we can read/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry photo' })).toBeNull();
  });

  it('does not restore a photo that was removed during its upload', async () => {
    let resolveUpload;
    const response = new Promise(resolve => (resolveUpload = resolve));
    await renderPhotoForm({ handleUpload: () => response });
    await chooseFromGallery();
    await pressButtons('Remove photo');
    await act(async () => {
      resolveUpload(UPLOAD);
      await jest.advanceTimersByTimeAsync(100);
    });
    expect(screen.getByText('photoIds=[]')).toBeOnTheScreen();
  });

  it('shows a message when the gallery fails', async () => {
    const { photoPicker } = await renderPhotoForm();
    photoPicker.pickPhotos.mockRejectedValue(new Error('others'));
    await chooseFromGallery();
    expect(
      await screen.findByText(/couldn’t open that photo/),
    ).toBeOnTheScreen();
  });
});

describe('saved photos', () => {
  it('starts unchanged', async () => {
    await renderPhotoForm({ initialPhotos: [SAVED_PHOTO] });
    expect(screen.getByText('isChanged=false')).toBeOnTheScreen();
  });

  it('is changed after a removal', async () => {
    await renderPhotoForm({ initialPhotos: [SAVED_PHOTO] });
    await pressButtons('Remove photo');
    expect(screen.getByText('isChanged=true')).toBeOnTheScreen();
  });

  it('replaces a single photo', async () => {
    await renderPhotoForm({ initialPhotos: [SAVED_PHOTO] });
    await pressButtons('Change photo', /Choose from gallery/);
    expect(await screen.findByText('photoIds=[uploaded]')).toBeOnTheScreen();
  });

  it('limits the gallery to the remaining count', async () => {
    const { photoPicker } = await renderPhotoForm({
      initialPhotos: [SAVED_PHOTO],
      maxCount: 4,
    });
    await chooseFromGallery();
    await screen.findByText('photoIds=[saved,uploaded]');
    expect(photoPicker.pickPhotos).toHaveBeenCalledWith(3);
  });

  it('hides the add button at maxCount', async () => {
    await renderPhotoForm({ initialPhotos: [SAVED_PHOTO], maxCount: 2 });
    await chooseFromGallery();
    await screen.findByText('photoIds=[saved,uploaded]');
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });
});

describe('camera', () => {
  it('uploads the captured photo', async () => {
    await renderPhotoForm();
    await openCamera();
    await pressButtons('Take photo', 'Use photo');
    await screen.findByText('photoIds=[uploaded]');
    expect(screen.getByLabelText('Preview of photo')).toHaveProp('source', {
      uri: PHOTO_FILE.uri,
    });
  });

  it('returns to the same camera on retake', async () => {
    await renderPhotoForm();
    await openCamera();
    await pressButtons('Switch camera', 'Take photo', 'Retake');
    expect(screen.getByLabelText('Viewfinder: back')).toBeOnTheScreen();
  });

  it('requests an undetermined permission', async () => {
    await renderPhotoForm({ camera: { getPermission: () => 'undetermined' } });
    await openCamera();
    await pressButtons('Continue');
    expect(screen.getByLabelText('Viewfinder: front')).toBeOnTheScreen();
  });

  it('offers the settings when the permission is denied', async () => {
    await renderPhotoForm({ camera: { getPermission: () => 'denied' } });
    await openCamera();
    await pressButtons('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('starts after the permission is granted in the settings', async () => {
    const getPermission = jest.fn(() => 'denied');
    await renderPhotoForm({ camera: { getPermission } });
    await openCamera();
    getPermission.mockReturnValue('granted');
    const [, handleAppState] = AppState.addEventListener.mock.lastCall;
    act(() => handleAppState('active'));
    expect(screen.getByLabelText('Viewfinder: front')).toBeOnTheScreen();
  });

  it('explains a camera error', async () => {
    const Viewfinder = ({ onError }) => (
      <View aria-label="Viewfinder" onError={onError} />
    );
    await renderPhotoForm({ camera: { Viewfinder } });
    await openCamera();
    fireEvent(screen.getByLabelText('Viewfinder'), 'error');
    expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
  });
});
