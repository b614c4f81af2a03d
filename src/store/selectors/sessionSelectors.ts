import type { RootState } from '../types';

export const selectSessionStatus = (state: RootState) => state.session.status;
export const selectUserId = (state: RootState) => state.session.userId;
export const selectProfile = (state: RootState) => state.session.profile;

/** For code that runs only within a session. */
export function requireUserId(state: RootState): string {
  const { userId, status } = state.session;
  if (!userId) throw new Error(`userId is required, but session.status=${status}`);
  return userId;
}
