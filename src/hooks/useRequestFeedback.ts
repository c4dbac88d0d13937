import { getErrorMessage } from '../api/errors';
import { useToast } from '../components/common/ToastProvider';

interface MutationRequest {
  unwrap(): Promise<unknown>;
}

type AwaitWithFeedback = (
  request: MutationRequest,
  successMessage?: string,
) => Promise<boolean>;

/** Returns a function that awaits a mutation, toasts its outcome and resolves to its success. */
export function useRequestFeedback(): AwaitWithFeedback {
  const showToast = useToast();
  return async (request, successMessage) => {
    try {
      await request.unwrap();
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
      return false;
    }
    if (successMessage) {
      showToast(successMessage);
    }
    return true;
  };
}
