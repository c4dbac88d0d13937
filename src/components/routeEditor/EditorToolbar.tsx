import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';

interface EditorToolbarProps {
  isEmpty: boolean;
  isFollowingPaths: boolean;
  onClose: () => void;
  onFollowPathsToggle: () => void;
  onUndo: () => void;
  onClear: () => void;
  /** undefined disables the button. */
  onReturnToStart?: () => void;
  onLocate: () => void;
}

/** The controls that float over the map. Touches between them reach the map. */
export function EditorToolbar({
  isEmpty,
  isFollowingPaths,
  onClose,
  onFollowPathsToggle,
  onUndo,
  onClear,
  onReturnToStart,
  onLocate,
}: EditorToolbarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.toolbar, { top: insets.top + spacing.md }]}>
      <IconButton
        variant="floating"
        icon="close"
        label="Close"
        onPress={onClose}
      />
      <View style={styles.chipBackdrop}>
        <Chip
          icon={isFollowingPaths ? 'magnet-on' : 'magnet'}
          label="Follow paths"
          isSelected={isFollowingPaths}
          onPress={onFollowPathsToggle}
        />
      </View>
      <View style={styles.column}>
        <IconButton
          variant="floating"
          icon="undo"
          label="Undo"
          isDisabled={isEmpty}
          onPress={onUndo}
        />
        <IconButton
          variant="floating"
          icon="trash-can-outline"
          label="Clear"
          isDisabled={isEmpty}
          onPress={onClear}
        />
        <IconButton
          variant="floating"
          icon="backup-restore"
          label="Back to start"
          isDisabled={!onReturnToStart}
          onPress={() => onReturnToStart?.()}
        />
        <IconButton
          variant="floating"
          icon="crosshairs-gps"
          label="Go to my location"
          onPress={onLocate}
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  toolbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
  chipBackdrop: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
