import { StyleSheet, View } from 'react-native';
import { ACTIVITY_OPTIONS } from '../../config/activities';
import { LEVEL_OPTIONS } from '../../config/levels';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatSelection } from '../../utils/selection';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import type { DiscoverFilters } from './discoverFilters';

interface FilterChipProps {
  title: string;
  selection: string;
  onPress: () => void;
}

function FilterChip({ title, selection, onPress }: FilterChipProps) {
  return (
    <Chip
      role="button"
      label={selection || title}
      accessibilityLabel={`${title}: ${selection || 'Any'}`}
      isSelected={selection !== ''}
      onPress={onPress}
    />
  );
}

interface DiscoverToolbarProps {
  filters: DiscoverFilters;
  hasLevel: boolean;
  onOpenFilters: () => void;
  /** undefined while the map has no origin to centre on. */
  onOpenMap: (() => void) | undefined;
}

/** The row above the list: the filters with their values, and the switch to the map. */
export function DiscoverToolbar({
  filters,
  hasLevel,
  onOpenFilters,
  onOpenMap,
}: DiscoverToolbarProps) {
  return (
    <View style={styles.toolbar}>
      <View style={layout.fill}>
        <ChipRow>
          <FilterChip
            title="Activity"
            selection={formatSelection(ACTIVITY_OPTIONS, filters.activities)}
            onPress={onOpenFilters}
          />
          {hasLevel && (
            <FilterChip
              title="Level"
              selection={formatSelection(LEVEL_OPTIONS, filters.levels)}
              onPress={onOpenFilters}
            />
          )}
        </ChipRow>
      </View>
      {onOpenMap && (
        <Button
          isCompact
          variant="secondary"
          icon="map-outline"
          label="Map"
          onPress={onOpenMap}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.lg,
  },
});
