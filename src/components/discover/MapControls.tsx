import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface MapControlsProps {
  filterCount: number;
  onOpenFilters: () => void;
  onOpenList: () => void;
}

/** The buttons that float over the top right corner of the map. */
export function MapControls({
  filterCount,
  onOpenFilters,
  onOpenList,
}: MapControlsProps) {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.controls]}>
      <IconButton
        icon="tune-variant"
        label={filterCount > 0 ? `Filters, ${filterCount} active` : 'Filters'}
        variant="floating"
        badgeCount={filterCount}
        onPress={onOpenFilters}
      />
      <Button
        isCompact
        variant="secondary"
        icon="format-list-bulleted"
        label="List"
        onPress={onOpenList}
        style={styles.listButton}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  controls: { position: 'absolute', top: spacing.md, right: spacing.lg },
  listButton: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
