import { appleAuth } from '@invertase/react-native-apple-authentication';
import { authorize } from 'react-native-app-auth';
import { createNativeSocialSignIn } from '../../../src/services/native/socialSignIn';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: {},
    Scope: {},
    Error: { CANCELED: '1001' },
  },
}));

const CONFIG = { googleClientId: 'client-id', isAppleSignInEnabled: true };
const signIn = provider => createNativeSocialSignIn(CONFIG).signIn(provider);

it.each([
  [{}, true, ['apple', 'google']],
  [{}, false, ['google']],
  [{ googleClientId: null, isAppleSignInEnabled: false }, true, []],
])(
  'with %j and isSupported=%s offers %j',
  (overrides, isSupported, expectedProviders) => {
    appleAuth.isSupported = isSupported;
    expect(
      createNativeSocialSignIn({ ...CONFIG, ...overrides }).providers,
    ).toEqual(expectedProviders);
  },
);

describe('Google', () => {
  it('returns the ID token with its nonce', async () => {
    const payload = Buffer.from('{"name":"Anaïs","nonce":"n-1"}').toString(
      'base64url',
    );
    const idToken = `header.${payload}.signature`;
    authorize.mockResolvedValue({ idToken });
    expect(await signIn('google')).toEqual({ idToken, nonce: 'n-1' });
  });

  it.each([
    ['authentication_error', 'User cancelled flow'],
    [
      'authentication_failed',
      'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
    ],
    ['access_denied', 'access_denied'],
  ])('returns null on cancellation with code %s', async (code, message) => {
    authorize.mockRejectedValue({ code, message });
    expect(await signIn('google')).toBeNull();
  });

  it('rejects on any other error', async () => {
    authorize.mockRejectedValue(
      new Error('(org.openid.appauth.general error -5.)'),
    );
    await expect(signIn('google')).rejects.toThrow('-5');
  });
});

describe('Apple', () => {
  it('returns the ID token with the unhashed nonce', async () => {
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'token',
      nonce: 'n-1',
    });
    expect(await signIn('apple')).toEqual({ idToken: 'token', nonce: 'n-1' });
  });

  it('returns null on cancellation', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1001' });
    expect(await signIn('apple')).toBeNull();
  });

  it('rejects a response without a token', async () => {
    appleAuth.performRequest.mockResolvedValue({ identityToken: null });
    await expect(signIn('apple')).rejects.toThrow('identityToken=null');
  });
});
