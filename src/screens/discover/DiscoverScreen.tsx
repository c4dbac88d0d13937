import { useState } from 'react';
import { View } from 'react-native';
import type { DiscoverSegment } from '../../api/generated';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { FloatingButton } from '../../components/common/FloatingButton';
import { Screen } from '../../components/common/Screen';
import {
  countFilters,
  DiscoverFilterButton,
  NO_FILTERS,
} from '../../components/discover/DiscoverFilterButton';
import { DiscoverList } from '../../components/discover/DiscoverList';
import { DiscoverMap } from '../../components/discover/DiscoverMap';
import { SEGMENT_ORDER, SEGMENTS } from '../../components/discover/segments';
import { TabHeader } from '../../components/shell/TabHeader';
import { useSearchArea } from '../../hooks/useSearchArea';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

export function DiscoverScreen() {
  const styles = useStyles();
  const { params, origin } = useSearchArea();
  const [segment, setSegment] = useState<DiscoverSegment>('runners');
  const [selectedFilters, setSelectedFilters] = useState(NO_FILTERS);
  const [isMapVisible, setIsMapVisible] = useState(false);
  const { hasLevel } = SEGMENTS[segment];
  const filters = hasLevel
    ? selectedFilters
    : { ...selectedFilters, levels: [] };
  const search = { ...params, ...filters, segment };

  return (
    <Screen>
      <TabHeader title="Discover" hasSearchArea />
      <View style={styles.controls}>
        <View role="radiogroup" aria-label="What to find" style={layout.fill}>
          <ChipRow>
            {SEGMENT_ORDER.map(value => (
              <Chip
                key={value}
                role="radio"
                label={SEGMENTS[value].label}
                isSelected={value === segment}
                onPress={() => setSegment(value)}
              />
            ))}
          </ChipRow>
        </View>
        <DiscoverFilterButton
          filters={filters}
          hasLevel={hasLevel}
          onChange={setSelectedFilters}
        />
      </View>
      {isMapVisible && origin ? (
        <View style={layout.fill}>
          <DiscoverMap search={search} origin={origin} />
          <Button
            isCompact
            variant="secondary"
            icon="format-list-bulleted"
            label="List"
            onPress={() => setIsMapVisible(false)}
            style={styles.listButton}
          />
        </View>
      ) : (
        <View style={layout.fill}>
          <DiscoverList
            search={search}
            onClearFilters={
              countFilters(filters) > 0
                ? () => setSelectedFilters(NO_FILTERS)
                : undefined
            }
          />
          {origin && (
            <FloatingButton
              icon="map-outline"
              label="Map"
              onPress={() => setIsMapVisible(true)}
            />
          )}
        </View>
      )}
    </Screen>
  );
}

const useStyles = defineStyles(colors => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    paddingBottom: spacing.xs,
  },
  listButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.lg,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
