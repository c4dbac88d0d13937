import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GroupDetail } from '../../api/generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { PaginatedList } from '../common/PaginatedList';

export interface GroupTabProps {
  group: GroupDetail;
  /** The overview and the tab switcher, which scroll with the list. */
  header: ReactElement;
  refetchGroup: () => unknown;
}

type GroupTabListProps<Item extends { id: string }> = Omit<
  ComponentProps<typeof PaginatedList<Item>>,
  'header'
> & {
  refetchGroup: () => unknown;
  /** The content above the items. */
  children: ReactNode;
};

/** A tab's list. Pulling to refresh, or returning to the screen, also refetches the group. */
export function GroupTabList<Item extends { id: string }>({
  query,
  refetchGroup,
  children,
  ...listProps
}: GroupTabListProps<Item>) {
  return (
    <PaginatedList
      {...listProps}
      query={{
        ...query,
        refetch: () => Promise.all([refetchGroup(), query.refetch()]),
      }}
      header={
        <View style={[layout.screenPadding, styles.header]}>{children}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
