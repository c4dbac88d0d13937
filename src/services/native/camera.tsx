import { useEffect, useImperativeHandle, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type PermissionStatus,
} from 'react-native-vision-camera';
import type { Camera, CameraPermission, ViewfinderProps } from '../camera';

// useCameraDevice returns undefined both while it loads and when there is no such camera.
const DEVICE_TIMEOUT_MS = 5_000;

const PERMISSIONS_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

function getPermission(): CameraPermission {
  return PERMISSIONS_BY_STATUS[VisionCamera.cameraPermissionStatus];
}

function useIsAppInForeground(): boolean {
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      setIsInForeground(appState !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}

function Viewfinder({ ref, position, onReady, onError }: ViewfinderProps) {
  const device = useCameraDevice(position);
  const isAppInForeground = useIsAppInForeground();
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    // The default on iOS is HEIC, which the server does not decode.
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: device?.hasFlash ? 'auto' : 'off' },
        {},
      );
      return {
        uri: `file://${filePath}`,
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
      };
    },
  }));

  useEffect(() => {
    if (device) {
      return undefined;
    }
    const timer = setTimeout(onError, DEVICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device, onError]);

  return device ? (
    <CameraView
      device={device}
      outputs={[photoOutput]}
      isActive={isAppInForeground}
      resizeMode="cover"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

export const nativeCamera: Camera = {
  getPermission,
  async requestPermission() {
    await VisionCamera.requestCameraPermission();
    return getPermission();
  },
  Viewfinder,
};
