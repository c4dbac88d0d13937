import type { GroupReference } from '../../api/generated';
import { ACTIVITIES } from '../../config/activities';
import { useTint } from '../../styles/theme';
import { IconTile } from '../common/IconTile';

interface GroupTileProps {
  group: Pick<GroupReference, 'id' | 'activity'>;
  size: number;
}

/** A group's picture: its activity's icon on the group's own tint. */
export function GroupTile({ group, size }: GroupTileProps) {
  const tint = useTint(group.id);
  return (
    <IconTile icon={ACTIVITIES[group.activity].icon} size={size} tint={tint} />
  );
}
