import {
  getAdditionalUserInfo,
  GoogleAuthProvider,
  OAuthProvider,
  signInWithCredential,
} from 'firebase/auth';
import { doc, setDoc } from 'firebase/firestore';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { userSchema, type SignInProvider, type User } from '../../../domain/schemas/user';
import type { SignInToken } from '../../services/signInTokenProvider';
import { subscribeToDocument, type ListenerUpdate } from '../listeners/parsedListeners';
import { subscribeWithRetry } from '../listeners/subscribeWithRetry';
import { requireUserId } from '../selectors/sessionSelectors';
import { probeRequested } from '../slices/connectionSlice';
import { profileReceived } from '../slices/sessionSlice';
import { getUserPrefix, listKeys, removeKeys } from '../storage/versionedStorage';
import type { StoreContext } from '../types';
import { defineRequest } from './requests';
import { rootApi } from './rootApi';
import { defineSubscription } from './watches';

export function createCredential(provider: SignInProvider, { idToken, rawNonce }: SignInToken) {
  return provider === 'google'
    ? GoogleAuthProvider.credential(idToken)
    : new OAuthProvider('apple.com').credential({ idToken, rawNonce });
}

async function signIn(provider: SignInProvider, { services }: StoreContext) {
  const token = await services.signInTokens.requestToken(provider);
  if (!token) return 'cancelled';
  const { auth, firestore } = services.firebase;
  const result = await signInWithCredential(auth, createCredential(provider, token));

  // No read comes first: if the connection drops now, a write waits for it where a read would fail.
  if (getAdditionalUserInfo(result)?.isNewUser) {
    const { user } = result;
    const reference = doc(firestore, 'users', user.uid);
    const name = (token.displayName ?? user.displayName)?.trim().slice(0, MAX_NAME_LENGTH);
    await setDoc(reference, { provider, ...(name && { displayName: name }) }, { merge: true });
  }
  return 'signedIn';
}

async function signOut(_argument: void, { getState, services }: StoreContext) {
  const userPrefix = getUserPrefix(requireUserId(getState()));
  await services.firebase.auth.signOut();
  await removeKeys(services.storage, await listKeys(services.storage, userPrefix));
  return null;
}

function watchProfile(userId: string, context: StoreContext) {
  const { dispatch, services } = context;
  let hasServerData = false;
  return subscribeWithRetry<ListenerUpdate<User | null>>({
    context,
    subscribe: observer =>
      subscribeToDocument(doc(services.firebase.firestore, 'users', userId), userSchema, observer),
    onValue({ data, isFromCache }) {
      // Before the server's first answer, the cache holds only this device's own writes.
      hasServerData ||= !isFromCache;
      if (hasServerData) dispatch(profileReceived(data ?? userSchema.parse({ id: userId })));
      if (isFromCache) dispatch(probeRequested());
    },
    onFailure: () => dispatch(probeRequested()),
  });
}

export const sessionApi = rootApi.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation(defineRequest(signIn)),
    /** Also erases the user's data on this device, unsent changes included. */
    signOut: build.mutation(defineRequest(signOut)),
    watchProfile: build.query(defineSubscription(watchProfile)),
  }),
});

export const { useSignInMutation, useSignOutMutation } = sessionApi;
