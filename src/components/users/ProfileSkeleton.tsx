import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { PROFILE_AVATAR_SIZE } from './ProfileSummary';

/** The shape of ProfileSummary. */
export function ProfileSkeleton() {
  return (
    <Skeleton>
      <View style={layout.wideRow}>
        <SkeletonBlock
          width={PROFILE_AVATAR_SIZE}
          height={PROFILE_AVATAR_SIZE}
          radius={radii.pill}
        />
        <View style={[layout.fill, layout.stack]}>
          <SkeletonBlock width="70%" height={24} />
          <SkeletonBlock width="50%" height={11} />
        </View>
      </View>
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
      <SkeletonBlock height={68} radius={radii.card} />
    </Skeleton>
  );
}
