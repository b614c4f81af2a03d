import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { Bid } from '../../../../domain/schemas/bid';
import type { Lot } from '../../../../domain/schemas/lot';
import type { Team } from '../../../../domain/schemas/team';
import { useLots } from '../../../hooks/useLots';
import type { LotFilter } from '../../../store/api/roomApi';
import { useAppSelector } from '../../../store/hooks';
import { selectBidHistory, selectTeams } from '../../../store/selectors/auctionSelectors';
import type { DetailTabName } from './detailTabs';

export type DetailItem =
  { type: 'bid'; value: Bid } | { type: 'lot'; value: Lot } | { type: 'owner'; value: Team };

function getLotFilter(tabName: DetailTabName, ownTeamId: string | undefined): LotFilter | null {
  if (tabName === 'pool') return { statuses: ['pending'] };
  if (tabName === 'results') return { statuses: ['sold', 'unsold'] };
  return tabName === 'squad' ? { soldToTeamId: ownTeamId } : null;
}

/** The rows of one tab; undefined while they load. Only that tab's data is selected or watched. */
export function useDetailItems(
  auctionId: string,
  tabName: DetailTabName,
  ownTeamId: string | undefined,
) {
  const filter = useMemo(() => getLotFilter(tabName, ownTeamId), [tabName, ownTeamId]);
  const { lots, hasFailed } = useLots(auctionId, filter);
  const bids = useAppSelector(state =>
    tabName === 'bids' ? selectBidHistory(state, auctionId) : null,
  );
  const teams = useAppSelector(state =>
    tabName === 'owners' ? selectTeams(state, auctionId) : null,
  );

  const items = useMemo((): DetailItem[] | undefined => {
    if (bids) return bids.map(value => ({ type: 'bid', value }));
    if (teams)
      return teams.filter(team => team.ownerUserId).map(value => ({ type: 'owner', value }));
    // Pending lots have no `closedAt` and keep their order.
    const newestFirst = lots && orderBy(lots, [lot => lot.closedAt ?? 0], ['desc']);
    return newestFirst?.map(value => ({ type: 'lot', value }));
  }, [bids, lots, teams]);

  return { items, hasFailed };
}
