import { GOTHENBURG } from './users';
import { PEER } from './messages';

export function buildClassifiedAd(overrides = {}) {
  return {
    id: 'ad-id',
    title: 'Trail shoes',
    category: 'shoes',
    priceCents: 4990,
    currency: 'EUR',
    photos: [],
    townId: GOTHENBURG.id,
    townName: GOTHENBURG.name,
    isSold: false,
    createdAt: new Date().toISOString(),
    description: 'Size 42',
    seller: PEER,
    isOwn: false,
    ...overrides,
  };
}
