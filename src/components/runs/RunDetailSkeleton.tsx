import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { MAP_HEIGHT } from './RunDetailContent';
import { TOOLBAR_HEIGHT } from './RunToolbar';

function FactSkeleton() {
  return (
    <View style={layout.wideRow}>
      <SkeletonBlock width={40} height={40} radius={radii.input} />
      <View style={[layout.fill, layout.stack]}>
        <SkeletonBlock width="50%" />
        <SkeletonBlock width="35%" height={11} />
      </View>
    </View>
  );
}

/** The map, badges, title, figures, start, meeting point and elevation profile. */
export function RunDetailSkeleton() {
  return (
    <>
      <SkeletonBlock
        height={MAP_HEIGHT - TOOLBAR_HEIGHT - radii.sheet}
        radius={0}
      />
      <Skeleton>
        <View style={layout.row}>
          <SkeletonBlock width={64} height={22} radius={radii.pill} />
          <SkeletonBlock width={48} height={22} radius={radii.pill} />
        </View>
        <SkeletonBlock width="65%" height={26} />
        <SkeletonBlock height={64} radius={radii.card} />
        <FactSkeleton />
        <FactSkeleton />
        <SkeletonBlock width="30%" height={18} />
        <SkeletonBlock height={88} radius={radii.input} />
      </Skeleton>
    </>
  );
}
