import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { nativeCamera } from '../../../src/services/native/camera';

const mockCapturePhoto = jest.fn(async () => ({ filePath: '/cache/1.jpg' }));

jest.mock('react-native-vision-camera', () => {
  const { View } = require('react-native');
  return {
    Camera: props => <View aria-label="Camera" {...props} />,
    CommonResolutions: {},
    VisionCamera: {},
    useCameraDevice: jest.fn(),
    usePhotoOutput: () => ({ capturePhotoToFile: mockCapturePhoto }),
  };
});

function renderViewfinder(device) {
  useCameraDevice.mockReturnValue(device);
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<nativeCamera.Viewfinder position="back" {...props} />);
  return props;
}

it.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the status %s to %s', (status, expectedPermission) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(nativeCamera.getPermission()).toBe(expectedPermission);
});

it('returns the captured photo as a file URL', async () => {
  const { ref } = renderViewfinder({ hasFlash: true });
  expect((await ref.current.capturePhoto()).uri).toBe('file:///cache/1.jpg');
});

it('requests no flash from a camera without one', async () => {
  const { ref } = renderViewfinder({ hasFlash: false });
  await ref.current.capturePhoto();
  expect(mockCapturePhoto).toHaveBeenLastCalledWith({ flashMode: 'off' }, {});
});

it('reports an error when no camera appears', () => {
  const { onError } = renderViewfinder(undefined);
  jest.advanceTimersByTime(5_000);
  expect(onError).toHaveBeenCalled();
});

it('stops the camera in the background', () => {
  renderViewfinder({ hasFlash: true });
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  act(() => handleAppState('background'));
  expect(screen.getByLabelText('Camera')).toHaveProp('isActive', false);
});
