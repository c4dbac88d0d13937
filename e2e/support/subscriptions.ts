import type { Plan } from '../../src/api/generated';
import { callApi, type TestUser } from './api';

/** Buys plan in the fake store and submits the receipt. A yearly plan needs organisationId. */
export async function createSubscription(
  user: TestUser,
  plan: Plan,
  organisationId?: string,
) {
  const { receipt } = await callApi(null, 'POST', '/dev/store/purchases', {
    plan,
    buyerId: user.grant.userId,
    organisationId,
  });
  await callApi(user, 'POST', '/me/receipts', { receipt });
}
