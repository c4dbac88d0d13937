import { fromBase64url } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { appleAuth } from '@invertase/react-native-apple-authentication';
import { authorize, type AppAuthError } from 'react-native-app-auth';
import type {
  SocialCredential,
  SocialProvider,
  SocialSignIn,
} from '../socialSignIn';
import type { NativeConfig } from './config';

const GOOGLE_ISSUER = 'https://accounts.google.com';
// Google's Android and iOS clients both accept the application id as the redirect scheme.
const GOOGLE_REDIRECT_URL = 'app.pacefolk:/oauth2redirect';
// AppAuth has no error code for a closed browser, only these messages (Android, iOS).
const BROWSER_CLOSED_MESSAGE =
  /User cancelled flow|org\.openid\.appauth\.general\D+3\b/;

function readNonceClaim(idToken: string): string {
  const payload = idToken.split('.')[1];
  return JSON.parse(utf8toString(fromBase64url(payload))).nonce;
}

async function signInWithGoogle(
  clientId: string,
): Promise<SocialCredential | null> {
  try {
    const { idToken } = await authorize({
      issuer: GOOGLE_ISSUER,
      clientId,
      redirectUrl: GOOGLE_REDIRECT_URL,
      scopes: ['openid', 'email'],
      additionalParameters: { prompt: 'select_account' },
    });
    // AppAuth generates the nonce and checks the claim against it, but does not return it.
    return { idToken, nonce: readNonceClaim(idToken) };
  } catch (error) {
    const { code, message } = error as AppAuthError;
    if (code === 'access_denied' || BROWSER_CLOSED_MESSAGE.test(message)) {
      return null;
    }
    throw error;
  }
}

async function signInWithApple(): Promise<SocialCredential | null> {
  try {
    const { identityToken, nonce } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (identityToken === null) {
      throw new Error('appleAuth.performRequest returned identityToken=null');
    }
    return { idToken: identityToken, nonce };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

export function createNativeSocialSignIn({
  googleClientId,
  isAppleSignInEnabled,
}: NativeConfig): SocialSignIn {
  const providers: SocialProvider[] = [];
  if (isAppleSignInEnabled && appleAuth.isSupported) {
    providers.push('apple');
  }
  if (googleClientId !== null) {
    providers.push('google');
  }
  return {
    providers,
    async signIn(provider) {
      if (provider === 'apple') {
        return signInWithApple();
      }
      if (googleClientId === null) {
        throw new Error('provider=google requires googleClientId');
      }
      return signInWithGoogle(googleClientId);
    },
  };
}
