import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import { Divider } from '../common/Divider';
import { SkeletonBlock } from '../common/Skeleton';
import { Surface } from '../common/Surface';

export function RunListItemSkeleton() {
  return (
    <Surface style={layout.stack}>
      <View style={layout.wideRow}>
        <View style={[layout.fill, layout.stack]}>
          <SkeletonBlock width="20%" />
          <SkeletonBlock width="75%" height={18} />
          <SkeletonBlock width="55%" height={12} />
          <SkeletonBlock width="85%" height={12} />
        </View>
        <SkeletonBlock width={72} height={72} radius={radii.input} />
      </View>
      <Divider />
      <SkeletonBlock width="40%" height={24} radius={radii.pill} />
    </Surface>
  );
}
