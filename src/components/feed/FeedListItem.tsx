import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FeedItem, RunType } from '../../api/generated';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Divider } from '../common/Divider';
import { RowSkeleton, SkeletonBlock } from '../common/Skeleton';
import { RunListItem } from '../runList/RunListItem';
import { FeedAuthorRow } from './FeedAuthorRow';
import { PostContent } from './PostContent';
import { PostMenuButton } from './PostMenuButton';

const RUN_HEADLINES: Record<RunType, string> = {
  group_run: 'Planned a run',
  race: 'Announced a race',
  event: 'Announced an event',
};

interface FeedListItemProps {
  item: FeedItem;
}

export const FeedListItem = memo(function FeedListItem({
  item,
}: FeedListItemProps) {
  const { author, post, run, isWeekly, createdAt } = item;
  const headline =
    run && (isWeekly ? 'Started a weekly run' : RUN_HEADLINES[run.type]);
  return (
    <View style={layout.wideStack}>
      <View style={styles.content}>
        <FeedAuthorRow
          author={author}
          subtitle={joinDetails(headline, formatElapsedTime(createdAt))}
          action={post && <PostMenuButton post={post} />}
        />
        {/* The key resets the content's state when the list recycles this row. */}
        {post && <PostContent key={post.id} post={post} />}
        {run && <RunListItem run={run} hasDate />}
      </View>
      <Divider />
    </View>
  );
});

export function FeedItemSkeleton() {
  return (
    <View style={styles.skeleton}>
      <RowSkeleton />
      <SkeletonBlock width="90%" />
      <SkeletonBlock height={140} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  skeleton: { gap: spacing.md, paddingBottom: spacing.md },
});
