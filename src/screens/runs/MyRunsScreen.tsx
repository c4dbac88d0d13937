import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OwnRunCategory } from '../../api/generated';
import { useOwnRunPagesInfiniteQuery } from '../../api/runPages';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import type { IconName } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { renderRunByDay } from '../../components/runList/renderRunByDay';
import { RunListItemSkeleton } from '../../components/runList/RunListItemSkeleton';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/tokens';

const CATEGORY_OPTIONS: { value: OwnRunCategory; label: string }[] = [
  { value: 'going', label: 'Going' },
  { value: 'waitlisted', label: 'Waitlisted' },
  { value: 'organising', label: 'Organising' },
  { value: 'past', label: 'Past' },
];

const EMPTY_STATES: Record<
  OwnRunCategory,
  { icon: IconName; title: string; message: string }
> = {
  going: {
    icon: 'calendar-search',
    title: 'No runs coming up',
    message: 'Join a run and it shows up here.',
  },
  waitlisted: {
    icon: 'timer-sand',
    title: 'You’re not waiting for a place',
    message:
      'When a run is full, join its waitlist and you move in if someone leaves.',
  },
  organising: {
    icon: 'flag-variant-outline',
    title: 'Nothing planned yet',
    message: 'Pick a time and a meeting point, and let others join you.',
  },
  past: {
    icon: 'flag-checkered',
    title: 'No past runs yet',
    message: 'The runs you’ve been on are kept here.',
  },
};

export function MyRunsScreen({ navigation }: ScreenProps<'MyRuns'>) {
  const [category, setCategory] = useState<OwnRunCategory>('going');
  const query = useOwnRunPagesInfiniteQuery({ category });
  const openPlanRun = () => navigation.navigate('PlanRun');

  return (
    <Screen>
      <ScreenHeader title="My runs">
        <IconButton icon="plus" label="Plan run" onPress={openPlanRun} />
      </ScreenHeader>
      <View style={styles.categories}>
        <SegmentedControl
          label="Runs to show"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
      </View>
      <PaginatedList
        key={category}
        query={query}
        renderItem={renderRunByDay}
        ItemSkeleton={RunListItemSkeleton}
        emptyView={
          <EmptyView {...EMPTY_STATES[category]}>
            {category === 'organising' ? (
              <Button label="Plan a run" onPress={openPlanRun} />
            ) : (
              <Button
                label="Find a run"
                onPress={() => navigation.popTo('Tabs', { screen: 'Runs' })}
              />
            )}
          </EmptyView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
