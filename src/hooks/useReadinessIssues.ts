import { useMemo } from 'react';
import { getReadinessIssues, type ReadinessIssue } from '../../domain/readiness';
import type { Auction } from '../../domain/schemas/auction';
import { useAuctionSelector } from '../store/hooks';
import { selectPendingLots, selectTeams } from '../store/selectors/auctionSelectors';
import { useActivePlan } from './useActivePlan';

/** For the host of `auction`, whose device has every lot. */
export function useReadinessIssues(auction: Auction): ReadinessIssue[] {
  const teams = useAuctionSelector(selectTeams, auction.id);
  const pendingLots = useAuctionSelector(selectPendingLots, auction.id);
  const plan = useActivePlan();
  return useMemo(
    () => getReadinessIssues({ auction, teams, pendingLots, plan }),
    [auction, teams, pendingLots, plan],
  );
}
