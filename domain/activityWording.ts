import { formatAuctionAmount } from './amountFormat';
import type { Auction } from './schemas/auction';
import type { OpType } from './schemas/op';
import type { OpSummary } from './schemas/opResult';
import { FORMAT_WORDING, formatCount } from './wording';

export interface ActivityText {
  title: string;
  detail?: string | null;
}

export type WordingSettings = Pick<Auction, 'format' | 'unit'>;

/** The names and amounts of `summary`, as they appear in a sentence. */
export function formatSummary(summary: OpSummary, { format, unit }: WordingSettings) {
  const { lotNoun, teamNoun } = FORMAT_WORDING[format];
  const formatOptionalAmount = (amount: number | null) =>
    amount === null ? null : formatAuctionAmount(amount, unit);
  const labelPrefix = format === 'number' ? 'number ' : '';
  const lot = summary.lotLabel === null ? `a ${lotNoun}` : labelPrefix + summary.lotLabel;
  const team = summary.teamName ?? `a ${teamNoun}`;
  const itemCount = summary.itemCount ?? 1;
  return {
    lot,
    lots: itemCount === 1 ? lot : formatCount(itemCount, lotNoun),
    lotNoun,
    team,
    teams: itemCount === 1 ? team : formatCount(itemCount, teamNoun),
    amount: formatOptionalAmount(summary.amount),
    previousTeam: summary.previousTeamName,
    previousAmount: formatOptionalAmount(summary.previousAmount),
    person: summary.participantName,
  };
}

type FormattedSummary = ReturnType<typeof formatSummary>;

function describeTeamUpdate(summary: FormattedSummary): ActivityText {
  const { team, previousTeam, amount, previousAmount } = summary;
  const isBudgetChanged = amount !== null && amount !== previousAmount;
  const detail = isBudgetChanged ? `Budget now ${amount}, was ${previousAmount}` : null;
  if (previousTeam && previousTeam !== team) {
    return { title: `Renamed ${previousTeam} to ${team}`, detail };
  }
  return { title: isBudgetChanged ? `Changed the budget of ${team}` : `Edited ${team}`, detail };
}

const OP_DESCRIBERS: Record<OpType, (summary: FormattedSummary) => ActivityText> = {
  updateSettings: () => ({ title: 'Changed the auction settings' }),
  start: () => ({ title: 'Started the auction' }),
  pause: () => ({ title: 'Paused the auction' }),
  resume: () => ({ title: 'Resumed the auction' }),
  finish: () => ({ title: 'Finished the auction' }),
  cancel: () => ({ title: 'Cancelled the auction' }),
  addTeams: ({ teams }) => ({ title: `Added ${teams}` }),
  updateTeam: describeTeamUpdate,
  removeTeam: ({ team }) => ({ title: `Removed ${team}` }),
  takeTeam: ({ team }) => ({ title: `Took ${team} as the host's own team` }),
  releaseTeam: ({ team, person }) => ({
    title: `Released ${team}`,
    detail: person && `${person} no longer bids for it`,
  }),
  removeParticipant: ({ person }) => ({ title: `Removed ${person ?? 'someone'} from the auction` }),
  addLots: ({ lots }) => ({ title: `Added ${lots} to the pool` }),
  updateLot: ({ lot, amount }) => ({
    title: `Edited ${lot}`,
    detail: amount && `Base price now ${amount}`,
  }),
  repriceLots: ({ lots, amount }) => ({
    title: `Changed the base price of ${lots}`,
    detail: `Base price now ${amount}`,
  }),
  removeLots: ({ lots }) => ({ title: `Removed ${lots} from the pool` }),
  reorderLots: ({ lotNoun }) => ({ title: `Changed the order of the ${lotNoun}s` }),
  reofferLots: ({ lots, amount }) => ({
    title: `Offered ${lots} again`,
    detail: amount && `Base price ${amount} at most`,
  }),
  openLot: ({ lot }) => ({ title: `Opened bidding on ${lot}` }),
  placeBidForTeam: ({ lot, team, amount }) =>
    amount
      ? { title: `Entered a bid for ${team}`, detail: `${amount} for ${lot}` }
      : { title: `Skipped ${lot} for ${team}` },
  undoBid: ({ lot, team, amount }) => ({
    title: `Undid a bid on ${lot}`,
    detail: amount && `${amount} from ${team}`,
  }),
  closeLot: ({ lot, team, amount }) =>
    amount
      ? { title: `Sold ${lot}`, detail: `To ${team} for ${amount}` }
      : { title: `Closed ${lot} without a sale` },
  assignLot: ({ lot, team, amount }) => ({
    title: `Assigned ${lot}`,
    detail: `To ${team} for ${amount}`,
  }),
  correctSale: ({ lot, team, amount, previousTeam, previousAmount }) => ({
    title: `Corrected the sale of ${lot}`,
    detail: `Now ${team} for ${amount}, was ${previousTeam} for ${previousAmount}`,
  }),
  returnLot: ({ lot, previousTeam, previousAmount }) => ({
    title: `Reversed the sale of ${lot}`,
    detail: `${previousAmount} refunded to ${previousTeam}`,
  }),
  dismissOpResults: () => ({ title: 'Reviewed the changes that did not sync' }),
};

/** What the host did with an applied op, in the past tense. */
export function describeActivity(
  type: OpType,
  summary: OpSummary,
  settings: WordingSettings,
): ActivityText {
  return OP_DESCRIBERS[type](formatSummary(summary, settings));
}
