import type {
  ClassifiedAdDetail,
  ClassifiedAdInput,
} from '../../src/api/generated';
import { callApi, createUniqueName, type createUser } from './api';

export function createClassifiedAd(
  seller: Awaited<ReturnType<typeof createUser>>,
  overrides: Partial<ClassifiedAdInput> = {},
): Promise<ClassifiedAdDetail> {
  return callApi(seller, 'POST', '/classifieds', {
    title: createUniqueName('Trail shoes'),
    category: 'shoes',
    description: 'Size 42, used for one season.',
    priceCents: 4990,
    currency: 'EUR',
    photoIds: [],
    townId: seller.homeTown.id,
    ...overrides,
  });
}
