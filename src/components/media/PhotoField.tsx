import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoUploads } from '../../hooks/usePhotoUploads';
import { useServices } from '../../services';
import { radii, spacing } from '../../styles/tokens';
import { useDialogs } from '../common/DialogProvider';
import { Field, type FieldProps } from '../common/Field';
import { TextButton } from '../common/TextButton';
import { useToast } from '../common/ToastProvider';
import { CameraModal } from './CameraModal';
import { AddPhotoTile, PhotoTile } from './PhotoTile';

const SMALL_TILE_SIZE = 88;

type PhotoShape = 'round' | 'square' | 'wide';

interface PhotoFieldProps extends FieldProps {
  /** From usePhotoUploads. With a maxCount above 1, the field is a grid. */
  uploads: PhotoUploads;
  /** The shape of a single photo: round for a person, square for a logo, wide for a post. */
  shape?: PhotoShape;
}

/** Adds photos from the camera or the gallery. It opens a dialog, so it cannot be in a Sheet. */
export function PhotoField({
  uploads,
  shape = 'wide',
  error,
  ...fieldProps
}: PhotoFieldProps) {
  const { items, maxCount, addFiles, removePhoto } = uploads;
  const { photoPicker } = useServices();
  const { showMenu } = useDialogs();
  const showToast = useToast();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const isGrid = maxCount > 1;
  const isSmall = !isGrid && shape !== 'wide';
  const tileStyle = isGrid ? styles.gridTile : styles[shape];
  const failedUpload = items.find(item => item.status === 'failed');

  async function pickFromGallery(): Promise<void> {
    try {
      addFiles(
        await photoPicker.pickPhotos(isGrid ? maxCount - items.length : 1),
      );
    } catch {
      showToast('We couldn’t open that photo. Try another one.', 'error');
    }
  }

  function showSources(): void {
    showMenu('Add a photo', [
      {
        label: 'Take a photo',
        icon: 'camera-outline',
        onPress: () => setIsCameraOpen(true),
      },
      {
        label: 'Choose from gallery',
        icon: 'image-multiple-outline',
        onPress: pickFromGallery,
      },
    ]);
  }

  return (
    <Field {...fieldProps} error={failedUpload?.message ?? error}>
      <View style={isGrid ? styles.grid : styles.single}>
        {items.map((item, index) => (
          <PhotoTile
            key={item.key}
            upload={item}
            name={isGrid ? `photo ${index + 1}` : 'photo'}
            isSmall={isSmall}
            onRemove={() => removePhoto(item.key)}
            style={tileStyle}
          />
        ))}
        {items.length < maxCount && (
          <AddPhotoTile
            onPress={showSources}
            style={!isGrid && shape === 'wide' ? styles.emptyWide : tileStyle}
          />
        )}
        {isSmall && items.length > 0 && (
          <TextButton label="Change photo" onPress={showSources} />
        )}
      </View>
      {isCameraOpen && (
        <CameraModal
          initialPosition={!isGrid && shape === 'round' ? 'front' : 'back'}
          onUsePhoto={file => {
            setIsCameraOpen(false);
            addFiles([file]);
          }}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Field>
  );
}

const smallTile = { width: SMALL_TILE_SIZE, height: SMALL_TILE_SIZE };

const styles = StyleSheet.create({
  single: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  round: { ...smallTile, borderRadius: radii.pill },
  square: { ...smallTile, borderRadius: radii.card },
  wide: { flex: 1, aspectRatio: 3 / 2, borderRadius: radii.card },
  emptyWide: { flex: 1, height: SMALL_TILE_SIZE, borderRadius: radii.card },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  gridTile: { width: '48.75%', aspectRatio: 4 / 3, borderRadius: radii.input },
});
