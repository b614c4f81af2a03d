import { getLotRoundKey } from '../domain/lotText';
import type { CastAuction, CastLot } from '../domain/schemas/castView';
import type { SoundName } from '../domain/sounds';

const RESULT_DURATION_MS = 15_000;

/** The open lot, or the lot whose result is still showing. Null between lots. */
export function getDisplayedLot({ latestLot }: CastAuction, now: number): CastLot | null {
  if (latestLot?.status === 'open') return latestLot;
  if (!latestLot || latestLot.closedAt === null) return null;
  return now < latestLot.closedAt + RESULT_DURATION_MS ? latestLot : null;
}

/** The sound for the change from the `previous` view to the `current` one, if it has one. */
export function getChangeSound(previous: CastAuction, current: CastAuction): SoundName | null {
  const lot = current.latestLot;
  if (!lot || lot.status === 'pending' || previous.status === 'completed') return null;
  const isSameRound =
    previous.latestLot && getLotRoundKey(previous.latestLot) === getLotRoundKey(lot);
  if (lot.status !== 'open') {
    return isSameRound && previous.latestLot?.status === lot.status ? null : lot.status;
  }
  if (!isSameRound) return current.format === 'number' ? 'draw' : null;
  const isRaised = (current.topBid?.amount ?? -1) > (previous.topBid?.amount ?? -1);
  return isRaised ? 'bid' : null;
}
