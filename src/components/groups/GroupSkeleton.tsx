import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { radii, sizes } from '../../styles/tokens';
import { Skeleton, SkeletonBlock, SurfaceSkeleton } from '../common/Skeleton';
import { GROUP_TILE_SIZE } from './GroupOverview';

export function GroupSkeleton() {
  return (
    <Skeleton>
      <View style={layout.wideRow}>
        <SkeletonBlock
          width={GROUP_TILE_SIZE}
          height={GROUP_TILE_SIZE}
          radius={radii.input}
        />
        <View style={[layout.fill, layout.stack]}>
          <SkeletonBlock width="75%" height={24} />
          <SkeletonBlock width="90%" height={11} />
        </View>
      </View>
      <SkeletonBlock />
      <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
      <SurfaceSkeleton />
      <SurfaceSkeleton />
    </Skeleton>
  );
}
