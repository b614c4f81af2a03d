import { mergeDocument } from '../seed/adminDatabase';
import { LEAGUE_SETTINGS } from '../seed/sampleAuctions';

/** Gives the open lot an ordinary bid timer with `remainingMs` left, which may be negative. */
export function setCountdown(auctionId: string, remainingMs: number): Promise<void> {
  return mergeDocument(`auctions/${auctionId}`, {
    timerSec: LEAGUE_SETTINGS.timerSec,
    lotEndsAt: Date.now() + remainingMs,
  });
}
