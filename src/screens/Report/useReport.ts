import { useMemo } from 'react';
import { buildReport } from '../../../domain/report/buildReport';
import { useLots } from '../../hooks/useLots';
import type { LotFilter } from '../../store/api/roomApi';
import { useAuctionSelector } from '../../store/hooks';
import { selectTeams } from '../../store/selectors/auctionSelectors';

const CLOSED_LOTS: LotFilter = { statuses: ['sold', 'unsold'] };

/** The live report of a loaded auction. `report` is undefined while its lots load. */
export function useReport(auctionId: string) {
  const teams = useAuctionSelector(selectTeams, auctionId);
  const { lots, hasFailed } = useLots(auctionId, CLOSED_LOTS);
  const report = useMemo(() => lots && buildReport(teams, lots), [teams, lots]);
  return { report, hasFailed };
}
