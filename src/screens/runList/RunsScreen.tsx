import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { FilteredRunList } from '../../components/runList/FilteredRunList';
import { listActiveFilters } from '../../components/runList/filterValues';
import { NameSearchResults } from '../../components/runList/NameSearchResults';
import { QuickFilterChips } from '../../components/runList/QuickFilterChips';
import {
  ALL_FILTERS_CONTENT,
  RunFilterSheet,
  type FilterSheetContent,
} from '../../components/runList/RunFilterSheet';
import { TabHeader } from '../../components/shell/TabHeader';
import { useTextWidth } from '../../hooks/useTextWidth';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 350;

export function RunsScreen() {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [sheetContent, setSheetContent] = useState<FilterSheetContent | null>(
    null,
  );
  const activeFilterCount = useAppSelector(
    state => listActiveFilters(state.runFilters).length,
  );
  const textWidth = useTextWidth();
  const isNarrow = textWidth < MIN_WIDTH_FOR_FULL_PLACEHOLDER;
  const isSearching = searchText.trim() !== '';

  return (
    <Screen>
      <TabHeader title="Runs & Events" hasSearchArea />
      <View style={[layout.row, styles.searchBar]}>
        <SearchField
          placeholder={
            isNarrow ? 'Search runs and clubs' : 'Search runs, races and clubs'
          }
          value={searchText}
          onChangeText={setSearchText}
          style={layout.fill}
        />
        {!isSearching && (
          <IconButton
            icon="tune-variant"
            variant="outlined"
            label={
              activeFilterCount
                ? `Filters, ${activeFilterCount} active`
                : 'Filters'
            }
            badgeCount={activeFilterCount}
            onPress={() => setSheetContent(ALL_FILTERS_CONTENT)}
          />
        )}
      </View>
      <View style={layout.fill}>
        {/* The list stays mounted under the search results and keeps its scroll position. */}
        <View aria-hidden={isSearching} style={layout.fill}>
          <QuickFilterChips onOpenSheet={setSheetContent} />
          <FilteredRunList />
        </View>
        {isSearching && (
          <View style={[StyleSheet.absoluteFill, styles.searchResults]}>
            <NameSearchResults
              text={searchText.trim()}
              onClear={() => setSearchText('')}
            />
          </View>
        )}
      </View>
      {sheetContent && (
        <RunFilterSheet
          content={sheetContent}
          onClose={() => setSheetContent(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = defineStyles(colors => ({
  searchBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs / 2 },
  searchResults: { backgroundColor: colors.background },
}));
