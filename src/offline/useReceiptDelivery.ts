import { useEffect } from 'react';
import { useSubmitReceiptMutation } from '../api/generated';
import { useIsOffline } from '../hooks/useIsOffline';
import { useSession } from '../hooks/useSession';
import { useServices } from '../services';

/**
 * Submits the user's receipts at launch and on reconnecting, which delivers renewals and purchases
 * whose first submission failed. The server ignores a receipt that it already has.
 */
export function useReceiptDelivery(): void {
  const { billing, crashReporter } = useServices();
  const { userId } = useSession();
  const isOffline = useIsOffline();
  const [submitReceipt] = useSubmitReceiptMutation();

  useEffect(() => {
    if (billing === null || isOffline) {
      return;
    }
    billing.getEntitlements().then(
      purchases =>
        purchases
          .filter(purchase => purchase.buyerId === userId)
          .forEach(({ receipt }) =>
            submitReceipt({ receiptInput: { receipt } }),
          ),
      error => crashReporter.reportError(error),
    );
  }, [billing, crashReporter, isOffline, submitReceipt, userId]);
}
