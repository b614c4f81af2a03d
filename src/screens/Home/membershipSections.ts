import { sortBy } from 'es-toolkit';
import { hasEnded, isBeforeStart, isRunning } from '../../../domain/auctionState';
import type { GridSection } from '../../components/Layout/SectionGrid';
import type { Membership } from '../../store/storage/storedSchemas';

/** Running auctions first, then the soonest to start, then the most recently ended. */
export function groupMemberships(memberships: Membership[]): GridSection<Membership>[] {
  const newestFirst = sortBy(memberships, [
    ({ auction }) => -(auction.endedAt ?? auction.createdAt),
  ]);
  const running = newestFirst.filter(({ auction }) => isRunning(auction));
  const upcoming = newestFirst.filter(({ auction }) => isBeforeStart(auction));
  return [
    { title: null, items: sortBy(running, [({ auction }) => auction.status !== 'live']) },
    {
      title: 'Upcoming',
      items: sortBy(upcoming, [({ auction }) => auction.scheduledAt ?? Infinity]),
    },
    { title: 'Finished', items: newestFirst.filter(({ auction }) => hasEnded(auction)) },
  ];
}
