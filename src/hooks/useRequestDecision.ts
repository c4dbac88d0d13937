import { getErrorMessage } from '../api/errors';
import {
  useDecideMembershipRequestsMutation,
  type MembershipRequest,
  type RequestDecision,
} from '../api/generated';
import { useToast } from '../components/common/ToastProvider';
import { describeDecisionResult } from '../utils/requestDecisions';

interface RequestDecider {
  decideRequests: (
    requests: MembershipRequest[],
    decision: RequestDecision,
  ) => Promise<void>;
  isDeciding: boolean;
  /** The decision that is being sent or was sent, until its requests leave the list. */
  sentDecision: RequestDecision | undefined;
}

/** Sends an admin's decision and toasts the result, including another admin's earlier one. */
export function useRequestDecision(groupId: string): RequestDecider {
  const showToast = useToast();
  const [sendDecision, { isLoading, isError, originalArgs }] =
    useDecideMembershipRequestsMutation();

  async function decideRequests(
    requests: MembershipRequest[],
    decision: RequestDecision,
  ): Promise<void> {
    const requestIds = requests.map(request => request.id);
    const { data, error } = await sendDecision({
      groupId,
      decisionInput: { requestIds, decision },
    });
    if (data) {
      showToast(
        describeDecisionResult(requests, decision, data),
        data.conflicts.length > 0 ? 'error' : 'success',
      );
    } else {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return {
    decideRequests,
    isDeciding: isLoading,
    sentDecision: isError ? undefined : originalArgs?.decisionInput.decision,
  };
}
