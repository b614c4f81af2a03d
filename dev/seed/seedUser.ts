import { randomUUID } from 'node:crypto';
import { GoogleAuthProvider, signInWithCredential } from 'firebase/auth';
import { createTestToken, type TestAccount } from '../fixtures/testAccounts';
import { getAdminClient, mergeDocument } from './adminDatabase';

const PLAN_DURATION_MS = 30 * 24 * 60 * 60_000;

export interface SeededUser extends TestAccount {
  id: string;
}

/** An identity that has never signed in, unless `fields` names an existing subject. */
export function buildTestAccount(fields: Partial<TestAccount> = {}): TestAccount {
  return { subject: randomUUID(), displayName: 'Neha Kapoor', plan: 'none', ...fields };
}

/** Creates the account in the Auth emulator, and its user document. */
export async function seedUser(fields: Partial<TestAccount> = {}): Promise<SeededUser> {
  const account = buildTestAccount(fields);
  const credential = GoogleAuthProvider.credential(createTestToken(account, 'google').idToken);
  const { user } = await signInWithCredential(getAdminClient().auth, credential);
  await mergeDocument(`users/${user.uid}`, {
    displayName: account.displayName,
    provider: 'google',
    plan: account.plan,
    planExpiresAt: account.plan === 'none' ? null : Date.now() + PLAN_DURATION_MS,
  });
  return { ...account, id: user.uid };
}
