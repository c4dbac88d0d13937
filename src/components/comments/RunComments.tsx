import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RunSummary } from '../../api/generated';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SectionHeader } from '../common/SectionHeader';
import { RowSkeleton } from '../common/Skeleton';
import { TextButton } from '../common/TextButton';
import { Touchable } from '../common/Touchable';
import { CommentItem } from './CommentItem';
import { useCommentRows } from './useCommentRows';

const PREVIEW_COUNT = 3;
const PREVIEW_LINE_COUNT = 4;

interface RunCommentsProps {
  run: Pick<RunSummary, 'id'>;
}

/** The section of Run detail with the latest comments. */
export function RunComments({ run: { id: runId } }: RunCommentsProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { query, rows, totalCount } = useCommentRows(runId);
  useRefetchOnFocus(query);

  function renderPlaceholder(): ReactNode {
    if (query.currentData) {
      return (
        <AppText color="onSurfaceVariant">
          No comments yet. Ask a question or say hello.
        </AppText>
      );
    }
    if (query.error === undefined || query.isFetching) {
      return <RowSkeleton />;
    }
    return (
      <View style={layout.row}>
        <AppText color="onSurfaceVariant" style={layout.fill}>
          The comments didn’t load.
        </AppText>
        <TextButton
          label="Try again"
          accessibilityLabel="Load the comments again"
          onPress={query.refetch}
        />
      </View>
    );
  }

  return (
    <View style={layout.stack}>
      <SectionHeader
        title="Comments"
        detail={totalCount ? String(totalCount) : null}
        action={
          rows.length > 0 && (
            <TextButton
              label="See all"
              accessibilityLabel="See all comments"
              onPress={() => navigation.navigate('Comments', { runId })}
            />
          )
        }
      />
      <View>
        {rows.length === 0 && renderPlaceholder()}
        {rows
          .slice(0, PREVIEW_COUNT)
          .reverse()
          .map(row => (
            <CommentItem
              key={row.key}
              runId={runId}
              row={row}
              numberOfLines={PREVIEW_LINE_COUNT}
            />
          ))}
      </View>
      <Touchable
        onPress={() =>
          navigation.navigate('Comments', { runId, isComposing: true })
        }
        style={[layout.row, styles.prompt]}
      >
        <Icon name="comment-outline" size={20} color="onSurfaceVariant" />
        <AppText color="onSurfaceVariant">Add a comment</AppText>
      </Touchable>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  prompt: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
