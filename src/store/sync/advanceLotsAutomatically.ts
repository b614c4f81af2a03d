import { isEqual, minBy } from 'es-toolkit';
import { haveAllRivalsSkipped, isSquadFull } from '../../../domain/bidding';
import { closeOpenLot, openNextLot } from '../actions/liveActions';
import { selectIsAwaitingBids, selectIsAwaitingClose } from '../selectors/auctionSelectors';
import { selectIsFresh } from '../selectors/connectionSelectors';
import { selectOptimisticState } from '../selectors/optimisticState';
import { getServerNow } from '../serverTime';
import type { RootState } from '../types';
import type { SyncTask } from './syncContext';

/** Lets a bid that was placed at the deadline reach this device before it closes the lot. */
const CLOSE_GRACE_MS = 300;
/** How long a result stays on screen before the next lot opens by itself. */
const AUTO_OPEN_DELAY_MS = 4000;
/** Spaces the repeats of a close that the server finds not due. */
const MIN_STEP_INTERVAL_MS = 500;

interface AutomaticStep {
  auctionId: string;
  kind: 'close' | 'open';
  /** On the server's clock. */
  dueAt: number;
}

function findStep(
  state: RootState,
  auctionId: string,
  sessionStartedAt: number,
): AutomaticStep | null {
  const auctionState = selectOptimisticState(state, auctionId);
  if (!auctionState) return null;
  const { auction } = auctionState;
  const { userId, deviceId } = state.session;
  if (auction.hostId !== userId || auction.status !== 'live') return null;
  // The host's other device may be offline and still selling the lot that it opened.
  if (auction.openedByDeviceId !== null && auction.openedByDeviceId !== deviceId) return null;
  const isFresh = selectIsFresh(state, auctionId);

  if (auction.currentLotId) {
    if (selectIsAwaitingBids(state, auctionId)) return null;
    if (haveAllRivalsSkipped(auctionState)) return { auctionId, kind: 'close', dueAt: 0 };
    if (auction.lotEndsAt === null) return null;
    // Offline, nobody could bid while the app was closed, so the host carries on at that lot.
    if (!isFresh && auction.lotEndsAt < sessionStartedAt) return null;
    return { auctionId, kind: 'close', dueAt: auction.lotEndsAt + CLOSE_GRACE_MS };
  }

  const closedAt = auction.latestLot?.closedAt;
  if (!auction.isAutoOpenEnabled || !closedAt || auction.lotCounts.pending === 0) return null;
  if (Object.values(auctionState.teams).every(isSquadFull)) return null;
  if (!isFresh || selectIsAwaitingClose(state, auctionId)) return null;
  return { auctionId, kind: 'open', dueAt: closedAt + AUTO_OPEN_DELAY_MS };
}

/** On the host's device, closes a lot that is due and, if the host chose so, opens the next. */
export const advanceLotsAutomatically: SyncTask = async context => {
  const { dispatch, getState, services, waitUntil, waitForDelay } = context;
  const deviceStartTime = services.clock.getDeviceTime();

  function selectSchedule(state: RootState) {
    const { clockOffsetMs } = state.connection;
    const steps = Object.keys(state.snapshots).flatMap(
      auctionId => findStep(state, auctionId, deviceStartTime + clockOffsetMs) ?? [],
    );
    return { nextStep: minBy(steps, step => step.dueAt), clockOffsetMs };
  }

  for (;;) {
    const schedule = selectSchedule(getState());
    const { nextStep } = schedule;
    const timeoutMs = nextStep && Math.max(0, nextStep.dueAt - dispatch(getServerNow()));
    await waitUntil(state => !isEqual(selectSchedule(state), schedule), timeoutMs);
    if (!nextStep || !isEqual(selectSchedule(getState()), schedule)) continue;

    const { auctionId, kind } = nextStep;
    dispatch(kind === 'close' ? closeOpenLot(auctionId, 'automatic') : openNextLot(auctionId));
    await waitForDelay(MIN_STEP_INTERVAL_MS);
  }
};
