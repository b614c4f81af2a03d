import type { SyncContext } from '../../store/sync/syncContext';

/** Call at the start of a session, whose first list of auctions is a stored and possibly old one. */
export async function waitForServerMemberships({ getState, waitUntil }: SyncContext) {
  const storedMemberships = getState().myAuctions.memberships;
  await waitUntil(state => state.myAuctions.memberships !== storedMemberships);
}

export async function waitForSessionEnd({ waitUntil }: SyncContext) {
  // The end of the session rejects every wait of its tasks.
  await Promise.allSettled([waitUntil(() => false)]);
}
