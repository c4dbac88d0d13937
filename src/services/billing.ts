import type { Plan } from '../api/generated';

export interface StorePlan {
  plan: Plan;
  /** In the store's currency and locale, such as "€2.99". */
  formattedPrice: string;
  period: 'month' | 'year';
}

/** The store records this in the receipt, which binds the purchase to it. */
export interface PurchaseOwner {
  buyerId: string;
  /** null for the Unlimited library plan. */
  organisationId: string | null;
}

/** A paid purchase. It grants nothing until the server has accepted its receipt. */
export interface Purchase extends PurchaseOwner {
  plan: Plan;
  receipt: string;
}

/** A failed store operation. The user has not been charged. */
export class BillingError extends Error {
  constructor(readonly reason: 'declined' | 'offline') {
    super(`Store operation failed: reason=${reason}`);
  }
}

export interface Billing {
  getPlans(): Promise<StorePlan[]>;
  /** Resolves to null if the user cancels. */
  purchasePlan(plan: Plan, owner: PurchaseOwner): Promise<Purchase | null>;
  /** Fetches the store account's unexpired purchases. It can show the store's sign-in. */
  restorePurchases(): Promise<Purchase[]>;
  /** Returns the unexpired purchases that the device knows, without a request or a prompt. */
  getEntitlements(): Promise<Purchase[]>;
}
