import type { ComponentProps } from 'react';
import type { GroupSummary, ViewerGroupStatus } from '../../api/generated';
import { Badge } from '../common/Badge';

type BadgeProps = ComponentProps<typeof Badge>;

const STATUS_BADGES: Record<Exclude<ViewerGroupStatus, 'none'>, BadgeProps> = {
  admin: { label: 'You are an admin', tone: 'success', icon: 'shield-check' },
  member: { label: 'You are a member', tone: 'success', icon: 'check' },
  pending: { label: 'Request sent', tone: 'warning', icon: 'clock-outline' },
  rejected: { label: 'Request declined', icon: 'close' },
  banned: { label: 'Banned', tone: 'error', icon: 'cancel' },
};

interface GroupStatusBadgeProps {
  group: GroupSummary;
}

/** The viewer's status in the group or, if they have none, how it admits runners. */
export function GroupStatusBadge({ group }: GroupStatusBadgeProps) {
  if (group.viewerStatus !== 'none') {
    return <Badge {...STATUS_BADGES[group.viewerStatus]} />;
  }
  return group.requiresApproval ? (
    <Badge icon="lock" label="Approval needed" />
  ) : (
    <Badge tone="accent" icon="door-open" label="Open to all" />
  );
}
