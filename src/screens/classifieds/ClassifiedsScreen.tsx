import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClassifiedAdPagesInfiniteQuery } from '../../api/classifiedPages';
import type { ClassifiedCategory } from '../../api/generated';
import {
  ClassifiedAdTile,
  TileRowSkeleton,
} from '../../components/classifieds/ClassifiedAdTile';
import { SellBar } from '../../components/classifieds/SellBar';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { EmptyView } from '../../components/common/EmptyView';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { TextButton } from '../../components/common/TextButton';
import { SearchAreaButton } from '../../components/towns/SearchAreaButton';
import { WidenAreaButton } from '../../components/towns/WidenAreaButton';
import { CLASSIFIED_CATEGORY_OPTIONS } from '../../config/classifiedCategories';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchArea } from '../../hooks/useSearchArea';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

const CATEGORY_FILTERS = [
  { value: undefined, label: 'All' },
  ...CLASSIFIED_CATEGORY_OPTIONS,
];

export function ClassifiedsScreen({ navigation }: ScreenProps<'Classifieds'>) {
  const { params } = useSearchArea();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<ClassifiedCategory>();
  const searchQuery = useDebouncedValue(searchText.trim()) || undefined;
  const query = useClassifiedAdPagesInfiniteQuery({
    ...params,
    category,
    query: searchQuery,
  });
  const hasFilters = Boolean(category ?? searchQuery);

  function clearFilters(): void {
    setSearchText('');
    setCategory(undefined);
  }

  return (
    <Screen>
      <ScreenHeader title="Classifieds">
        <View style={styles.headerAction}>
          <TextButton
            label="My ads"
            onPress={() => navigation.navigate('MyClassifiedAds')}
          />
        </View>
      </ScreenHeader>
      <SearchField
        placeholder="Search shoes, watches, packs"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <View role="radiogroup" aria-label="Category">
        <ChipRow>
          {CATEGORY_FILTERS.map(({ value, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={value === category}
              onPress={() => setCategory(value)}
            />
          ))}
        </ChipRow>
      </View>
      <PaginatedList
        columnCount={2}
        query={query}
        header={
          <View style={[layout.screenPadding, styles.area]}>
            <SearchAreaButton />
          </View>
        }
        renderItem={ad => <ClassifiedAdTile ad={ad} />}
        ItemSkeleton={TileRowSkeleton}
        emptyView={
          <EmptyView
            icon="tag-search-outline"
            title={hasFilters ? 'No ads match' : 'Nothing for sale here yet'}
            message="Look a little farther out, or try another town."
          >
            <WidenAreaButton />
            {hasFilters && (
              <Button
                variant="secondary"
                label="Clear filters"
                onPress={clearFilters}
              />
            )}
          </EmptyView>
        }
      />
      <SellBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerAction: { paddingRight: spacing.sm },
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  area: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
