import type { ComponentProps } from 'react';
import type { RunSummary, ViewerRunStatus } from '../../api/generated';
import { Badge } from '../common/Badge';

type BadgeProps = ComponentProps<typeof Badge>;

const OPEN_RUN_BADGES: Partial<Record<ViewerRunStatus, BadgeProps>> = {
  participant: { label: 'Going', tone: 'success', icon: 'check' },
  waitlisted: { label: 'Waitlisted', tone: 'warning', icon: 'timer-sand' },
  organiser: { label: 'Organising', tone: 'accent', icon: 'flag-outline' },
};

const PAST_RUN_BADGES: Partial<Record<ViewerRunStatus, BadgeProps>> = {
  participant: { label: 'Joined', icon: 'check' },
  organiser: { label: 'Organised', icon: 'flag-outline' },
};

function getStatusBadge(run: RunSummary): BadgeProps | undefined {
  if (run.status === 'cancelled') {
    return { label: 'Cancelled', tone: 'error', icon: 'cancel' };
  }
  const badges = run.status === 'past' ? PAST_RUN_BADGES : OPEN_RUN_BADGES;
  return badges[run.viewerStatus];
}

interface RunBadgesProps {
  run: RunSummary;
  isPromoted: boolean;
}

export function RunBadges({ run, isPromoted }: RunBadgesProps) {
  const statusBadge = getStatusBadge(run);
  return (
    <>
      {isPromoted && <Badge label="Promoted" tone="warning" />}
      {statusBadge && <Badge {...statusBadge} />}
      {run.isMembersOnly && <Badge label="Members only" icon="lock" />}
    </>
  );
}
