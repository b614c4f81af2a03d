import type { SignInProvider } from '../../domain/schemas/user';

export interface SignInToken {
  idToken: string;
  /** The unhashed nonce of an Apple token. */
  rawNonce?: string;
  /** Apple gives the name only on the device, and only at the first sign-in. */
  displayName: string | null;
  /** Apple requires this when the account is deleted, within five minutes of the sign-in. */
  revokeAuthorization?(firebaseIdToken: string): Promise<void>;
}

export interface SignInTokenProvider {
  /** Shows the provider's own sign-in. Resolves to null if the user cancels. */
  requestToken(provider: SignInProvider): Promise<SignInToken | null>;
}
