import { formatInteger } from './amountFormat';
import { getLotCount, getOfferedLotCount } from './auctionState';
import type { Auction } from './schemas/auction';
import type { AuctionFormat } from './schemas/lot';

interface FormatWording {
  name: string;
  /** What a lot is called. Every noun here forms its plural with "s". */
  lotNoun: string;
  capitalizedLotNoun: string;
  /** What a Team is called. In a team auction the lots are the teams, so it is a bidder. */
  teamNoun: string;
}

export const FORMAT_WORDING: Record<AuctionFormat, FormatWording> = {
  player: {
    name: 'Player auction',
    lotNoun: 'player',
    capitalizedLotNoun: 'Player',
    teamNoun: 'team',
  },
  team: { name: 'Team auction', lotNoun: 'team', capitalizedLotNoun: 'Team', teamNoun: 'bidder' },
  number: {
    name: 'Number draft',
    lotNoun: 'number',
    capitalizedLotNoun: 'Number',
    teamNoun: 'team',
  },
};

/** "1 player", "1,200 players". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Player 39 of 90", or "90 players" before the first lot. */
export function formatLotProgress(auction: Pick<Auction, 'format' | 'lotCounts'>): string {
  const { lotNoun, capitalizedLotNoun } = FORMAT_WORDING[auction.format];
  const offeredCount = getOfferedLotCount(auction);
  const lotCount = getLotCount(auction);
  if (offeredCount === 0) return formatCount(lotCount, lotNoun);
  // "Number 2 of 10" would read as the number that was drawn.
  const noun = auction.format === 'number' ? 'Draw' : capitalizedLotNoun;
  return `${noun} ${formatInteger(offeredCount)} of ${formatInteger(lotCount)}`;
}

const ASCII_PUNCTUATION_PATTERN = /[!-/:-@[-`{-~]/g;

/** "AM" for "Arjun Mehta". A short code such as "CSK" or "12" stays whole. */
export function getInitials(name: string): string {
  const words = name.replace(ASCII_PUNCTUATION_PATTERN, '').split(/\s+/).filter(Boolean);
  const [firstWord = '?'] = words;
  if (words.length === 1 && /^[A-Z\d]{1,4}$/.test(firstWord)) return firstWord;
  const outerWords = words.length > 1 ? [firstWord, ...words.slice(-1)] : [firstWord];
  return outerWords
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
