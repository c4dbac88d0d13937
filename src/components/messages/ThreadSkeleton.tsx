import { StyleSheet, View } from 'react-native';
import { radii } from '../../styles/tokens';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

/** Bubbles at the bottom of the screen, where the newest messages will be. */
export function ThreadSkeleton() {
  return (
    <View style={styles.thread}>
      <Skeleton>
        <SkeletonBlock width="65%" height={42} radius={radii.sheet} />
        <View style={styles.ownRow}>
          <SkeletonBlock width="55%" height={64} radius={radii.sheet} />
        </View>
        <SkeletonBlock width="45%" height={42} radius={radii.sheet} />
        <View style={styles.ownRow}>
          <SkeletonBlock width="70%" height={42} radius={radii.sheet} />
        </View>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { marginTop: 'auto' },
  ownRow: { alignItems: 'flex-end' },
});
