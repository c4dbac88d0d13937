import type { GroupDetail } from '../../api/generated';
import { useGroupMenu } from '../../hooks/useGroupMenu';
import { useShareGroup } from '../../hooks/useShareGroup';
import { IconButton } from '../common/IconButton';
import { ReportMenuButton } from '../safety/ReportMenuButton';

interface GroupActionsProps {
  group: GroupDetail;
}

/** The buttons of the Group screen's header. */
export function GroupActions({ group }: GroupActionsProps) {
  const shareGroup = useShareGroup(group);
  const openMenu = useGroupMenu(group);
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share group"
        onPress={shareGroup}
      />
      {group.viewerStatus === 'admin' && (
        <IconButton
          icon="cog-outline"
          label="Group settings"
          onPress={openMenu}
        />
      )}
      {group.viewerStatus === 'member' && (
        <IconButton
          icon="dots-horizontal"
          label="Membership options"
          onPress={openMenu}
        />
      )}
      {group.viewerStatus !== 'admin' && group.viewerStatus !== 'member' && (
        <ReportMenuButton
          name={group.name}
          targetType="group"
          targetId={group.id}
        />
      )}
    </>
  );
}
