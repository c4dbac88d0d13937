import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import {
  countFilters,
  NO_FILTERS,
} from '../../components/discover/discoverFilters';
import { DiscoverFilterSheet } from '../../components/discover/DiscoverFilterSheet';
import { DiscoverList } from '../../components/discover/DiscoverList';
import { DiscoverMap } from '../../components/discover/DiscoverMap';
import { DiscoverToolbar } from '../../components/discover/DiscoverToolbar';
import { MapControls } from '../../components/discover/MapControls';
import { SEGMENT_OPTIONS, SEGMENTS } from '../../components/discover/segments';
import { TabHeader } from '../../components/shell/TabHeader';
import { useSearchArea } from '../../hooks/useSearchArea';
import type { TabParamList } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

export function DiscoverScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Discover'>) {
  const { params, origin } = useSearchArea();
  // A deep link can carry any text as the segment.
  const segment =
    SEGMENT_OPTIONS.find(option => option.value === route.params?.segment)
      ?.value ?? 'runners';
  const [selectedFilters, setSelectedFilters] = useState(NO_FILTERS);
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const [isMapVisible, setIsMapVisible] = useState(false);
  const { hasLevel } = SEGMENTS[segment];
  const filters = hasLevel
    ? selectedFilters
    : { ...selectedFilters, levels: [] };
  const filterCount = countFilters(filters);
  const search = { ...params, ...filters, segment };
  const openFilters = () => setIsFilterSheetVisible(true);

  return (
    <Screen>
      <TabHeader title="Discover" hasSearchArea />
      <View style={[layout.screenPadding, styles.segments]}>
        <SegmentedControl
          label="What to find"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={value => navigation.setParams({ segment: value })}
        />
      </View>
      {isMapVisible && origin ? (
        <DiscoverMap search={search} origin={origin}>
          <MapControls
            filterCount={filterCount}
            onOpenFilters={openFilters}
            onOpenList={() => setIsMapVisible(false)}
          />
        </DiscoverMap>
      ) : (
        <>
          <DiscoverToolbar
            filters={filters}
            hasLevel={hasLevel}
            onOpenFilters={openFilters}
            onOpenMap={origin && (() => setIsMapVisible(true))}
          />
          <DiscoverList
            search={search}
            onClearFilters={
              filterCount > 0 ? () => setSelectedFilters(NO_FILTERS) : undefined
            }
          />
        </>
      )}
      <DiscoverFilterSheet
        isVisible={isFilterSheetVisible}
        filters={selectedFilters}
        hasLevel={hasLevel}
        onChange={setSelectedFilters}
        onClose={() => setIsFilterSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { paddingBottom: spacing.sm } });
