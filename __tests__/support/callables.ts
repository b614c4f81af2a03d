import { GoogleAuthProvider, signInWithCredential } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { closeEmulatorClient, createEmulatorClient } from '../../dev/emulators/emulatorClient';
import { createTestToken } from '../../dev/fixtures/testAccounts';
import { registerCleanup } from './cleanup';

/** A bare Firebase client, signed in as `account`, or signed out for null. */
export async function connectFirebase(account) {
  const client = createEmulatorClient();
  registerCleanup(() => closeEmulatorClient(client));
  if (account) {
    const { idToken } = createTestToken(account, 'google');
    await signInWithCredential(client.auth, GoogleAuthProvider.credential(idToken));
  }
  return client;
}

/** Calls a function as `account`, with any input, and resolves to its output. */
export async function callFunction(account, name, input) {
  const { functions } = await connectFirebase(account);
  return (await httpsCallable(functions, name)(input)).data;
}

export function expectRefusal(call, reason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}
