import type { IdentityProvider } from '../../api/generated';

export const PROVIDER_NAMES: Record<IdentityProvider, string> = {
  apple: 'Apple',
  google: 'Google',
};
