import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createSignInTokenProvider } from '../../src/services/signInTokenProvider';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    ResponseType: { ALL: 'ALL' },
    Scope: { ALL: 'ALL' },
  },
}));

const REDIRECT_URI = 'https://demo-gavelday.firebaseapp.com/__/auth/handler';

const { requestToken } = createSignInTokenProvider({
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_PROJECT_ID: 'demo-gavelday',
  GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.1-ios',
  APPLE_SERVICES_ID: 'com.gavelday.signin',
});

beforeEach(() => {
  jest.resetAllMocks();
  globalThis.fetch = jest.fn(async () => new Response('{}'));
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'google-token', user: { name: 'Neha Kapoor' } },
  });
  appleAuth.performRequest.mockResolvedValue({
    identityToken: 'apple-token',
    authorizationCode: 'apple-code',
    nonce: 'raw-nonce',
    fullName: { givenName: 'Neha', familyName: 'Kapoor' },
  });
  appleAuthAndroid.signIn.mockResolvedValue({
    id_token: 'apple-token',
    code: 'apple-code',
    nonce: 'raw-nonce',
    user: { name: { firstName: 'Neha', lastName: 'Kapoor' } },
  });
});

describe('Google', () => {
  test('returns the id token and the name', async () => {
    expect(await requestToken('google')).toEqual({
      idToken: 'google-token',
      displayName: 'Neha Kapoor',
    });
  });

  test('derives the iOS client id from the URL scheme', async () => {
    await requestToken('google');

    expect(GoogleSignin.configure).toHaveBeenCalledWith({
      webClientId: '1-web.apps.googleusercontent.com',
      iosClientId: '1-ios.apps.googleusercontent.com',
    });
  });

  test("ends Google's own session, so that the next sign-in shows the account picker", async () => {
    await requestToken('google');

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  test('returns null on cancellation', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await requestToken('google')).toBeNull();
  });
});

describe.each([
  {
    platform: 'ios',
    signIn: appleAuth.performRequest,
    cancellation: Object.assign(new Error('The operation was cancelled'), { code: '1001' }),
    client: { bundleId: 'com.gavelday.app' },
  },
  {
    platform: 'android',
    signIn: appleAuthAndroid.signIn,
    cancellation: new Error('E_SIGNIN_CANCELLED_ERROR'),
    client: { redirectUri: REDIRECT_URI },
  },
])('Apple on $platform', ({ platform, signIn, cancellation, client }) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  test('returns the id token, the unhashed nonce and the name', async () => {
    expect(await requestToken('apple')).toMatchObject({
      idToken: 'apple-token',
      rawNonce: 'raw-nonce',
      displayName: 'Neha Kapoor',
    });
  });

  test('returns null on cancellation', async () => {
    signIn.mockRejectedValue(cancellation);

    expect(await requestToken('apple')).toBeNull();
  });

  test('rejects on any other error', async () => {
    signIn.mockRejectedValue(new Error('state does not match'));

    await expect(requestToken('apple')).rejects.toThrow('state does not match');
  });

  test('revokes the authorization code for the client that obtained it', async () => {
    const token = await requestToken('apple');

    await token.revokeAuthorization('firebase-token');

    const [, { headers, body }] = fetch.mock.lastCall;
    expect(headers['X-Ios-Bundle-Identifier']).toBe(client.bundleId);
    expect(JSON.parse(body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'apple-code',
      idToken: 'firebase-token',
      redirectUri: client.redirectUri,
    });
  });

  test('rejects when the revocation is refused', async () => {
    fetch.mockResolvedValue(new Response('{}', { status: 400 }));
    const token = await requestToken('apple');

    await expect(token.revokeAuthorization('firebase-token')).rejects.toThrow('status=400');
  });
});
