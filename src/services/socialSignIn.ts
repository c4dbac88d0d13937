export type SocialProvider = 'google' | 'apple';

export interface SocialCredential {
  idToken: string;
  /** Google's nonce claim is this value. Apple's is its SHA-256 digest in hexadecimal. */
  nonce: string;
}

export interface SocialSignIn {
  /** The providers that this build is configured for. */
  providers: SocialProvider[];
  /** Resolves to null if the user cancels. */
  signIn(provider: SocialProvider): Promise<SocialCredential | null>;
}
