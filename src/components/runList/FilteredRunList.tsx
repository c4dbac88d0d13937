import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRunPagesInfiniteQuery } from '../../api/runSearchPages';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { interleaveAds } from '../ads/interleaveAds';
import { FloatingButton } from '../common/FloatingButton';
import { LinkBanner } from '../common/LinkBanner';
import { PaginatedList } from '../common/PaginatedList';
import { EmptyRunList } from './EmptyRunList';
import { renderRunByDay } from './renderRunByDay';
import { RunListItem } from './RunListItem';
import { RunListItemSkeleton } from './RunListItemSkeleton';

/** The runs of the search area that pass the filters, below the promoted ones. */
export const FilteredRunList = memo(function FilteredRunList() {
  const navigation = useNavigation();
  const filters = useAppSelector(state => state.runFilters);
  const params = { ...useSearchArea().params, ...filters };
  const query = useRunPagesInfiniteQuery(params);
  const firstPage = query.currentData?.pages[0];
  // The empty and error states have their own primary button.
  const hasPlanButton = firstPage ? firstPage.items.length > 0 : !query.isError;

  return (
    <>
      <PaginatedList
        // A new search starts at the top.
        key={JSON.stringify(params)}
        query={query}
        renderItem={interleaveAds(renderRunByDay)}
        ItemSkeleton={RunListItemSkeleton}
        header={
          <View style={styles.header}>
            <LinkBanner
              icon="calendar-check-outline"
              title="My runs"
              detail="Upcoming and past"
              onPress={() => navigation.navigate('MyRuns')}
            />
            {firstPage?.promotedItems.map(run => (
              <RunListItem key={run.id} run={run} hasDate isPromoted />
            ))}
          </View>
        }
        emptyView={
          <EmptyRunList
            suggestion={firstPage?.suggestion ?? null}
            hasPromotedRuns={Boolean(firstPage?.promotedItems.length)}
          />
        }
      />
      {hasPlanButton && (
        <FloatingButton
          label="Plan run"
          onPress={() => navigation.navigate('PlanRun')}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
});
