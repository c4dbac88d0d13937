import { nanoid } from '@reduxjs/toolkit';
import type { SocialSignIn } from '../../src/services/socialSignIn';
import { defineFakeSetting } from './controls';

const CANCEL_OPTION = 'cancel';

const accountSetting = defineFakeSetting('Google and Apple account', [
  'new.runner@example.com',
  'maja@example.com',
  CANCEL_OPTION,
]);

/** Gets signed ID tokens from the development server's issuer, for the e-mail in the dev panel. */
export function createFakeSocialSignIn(apiUrl: string): SocialSignIn {
  return {
    providers: ['apple', 'google'],
    async signIn(provider) {
      const email = accountSetting.getValue();
      if (email === CANCEL_OPTION) {
        return null;
      }
      const nonce = nanoid();
      const response = await fetch(`${apiUrl}/dev/identity-tokens`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ provider, email, nonce }),
      });
      return { idToken: (await response.json()) as string, nonce };
    },
  };
}
