import type {
  DecisionConflict,
  DecisionResult,
  MembershipRequest,
  RequestDecision,
} from '../api/generated';
import { formatCount } from './text';

const DECISION_VERBS = {
  approve: 'Approved',
  reject: 'Rejected',
  ban: 'Banned',
};
const STATUS_VERBS = {
  member: 'approved',
  rejected: 'rejected',
  banned: 'banned',
};

function describeConflict(
  requesterName: string,
  { status, decidedByName }: DecisionConflict,
): string {
  if (status === null || status === 'pending') {
    return `${requesterName} has withdrawn the request.`;
  }
  return `${decidedByName ?? 'Another admin'} has already ${STATUS_VERBS[status]} ${requesterName}.`;
}

/** Returns the text that tells an admin what came of sending decision for requests. */
export function describeDecisionResult(
  requests: MembershipRequest[],
  decision: RequestDecision,
  { decidedCount, conflicts }: DecisionResult,
): string {
  const verb = DECISION_VERBS[decision];
  if (requests.length === 1) {
    const { displayName } = requests[0].user;
    return conflicts.length > 0
      ? describeConflict(displayName, conflicts[0])
      : `${verb} ${displayName}`;
  }
  const summary = `${verb} ${formatCount(decidedCount, 'request')}`;
  return conflicts.length > 0
    ? `${summary}. ${conflicts.length} had already been answered or withdrawn.`
    : summary;
}
