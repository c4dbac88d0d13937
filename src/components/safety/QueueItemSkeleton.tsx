import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { radii, sizes } from '../../styles/tokens';
import { RowSkeleton, SkeletonBlock } from '../common/Skeleton';
import { Surface } from '../common/Surface';

/** The card of a moderation queue: a heading row, the content and two buttons. */
export function QueueItemSkeleton() {
  return (
    <Surface style={layout.wideStack}>
      <RowSkeleton />
      <SkeletonBlock height={64} radius={radii.input} />
      <SkeletonBlock width="45%" height={11} />
      <View style={layout.row}>
        <ButtonSkeleton />
        <ButtonSkeleton />
      </View>
    </Surface>
  );
}

function ButtonSkeleton() {
  return (
    <View style={layout.fill}>
      <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
    </View>
  );
}
