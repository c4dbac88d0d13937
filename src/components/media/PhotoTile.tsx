import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import type { PhotoUpload } from '../../hooks/usePhotoUploads';
import { defineStyles, useAppTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface PhotoTileProps {
  upload: PhotoUpload;
  /** Completes the accessible labels, as in "Remove photo 2". */
  name: string;
  /** Moves the remove button onto the corner, clear of the retry button. */
  isSmall: boolean;
  onRemove: () => void;
  /** The size and the corner radius. */
  style: ViewStyle;
}

export function PhotoTile({
  upload,
  name,
  isSmall,
  onRemove,
  style,
}: PhotoTileProps) {
  const styles = useStyles();
  return (
    <View style={style}>
      <View style={[styles.frame, { borderRadius: style.borderRadius }]}>
        <Image
          accessibilityLabel={`Preview of ${name}`}
          source={{ uri: upload.previewUri }}
          style={StyleSheet.absoluteFill}
        />
        <UploadOverlay upload={upload} name={name} />
      </View>
      <Touchable
        aria-label={`Remove ${name}`}
        onPress={onRemove}
        style={[styles.removeButton, isSmall && styles.cornerRemoveButton]}
      >
        <View style={styles.removeBadge}>
          <Icon name="close" size={16} />
        </View>
      </Touchable>
    </View>
  );
}

function UploadOverlay({
  upload,
  name,
}: Pick<PhotoTileProps, 'upload' | 'name'>) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  if (upload.status === 'uploaded') {
    return null;
  }
  if (upload.status === 'uploading') {
    return (
      <View style={styles.overlay}>
        <ActivityIndicator
          accessible
          aria-label={`Uploading ${name}`}
          color={colors.onPhoto}
        />
      </View>
    );
  }
  return upload.retry ? (
    <Touchable
      aria-label={`Retry ${name}`}
      onPress={upload.retry}
      style={[styles.overlay, styles.failedOverlay]}
    >
      <Icon name="refresh" size={26} color="error" />
      <AppText variant="caption" color="error">
        Retry
      </AppText>
    </Touchable>
  ) : (
    <View style={[styles.overlay, styles.failedOverlay]}>
      <Icon name="image-broken-variant" size={28} color="error" />
    </View>
  );
}

interface AddPhotoTileProps {
  onPress: () => void;
  style: ViewStyle;
}

export function AddPhotoTile({ onPress, style }: AddPhotoTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label="Add photo"
      onPress={onPress}
      style={[styles.addTile, style]}
    >
      <Icon name="camera-plus-outline" size={26} color="accentForeground" />
      <AppText
        variant="caption"
        color="accentForeground"
        maxFontSizeMultiplier={1.2}
      >
        Add photo
      </AppText>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = defineStyles(colors => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  overlay: { ...centred, flex: 1, backgroundColor: colors.scrim },
  failedOverlay: { backgroundColor: colors.errorContainer, opacity: 0.94 },
  removeButton: {
    ...centred,
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  cornerRemoveButton: { top: -spacing.md, right: -spacing.md },
  removeBadge: {
    ...centred,
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  addTile: {
    ...centred,
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentForeground,
    backgroundColor: colors.primaryContainer,
  },
}));
