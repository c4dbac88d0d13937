import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FeedPost } from '../../api/generated';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';
import { ExpandablePhoto } from '../media/ExpandablePhoto';

// Above either limit, the text has more than COLLAPSED_LINE_COUNT lines on any phone.
const MAX_UNCOLLAPSED_LENGTH = 400;
const MAX_UNCOLLAPSED_LINE_COUNT = 8;
const COLLAPSED_LINE_COUNT = 5;

interface PostContentProps {
  post: FeedPost;
}

export function PostContent({ post: { text, photo } }: PostContentProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH ||
    text.split('\n').length > MAX_UNCOLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;
  return (
    <View style={layout.stack}>
      <View>
        <AppText
          selectable={!isCollapsed}
          numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        >
          {text}
        </AppText>
        {isCollapsed && (
          <View style={styles.readMore}>
            <TextButton label="Read more" onPress={() => setIsExpanded(true)} />
          </View>
        )}
      </View>
      {photo && (
        <ExpandablePhoto photos={[photo]} index={0} style={styles.photo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readMore: { alignSelf: 'flex-start' },
  photo: { aspectRatio: 3 / 2, borderRadius: radii.card },
});
