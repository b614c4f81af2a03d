import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { compact } from 'es-toolkit';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { APPLICATION_ID } from '../../domain/billing';
import type { SignInProvider } from '../../domain/schemas/user';
import type { ReleaseSettings } from '../config/releaseSettings';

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

const REVOCATION_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';
const REVOCATION_TIMEOUT_MS = 20_000;

function getAppleRedirectUri(settings: ReleaseSettings): string {
  return `https://${settings.FIREBASE_PROJECT_ID}.firebaseapp.com/__/auth/handler`;
}

function joinNames(...names: (string | null | undefined)[]): string | null {
  return compact(names).join(' ') || null;
}

/** The SDK's `revokeAccessToken` takes an access token, and a phone gets only this code. */
async function revokeAppleCode(settings: ReleaseSettings, code: string, firebaseIdToken: string) {
  // Apple issued the code to the app on iOS, and to the Services ID's return URL on Android.
  const isIos = Platform.OS === 'ios';
  const request = fetch(`${REVOCATION_URL}?key=${settings.FIREBASE_API_KEY}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(isIos && { 'X-Ios-Bundle-Identifier': APPLICATION_ID }),
    },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: code,
      idToken: firebaseIdToken,
      ...(!isIos && { redirectUri: getAppleRedirectUri(settings) }),
    }),
  });
  const response = await pTimeout(request, { milliseconds: REVOCATION_TIMEOUT_MS });
  if (!response.ok) throw new Error(`revokeToken failed: status=${response.status}`);
}

async function requestGoogleToken(settings: ReleaseSettings): Promise<SignInToken | null> {
  GoogleSignin.configure({
    webClientId: settings.GOOGLE_WEB_CLIENT_ID,
    // Google defines the URL scheme as the client id with its parts reversed.
    iosClientId: settings.GOOGLE_IOS_URL_SCHEME.split('.').reverse().join('.'),
  });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // Firebase keeps the session. Google's own would skip the account picker the next time.
  await GoogleSignin.signOut();

  const { idToken, user } = response.data;
  if (!idToken) throw new Error('Google returned no idToken: check GOOGLE_WEB_CLIENT_ID');
  return { idToken, displayName: user.name };
}

/** On both platforms the library creates the nonce, sends its SHA-256 and returns it unhashed. */
async function requestAppleTokenOnIos(settings: ReleaseSettings): Promise<SignInToken> {
  const { identityToken, authorizationCode, nonce, fullName } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
  });
  if (!identityToken || !authorizationCode) {
    throw new Error('Apple returned no identityToken or no authorizationCode');
  }
  return {
    idToken: identityToken,
    rawNonce: nonce,
    displayName: joinNames(fullName?.givenName, fullName?.familyName),
    revokeAuthorization: firebaseIdToken =>
      revokeAppleCode(settings, authorizationCode, firebaseIdToken),
  };
}

async function requestAppleTokenOnAndroid(settings: ReleaseSettings): Promise<SignInToken> {
  // Each call of `configure` creates a new nonce and state.
  appleAuthAndroid.configure({
    clientId: settings.APPLE_SERVICES_ID,
    redirectUri: getAppleRedirectUri(settings),
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
  });
  const { id_token: idToken, code, nonce, user } = await appleAuthAndroid.signIn();
  if (!idToken) throw new Error('Apple returned no id_token');
  return {
    idToken,
    rawNonce: nonce,
    displayName: joinNames(user?.name?.firstName, user?.name?.lastName),
    revokeAuthorization: firebaseIdToken => revokeAppleCode(settings, code, firebaseIdToken),
  };
}

function isAppleCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return Platform.OS === 'ios'
    ? 'code' in error && error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

async function requestAppleToken(settings: ReleaseSettings): Promise<SignInToken | null> {
  const requestToken = Platform.OS === 'ios' ? requestAppleTokenOnIos : requestAppleTokenOnAndroid;
  try {
    return await requestToken(settings);
  } catch (error) {
    if (isAppleCancellation(error)) return null;
    throw error;
  }
}

export function createSignInTokenProvider(settings: ReleaseSettings): SignInTokenProvider {
  return {
    requestToken: provider =>
      provider === 'google' ? requestGoogleToken(settings) : requestAppleToken(settings),
  };
}
