import dayjs from 'dayjs';
import type { RunDetail, RunSummary } from '../../api/generated';

/** Tests that run is neither cancelled nor past. It may have started. */
export function isRunOpen({ status }: RunSummary): boolean {
  return status === 'scheduled' || status === 'full';
}

export function isRunUpcoming(run: RunSummary): boolean {
  return isRunOpen(run) && dayjs().isBefore(run.startsAt);
}

export type ParticipationAction =
  'joinRun' | 'leaveRun' | 'joinWaitlist' | 'leaveWaitlist';

/** Returns the one change that the viewer can make to their participation, or null. */
export function getParticipationAction(
  run: RunDetail,
): ParticipationAction | null {
  // The organiser of a group run is a participant and cannot leave.
  if (
    !isRunOpen(run) ||
    (run.type === 'group_run' && run.viewerStatus === 'organiser')
  ) {
    return null;
  }
  if (run.viewerStatus === 'participant') {
    return 'leaveRun';
  }
  if (run.isViewerRemoved) {
    return null;
  }
  if (run.status !== 'full') {
    return 'joinRun';
  }
  if (!isRunUpcoming(run)) {
    return null;
  }
  return run.waitlistPosition === null ? 'joinWaitlist' : 'leaveWaitlist';
}
