import dayjs from 'dayjs';
import {
  BillingError,
  type Billing,
  type Purchase,
  type StorePlan,
} from '../../src/services/billing';
import type { KeyValueStorage } from '../../src/services/storage';
import { defineFakeAction, defineFakeSetting } from './controls';

const PURCHASES_STORAGE_KEY = 'fakeBilling.purchases';
const SLOW_DELAY_MS = 6000;
const STORE_PLANS: StorePlan[] = [
  { plan: 'unlimited_library', formattedPrice: '€2.99', period: 'month' },
  { plan: 'club', formattedPrice: '€49', period: 'year' },
  { plan: 'coach', formattedPrice: '€49', period: 'year' },
  { plan: 'organisation', formattedPrice: '€99', period: 'year' },
];

interface StoredPurchase extends Purchase {
  expiresAt: string;
}

const billingSetting = defineFakeSetting('Billing', [
  'grants',
  'refuses',
  'cancelled',
  'slow',
  'offline',
]);

async function simulateConnection(): Promise<void> {
  if (billingSetting.getValue() === 'offline') {
    throw new BillingError('offline');
  }
  if (billingSetting.getValue() === 'slow') {
    await new Promise<void>(resolve => setTimeout(resolve, SLOW_DELAY_MS));
  }
}

/** Gets signed receipts from the development server's store. storage is the store account. */
export function createFakeBilling(
  apiUrl: string,
  storage: KeyValueStorage,
): Billing {
  defineFakeAction('Clear the store account', () =>
    storage.removeItem(PURCHASES_STORAGE_KEY),
  );

  async function getEntitlements(): Promise<StoredPurchase[]> {
    const purchases: StoredPurchase[] = JSON.parse(
      (await storage.getItem(PURCHASES_STORAGE_KEY)) ?? '[]',
    );
    return purchases.filter(({ expiresAt }) => dayjs().isBefore(expiresAt));
  }

  return {
    getEntitlements,
    async getPlans() {
      await simulateConnection();
      return STORE_PLANS;
    },
    async purchasePlan(plan, owner) {
      await simulateConnection();
      if (billingSetting.getValue() === 'cancelled') {
        return null;
      }
      if (billingSetting.getValue() === 'refuses') {
        throw new BillingError('declined');
      }
      const response = await fetch(`${apiUrl}/dev/store/purchases`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ plan, ...owner }),
      }).catch(() => null);
      if (!response?.ok) {
        throw new BillingError('offline');
      }
      const purchase = (await response.json()) as StoredPurchase;
      await storage.setItem(
        PURCHASES_STORAGE_KEY,
        JSON.stringify([...(await getEntitlements()), purchase]),
      );
      return purchase;
    },
    async restorePurchases() {
      await simulateConnection();
      return getEntitlements();
    },
  };
}
