import { useRef, useState } from 'react';
import { getErrorCode, getErrorMessage } from '../../api/errors';
import { useSubmitReceiptMutation, type Plan } from '../../api/generated';
import { useSession } from '../../hooks/useSession';
import {
  BillingError,
  type Billing,
  type Purchase,
} from '../../services/billing';
import type { Tone } from '../../styles/tones';

export type CheckoutState =
  | { status: 'idle' | 'purchasing' | 'restoring' | 'activating' }
  | { status: 'stopped'; tone: Tone; message: string }
  /** Paid for, but the server has not answered the submission of the receipt. */
  | { status: 'unconfirmed'; purchase: Purchase };

export interface Checkout {
  state: CheckoutState;
  isBusy: boolean;
  startPurchase(plan: Plan, organisationId: string | null): void;
  retryActivation(purchase: Purchase): void;
  startRestore(): void;
}

const STORE_ERROR_MESSAGES: Record<BillingError['reason'], string> = {
  declined:
    'The payment was declined and you haven’t been charged. Check your payment method and try again.',
  offline:
    'We couldn’t reach the store, so you haven’t been charged. Check your signal and try again.',
};
const RECEIPT_REFUSAL_CODES: unknown[] = [
  'invalid_receipt',
  'receipt_already_used',
  'not_organisation_manager',
];

function buildStoppedState(tone: Tone, message: string): CheckoutState {
  return { status: 'stopped', tone, message };
}

/** Buys and restores plans. onActivated runs once the server has stored the entitlement. */
export function useCheckout(
  billing: Billing,
  onActivated: (message: string) => void,
): Checkout {
  const buyerId = useSession().userId!;
  const [submitReceipt] = useSubmitReceiptMutation();
  const [state, setState] = useState<CheckoutState>({ status: 'idle' });
  // A second press can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  async function runOperation(
    status: 'purchasing' | 'restoring' | 'activating',
    operation: () => Promise<CheckoutState>,
  ): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ status });
    try {
      setState(await operation());
    } catch (error) {
      const message =
        error instanceof BillingError
          ? STORE_ERROR_MESSAGES[error.reason]
          : getErrorMessage(error);
      setState(buildStoppedState('error', message));
    } finally {
      isRunningRef.current = false;
    }
  }

  async function activatePurchase(purchase: Purchase): Promise<CheckoutState> {
    setState({ status: 'activating' });
    const { receipt } = purchase;
    const { error } = await submitReceipt({ receiptInput: { receipt } });
    if (!error) {
      onActivated('You’re subscribed. Enjoy!');
      return { status: 'idle' };
    }
    return RECEIPT_REFUSAL_CODES.includes(getErrorCode(error))
      ? buildStoppedState('error', getErrorMessage(error))
      : { status: 'unconfirmed', purchase };
  }

  async function purchasePlan(
    plan: Plan,
    organisationId: string | null,
  ): Promise<CheckoutState> {
    // Reusing a purchase whose submission failed prevents a second charge.
    const paidPurchase = (await billing.getEntitlements()).find(
      candidate =>
        candidate.plan === plan &&
        candidate.buyerId === buyerId &&
        candidate.organisationId === organisationId,
    );
    const purchase =
      paidPurchase ??
      (await billing.purchasePlan(plan, { buyerId, organisationId }));
    return purchase
      ? activatePurchase(purchase)
      : buildStoppedState(
          'neutral',
          'Purchase cancelled. You haven’t been charged.',
        );
  }

  async function restorePurchases(): Promise<CheckoutState> {
    const purchases = await billing.restorePurchases();
    if (purchases.length === 0) {
      return buildStoppedState(
        'neutral',
        'This store account has no purchases to restore.',
      );
    }
    const results = await Promise.all(
      purchases.map(({ receipt }) =>
        submitReceipt({ receiptInput: { receipt } }),
      ),
    );
    // A shared store account can also hold the purchases of other users.
    if (results.every(result => result.error)) {
      return buildStoppedState('error', getErrorMessage(results[0].error));
    }
    onActivated('Your purchases are restored.');
    return { status: 'idle' };
  }

  return {
    state,
    isBusy: ['purchasing', 'restoring', 'activating'].includes(state.status),
    startPurchase: (plan, organisationId) =>
      runOperation('purchasing', () => purchasePlan(plan, organisationId)),
    retryActivation: purchase =>
      runOperation('activating', () => activatePurchase(purchase)),
    startRestore: () => runOperation('restoring', restorePurchases),
  };
}
