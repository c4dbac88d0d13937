import { layout } from '../../styles/layout';
import { RowSkeleton, SkeletonBlock } from '../common/Skeleton';
import { Surface } from '../common/Surface';

/** The card of a runner, a group or an organisation: a picture, a name and lines of text. */
export function SummaryCardSkeleton() {
  return (
    <Surface style={layout.wideStack}>
      <RowSkeleton />
      <SkeletonBlock width="90%" />
    </Surface>
  );
}
