import { useCallback, useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import type { CameraPosition, ViewfinderHandle } from '../../services/camera';
import type { LocalFile } from '../../services/files';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { opacities, radii, sizes, spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const SHUTTER_SIZE = 76;

type CaptureStatus = 'starting' | 'ready' | 'capturing' | 'failed';

interface PhotoCaptureProps {
  initialPosition: CameraPosition;
  onUsePhoto: (file: LocalFile) => void;
}

/** The viewfinder with its controls, then the captured photo to keep or retake. */
export function PhotoCapture({
  initialPosition,
  onUsePhoto,
}: PhotoCaptureProps) {
  const styles = useStyles();
  const { Viewfinder } = useServices().camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [position, setPosition] = useState(initialPosition);
  const [status, setStatus] = useState<CaptureStatus>('starting');
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const handleReady = useCallback(() => setStatus('ready'), []);
  const handleError = useCallback(() => setStatus('failed'), []);

  function restartCamera(newPosition = position): void {
    setPhoto(null);
    setPosition(newPosition);
    setStatus('starting');
  }

  function switchCamera(): void {
    restartCamera(position === 'back' ? 'front' : 'back');
  }

  function capturePhoto(): void {
    setStatus('capturing');
    viewfinderRef.current?.capturePhoto().then(setPhoto, handleError);
  }

  if (photo) {
    return (
      <>
        <View style={styles.frame}>
          <Image
            accessibilityLabel="Your photo"
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={[layout.wideRow, styles.controls]}>
          <Button
            label="Retake"
            variant="secondary"
            onPress={restartCamera}
            style={styles.reviewButton}
          />
          <Button
            label="Use photo"
            onPress={() => onUsePhoto(photo)}
            style={styles.reviewButton}
          />
        </View>
      </>
    );
  }
  if (status === 'failed') {
    return (
      <ScrollView>
        <EmptyView
          icon="camera-off-outline"
          title="The camera isn’t available"
          message="Another app may be using it. You can also go back and choose a photo from your gallery."
        >
          <Button label="Try again" onPress={restartCamera} />
          <Button
            label="Switch camera"
            variant="secondary"
            onPress={switchCamera}
          />
        </EmptyView>
      </ScrollView>
    );
  }
  return (
    <>
      <View style={styles.frame}>
        <Viewfinder
          key={position}
          ref={viewfinderRef}
          position={position}
          onReady={handleReady}
          onError={handleError}
        />
      </View>
      <View style={[layout.row, styles.controls]}>
        <View style={styles.spacer} />
        <Touchable
          aria-label="Take photo"
          disabled={status !== 'ready'}
          onPress={capturePhoto}
          style={[styles.shutter, status !== 'ready' && styles.disabled]}
        >
          <View style={styles.shutterCentre} />
        </Touchable>
        <IconButton
          icon="camera-flip-outline"
          label="Switch camera"
          variant="outlined"
          isDisabled={status === 'capturing'}
          onPress={switchCamera}
        />
      </View>
    </>
  );
}

const useStyles = defineStyles(colors => ({
  // The photo's aspect ratio, so that the viewfinder shows what is captured.
  frame: {
    aspectRatio: 3 / 4,
    flexShrink: 1,
    width: '100%',
    alignSelf: 'center',
    marginVertical: 'auto',
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  controls: {
    minHeight: SHUTTER_SIZE + 2 * spacing.xl,
    paddingHorizontal: spacing.lg,
    justifyContent: 'space-around',
  },
  reviewButton: { flex: 1, paddingHorizontal: spacing.md },
  spacer: { width: sizes.touchTarget },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.primary,
  },
  shutterCentre: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.onPhoto,
  },
  disabled: { opacity: opacities.disabled },
}));
