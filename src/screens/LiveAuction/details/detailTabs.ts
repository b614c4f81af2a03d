import { compact } from 'es-toolkit';
import { hasEnded, isBeforeStart, isRunning } from '../../../../domain/auctionState';
import type { Auction } from '../../../../domain/schemas/auction';
import { FORMAT_WORDING } from '../../../../domain/wording';

export type DetailTabName = 'owners' | 'bids' | 'pool' | 'squad' | 'results';

interface DetailTab {
  value: DetailTabName;
  label: string;
  emptyText: string;
}

type TabContext = Pick<Auction, 'status' | 'format'> & { hasOwnTeam: boolean };

/** The tabs that apply now. The active one is `selectedName` if it applies, or else the first. */
export function getDetailTabs(context: TabContext, selectedName: DetailTabName | null) {
  const { lotNoun } = FORMAT_WORDING[context.format];
  const resultsTab: DetailTab = {
    value: 'results',
    label: 'Results',
    emptyText: `No ${lotNoun} has been sold.`,
  };
  const tabs = compact<DetailTab | false>([
    isBeforeStart(context) && {
      value: 'owners',
      label: 'Joined',
      emptyText: 'Bidders appear here as they join with the code.',
    },
    isRunning(context) && {
      value: 'bids',
      label: 'Bids',
      emptyText: 'Bids appear here the moment they are placed.',
    },
    !hasEnded(context) && {
      value: 'pool',
      label: context.format === 'number' ? 'Undrawn' : 'Up next',
      emptyText: `No ${lotNoun}s are left in the pool.`,
    },
    context.hasOwnTeam && {
      value: 'squad',
      label: 'My squad',
      emptyText: `You have not won any ${lotNoun}s.`,
    },
    resultsTab,
  ]);
  return { tabs, activeTab: tabs.find(tab => tab.value === selectedName) ?? tabs[0] ?? resultsTab };
}
