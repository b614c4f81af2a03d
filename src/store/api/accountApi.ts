import { FirebaseError } from 'firebase/app';
import { reauthenticateWithCredential, type User } from 'firebase/auth';
import {
  changeDisplayNameContract,
  deleteAccountContract,
} from '../../../domain/callables/accountContracts';
import type { SignInToken } from '../../services/signInTokenProvider';
import type { StoreContext } from '../types';
import { defineCallableRequest, defineRequest, invokeCallable, RequestError } from './requests';
import { rootApi } from './rootApi';
import { createCredential } from './sessionApi';

const ACCOUNT_DELETION_TIMEOUT_MS = 180_000;

/** Re-authenticating proves that `token` is of this account's Apple ID. */
async function revokeAppleAuthorization(user: User, token: SignInToken): Promise<void> {
  await reauthenticateWithCredential(user, createCredential('apple', token)).catch(error => {
    const isMismatch = error instanceof FirebaseError && error.code === 'auth/user-mismatch';
    throw isMismatch ? new RequestError('account mismatch') : error;
  });
  await token.revokeAuthorization?.(await user.getIdToken());
}

async function deleteAccount(_argument: void, context: StoreContext) {
  const { firebase, signInTokens } = context.services;
  const user = firebase.auth.currentUser;
  if (user?.providerData.some(({ providerId }) => providerId === 'apple.com')) {
    const token = await signInTokens.requestToken('apple');
    if (!token) return 'cancelled';
    await revokeAppleAuthorization(user, token);
  }
  await invokeCallable(context, deleteAccountContract, null, ACCOUNT_DELETION_TIMEOUT_MS);
  return 'deleted';
}

export const accountApi = rootApi.injectEndpoints({
  endpoints: build => ({
    changeDisplayName: build.mutation(defineCallableRequest(changeDisplayNameContract)),
    /** The caller signs out afterwards. */
    deleteAccount: build.mutation(defineRequest(deleteAccount)),
  }),
});

export const { useChangeDisplayNameMutation, useDeleteAccountMutation } = accountApi;
