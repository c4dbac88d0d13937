import { useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import type {
  Camera,
  CameraPermission,
  ViewfinderProps,
} from '../../src/services/camera';
import { defineFakeSetting } from '../fakes/controls';
import { SAMPLE_SCENE_SVG } from './sampleScene';

const SCENE_URI = `data:image/svg+xml;base64,${btoa(SAMPLE_SCENE_SVG)}`;

const cameraSetting = defineFakeSetting('Camera', [
  'granted',
  'undetermined',
  'denied',
  'unavailable',
]);

function getPermission(): CameraPermission {
  const value = cameraSetting.getValue();
  return value === 'unavailable' ? 'granted' : value;
}

async function renderSceneAsJpeg(): Promise<string> {
  const image = document.createElement('img');
  image.src = SCENE_URI;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d')!.drawImage(image, 0, 0);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg' }),
  );
}

function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => ({
      uri: await renderSceneAsJpeg(),
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
    }),
  }));
  useEffect(() => {
    if (cameraSetting.getValue() === 'unavailable') {
      onError();
    } else {
      onReady();
    }
  }, [onReady, onError]);
  return <Image source={{ uri: SCENE_URI }} style={StyleSheet.absoluteFill} />;
}

export const fakeCamera: Camera = {
  getPermission,
  async requestPermission() {
    if (cameraSetting.getValue() === 'undetermined') {
      cameraSetting.setValue('granted');
    }
    return getPermission();
  },
  Viewfinder,
};
