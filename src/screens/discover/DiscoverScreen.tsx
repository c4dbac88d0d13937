import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { View } from 'react-native';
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
import type { TabParamList } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';

export function DiscoverScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Discover'>) {
  const styles = useStyles();
  const { params, origin } = useSearchArea();
  // A deep link can carry any text as the segment.
  const segment =
    SEGMENT_ORDER.find(value => value === route.params?.segment) ?? 'runners';
  const [selectedFilters, setSelectedFilters] = useState(NO_FILTERS);
  const [isMapVisible, setIsMapVisible] = useState(false);
  const { hasLevel } = SEGMENTS[segment];
  const filters = hasLevel
    ? selectedFilters
    : { ...selectedFilters, levels: [] };
  const search = { ...params, ...filters, segment };

  const filterButton = (
    <DiscoverFilterButton
      filters={filters}
      hasLevel={hasLevel}
      isOverMap={isMapVisible}
      onChange={setSelectedFilters}
    />
  );

  return (
    <Screen>
      <TabHeader title="Discover" hasSearchArea />
      <View role="radiogroup" aria-label="What to find">
        <ChipRow>
          {SEGMENT_ORDER.map(value => (
            <Chip
              key={value}
              role="radio"
              label={SEGMENTS[value].label}
              isSelected={value === segment}
              onPress={() => navigation.setParams({ segment: value })}
            />
          ))}
        </ChipRow>
      </View>
      {isMapVisible && origin ? (
        <DiscoverMap search={search} origin={origin}>
          {filterButton}
          <Button
            isCompact
            variant="secondary"
            icon="format-list-bulleted"
            label="List"
            onPress={() => setIsMapVisible(false)}
            style={styles.listButton}
          />
        </DiscoverMap>
      ) : (
        <View style={layout.fill}>
          <DiscoverList
            search={search}
            filterButton={filterButton}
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
  listButton: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
