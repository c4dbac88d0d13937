import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscoverPagesInfiniteQuery } from '../../api/discoverPages';
import type { ListDiscoverPinsApiArg } from '../../api/generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { EmailConfirmationPrompt } from '../accounts/EmailConfirmationPrompt';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';
import { LinkBanner } from '../common/LinkBanner';
import { PaginatedList } from '../common/PaginatedList';
import { SearchAreaSheet } from '../towns/SearchAreaSheet';
import { WidenAreaButton } from '../towns/WidenAreaButton';
import { SummaryCardSkeleton } from '../users/SummaryCardSkeleton';
import { DiscoverListItem } from './DiscoverListItem';
import { SEGMENTS } from './segments';

interface DiscoverListProps {
  search: ListDiscoverPinsApiArg;
  /** Set while a filter is active. */
  onClearFilters?: () => void;
}

export function DiscoverList({ search, onClearFilters }: DiscoverListProps) {
  const navigation = useNavigation();
  const query = useDiscoverPagesInfiniteQuery(search);
  // Not in the empty view, which unmounts as soon as the sheet changes the radius.
  const [isAreaSheetVisible, setIsAreaSheetVisible] = useState(false);
  const { plural, icon } = SEGMENTS[search.segment];

  const emptyView = onClearFilters ? (
    <EmptyView
      icon={icon}
      title={`No ${plural} match`}
      message="Try fewer filters or another area."
    >
      <WidenAreaButton />
      <Button
        label="Clear filters"
        variant="secondary"
        onPress={onClearFilters}
      />
    </EmptyView>
  ) : (
    <EmptyView
      icon={icon}
      title={`No ${plural} here yet`}
      message="You may find some in another area."
    >
      <WidenAreaButton />
      <Button
        label="Try another town"
        variant="secondary"
        onPress={() => setIsAreaSheetVisible(true)}
      />
    </EmptyView>
  );

  return (
    <>
      <PaginatedList
        key={search.segment}
        query={query}
        header={
          <View style={[layout.screenPadding, styles.header]}>
            <EmailConfirmationPrompt />
            {search.segment === 'groups' ? (
              <LinkBanner
                icon="account-multiple-plus-outline"
                title="Start a group"
                detail="Set your own pace"
                onPress={() => navigation.navigate('CreateGroup')}
              />
            ) : (
              <LinkBanner
                icon="tag-outline"
                title="Classifieds"
                detail="Buy and sell gear"
                onPress={() => navigation.navigate('Classifieds')}
              />
            )}
          </View>
        }
        renderItem={item => <DiscoverListItem item={item} />}
        ItemSkeleton={SummaryCardSkeleton}
        emptyView={emptyView}
      />
      <SearchAreaSheet
        isVisible={isAreaSheetVisible}
        onClose={() => setIsAreaSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md, gap: spacing.sm },
});
