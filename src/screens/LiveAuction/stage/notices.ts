import { sumBy } from 'es-toolkit';
import { formatAuctionAmount, formatInteger } from '../../../../domain/amountFormat';
import { getLotCount } from '../../../../domain/auctionState';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Team } from '../../../../domain/schemas/team';
import { FORMAT_WORDING } from '../../../../domain/wording';
import type { Figure } from '../../../components/HostTools/FigureRow';
import { describeBidTimer } from '../../../components/HostTools/rowText';
import { formatStartTime } from '../../../components/Text/dateFormat';

export interface Notice {
  title: string;
  message: string;
  figures: Figure[];
}

interface LobbyContext {
  isHost: boolean;
  /** Null without a start time, or once it has passed. */
  timeToStart: string | null;
  now: number;
}

export function getLobbyNotice(
  auction: Auction,
  { isHost, timeToStart, now }: LobbyContext,
): Notice {
  const { scheduledAt, claimedTeamCount, teamCount } = auction;
  const { capitalizedLotNoun } = FORMAT_WORDING[auction.format];
  const lotCount = getLotCount(auction);
  const figures = [
    { label: 'Joined', value: `${claimedTeamCount} of ${teamCount}` },
    {
      label: lotCount === 1 ? capitalizedLotNoun : `${capitalizedLotNoun}s`,
      value: formatInteger(lotCount),
    },
    { label: 'Bid timer', value: describeBidTimer(auction) },
  ];
  if (scheduledAt !== null && timeToStart !== null) {
    const hostText = isHost ? 'It starts when you tap Start' : `Hosted by ${auction.hostName}`;
    const message = `${formatStartTime(scheduledAt, now)}\n${hostText}`;
    return { title: `Starts in ${timeToStart}`, message, figures };
  }
  return isHost
    ? { title: 'The room is open', message: 'Start when everyone is here.', figures }
    : { title: 'Starting soon', message: `Waiting for ${auction.hostName} to start.`, figures };
}

function getProgressText(auction: Auction, isHost: boolean): Omit<Notice, 'figures'> {
  const { lotNoun } = FORMAT_WORDING[auction.format];
  switch (auction.status) {
    case 'completed':
      return { title: 'Auction complete', message: 'The report is ready.' };
    case 'cancelled':
      return {
        title: 'Auction cancelled',
        message: `${isHost ? 'You' : auction.hostName} called it off. Bidding is closed.`,
      };
    case 'paused':
      return {
        title: 'Taking a break',
        message: isHost ? 'Resume when the room is ready.' : 'The host has paused the auction.',
      };
    default:
      return {
        title: 'The auction is live',
        message: isHost
          ? `Bring up the next ${lotNoun} when the room is ready.`
          : `The next ${lotNoun} is coming up.`,
      };
  }
}

/** For an auction that has started or was cancelled. */
export function getProgressNotice(auction: Auction, teams: Team[], isHost: boolean): Notice {
  const { sold, unsold, pending } = auction.lotCounts;
  return {
    ...getProgressText(auction, isHost),
    figures: [
      { label: 'Sold', value: formatInteger(sold) },
      pending > 0
        ? { label: 'In the pool', value: formatInteger(pending) }
        : { label: 'Unsold', value: formatInteger(unsold) },
      {
        label: 'Spent',
        value: formatAuctionAmount(
          sumBy(teams, team => team.spent),
          auction.unit,
        ),
      },
    ],
  };
}
