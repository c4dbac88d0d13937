import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscoverPagesInfiniteQuery } from '../../api/discoverPages';
import type { ListDiscoverPinsApiArg } from '../../api/generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { EmailConfirmationPrompt } from '../accounts/EmailConfirmationPrompt';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';
import { ListRow } from '../common/ListRow';
import { PaginatedList } from '../common/PaginatedList';
import { WidenAreaButton } from '../towns/WidenAreaButton';
import { DiscoverListItem } from './DiscoverListItem';
import { SEGMENTS } from './segments';

interface DiscoverListProps {
  search: ListDiscoverPinsApiArg;
  filterButton: ReactNode;
  /** Set while a filter is active. */
  onClearFilters?: () => void;
}

export function DiscoverList({
  search,
  filterButton,
  onClearFilters,
}: DiscoverListProps) {
  const navigation = useNavigation();
  const query = useDiscoverPagesInfiniteQuery(search);
  const { plural, icon } = SEGMENTS[search.segment];
  const isGroupSegment = search.segment === 'groups';
  const openGroupForm = () => navigation.navigate('CreateGroup');

  return (
    <PaginatedList
      key={search.segment}
      query={query}
      header={
        <View style={[layout.screenPadding, styles.header]}>
          <EmailConfirmationPrompt />
          {isGroupSegment ? (
            <ListRow
              icon="account-multiple-plus-outline"
              title="Start a group"
              subtitle="Gather runners at your pace"
              action={filterButton}
              onPress={openGroupForm}
            />
          ) : (
            <ListRow
              icon="tag-outline"
              title="Classifieds"
              subtitle="Buy and sell running gear"
              action={filterButton}
              onPress={() => navigation.navigate('Classifieds')}
            />
          )}
        </View>
      }
      renderItem={item => <DiscoverListItem item={item} />}
      emptyView={
        <EmptyView
          icon={icon}
          title={
            onClearFilters ? `No ${plural} match` : `No ${plural} here yet`
          }
          message="Look a little farther out, or try another town."
        >
          <WidenAreaButton />
          {onClearFilters && (
            <Button
              label="Clear filters"
              variant="secondary"
              onPress={onClearFilters}
            />
          )}
        </EmptyView>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm, gap: spacing.sm },
});
