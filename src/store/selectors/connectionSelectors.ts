import type { SnapshotStatus } from '../slices/snapshotsSlice';
import type { RootState } from '../types';

/** The one connection state: the network is up, and the server answers listeners and requests. */
export function selectIsOnline({ connection }: RootState): boolean {
  return (
    connection.isNetworkAvailable && connection.isServerResponding && !connection.isSubmitStalled
  );
}

export function selectSnapshotStatus(state: RootState, auctionId: string): SnapshotStatus {
  return state.snapshots[auctionId]?.status ?? 'loading';
}

/** True when the device shows the server's current state of the auction. */
export function selectIsFresh(state: RootState, auctionId: string): boolean {
  return selectIsOnline(state) && selectSnapshotStatus(state, auctionId) === 'fresh';
}

/** While an auction first loads, it is neither fresh nor disconnected. */
export function selectIsDisconnected(state: RootState, auctionId: string): boolean {
  const status = selectSnapshotStatus(state, auctionId);
  if (status === 'denied') return false;
  return !selectIsOnline(state) || status === 'stale' || status === 'failed';
}
