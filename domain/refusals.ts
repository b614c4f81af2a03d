import { z } from 'zod';
import { formatInteger } from './amountFormat';
import { MAX_LOT_COUNT, MAX_TEAM_COUNT } from './limits';
import { MAX_IMAGE_BYTES, MAX_IMAGE_COUNT } from './schemas/image';
import type { AuctionFormat } from './schemas/lot';
import { opRejectReasonSchema } from './schemas/opResult';
import { FORMAT_WORDING } from './wording';

/** Every reason for which the server or the device refuses a request. */
export const refusalReasonSchema = z.enum([
  ...opRejectReasonSchema.options,
  'unauthenticated',
  'account mismatch',
  'invalid input',
  'not host',
  'auction not found',
  'auction not deletable',
  'code not found',
  'code required',
  'rate limited',
  'all teams taken',
  'team locked',
  'cast plan required',
  'purchase invalid',
  'purchase owned by another user',
  'image count limit',
  'image too large',
  'image type unsupported',
  'offline',
  'bid unconfirmed',
  'bids pending',
  'close unconfirmed',
  'team unconfirmed',
  'unknown error',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

/** `{lot}` stands for the format's noun: player, team or number. */
const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  'lot not open': 'Bidding on this {lot} is not open',
  'team not found': 'That team is no longer in this auction',
  'squad full': 'The squad is full',
  'already top bid': 'That team already has the top bid',
  'already skipped': 'That team has skipped this {lot}',
  'skip not allowed': 'Skip is only for number drafts',
  'insufficient budget': 'Insufficient budget',
  outbid: 'Outbid: another bid got there first',
  'below base price': 'That is below the base price',
  undone: 'The bid was undone',
  'invalid op': 'That change could not be read',
  'duplicate id': 'That was already added',
  'plan required': 'Hosting needs a plan',
  'plan team limit': 'Your plan does not cover this many teams',
  'team count limit': `An auction can have up to ${MAX_TEAM_COUNT} teams`,
  'lot count limit': `An auction can have up to ${formatInteger(MAX_LOT_COUNT)} {lot}s`,
  'auction ended': 'Auction ended',
  'auction already started': 'The auction has already started',
  'auction not live': 'The auction is not live',
  'auction not paused': 'The auction is not paused',
  'too few teams': 'Add at least two teams to start',
  'no lots': 'Add at least one {lot} to start',
  'format locked': 'The format cannot change once {lot}s are added',
  'min squad above max squad': 'The minimum squad cannot be above the squad size',
  'budget below spent': 'The budget cannot be below what the team has spent',
  'max squad below squad count': 'The squad size cannot be below what the team has bought',
  'team has purchases': 'This team has bought {lot}s. Correct those sales first',
  'team has top bid': 'This team has the top bid. Undo it first',
  'team taken': 'Someone else has just taken that team',
  'participant not found': 'That person has already left',
  'host cannot leave': 'A host cannot leave their own auction',
  'lot not found': 'That {lot} is no longer in this auction',
  'lot not pending': 'That {lot} is no longer in the pool',
  'lot not sold': 'That {lot} is not sold',
  'lot not unsold': 'Those {lot}s are no longer unsold',
  'lot already sold': 'That {lot} is already sold',
  'lot is open': 'Close the bidding on this {lot} first',
  'lot round changed': 'That {lot} has gone back to the pool since',
  'another lot open': 'Another {lot} is still open',
  'no bid': 'There is no bid yet',
  'bid not leading': 'That bid no longer leads',
  'bid not found': 'That bid is too far back to undo',
  'unseen bid': 'Another bid arrived first',
  'close not due': 'A late bid extended the countdown',
  unauthenticated: 'Sign in again to continue',
  'account mismatch': 'Use the Apple ID that you signed in with',
  'invalid input': 'Something in that request is not valid. Check it and try again',
  'not host': 'Only the host can do that',
  'auction not found': 'This auction is no longer available',
  'auction not deletable': 'Cancel or finish the auction before deleting it',
  'code not found': 'Code not found',
  'code required': 'Ask the host for the code to take a team',
  'rate limited': 'Too many tries. Wait a few minutes and try again',
  'all teams taken': 'All teams taken',
  'team locked': 'You have already bid for your team. Ask the host to release it',
  'cast plan required': 'The big screen needs Pro or Premium',
  'purchase invalid': 'The store could not confirm this purchase',
  'purchase owned by another user': 'This subscription belongs to another Gavelday account',
  'image count limit': `An auction can have up to ${formatInteger(MAX_IMAGE_COUNT)} pictures`,
  'image too large': `That picture is over ${MAX_IMAGE_BYTES / 1024} KB even when made smaller. Choose another`,
  'image type unsupported': 'Choose a JPEG or PNG picture',
  offline: 'No connection. Check your Wi-Fi or mobile data and try again',
  'bid unconfirmed': 'Your bid was not confirmed. Check the top bid before you try again',
  'bids pending': 'A bid is just coming in',
  'close unconfirmed': 'Confirming the last result',
  'team unconfirmed': 'A new team can buy once it has synced',
  'unknown error': 'Something went wrong. Try again',
};

/** True if a larger plan would lift the refusal. */
export function isPlanRefusal(reason: RefusalReason): boolean {
  return reason === 'plan required' || reason === 'plan team limit';
}

export function getRefusalMessage(reason: RefusalReason, format: AuctionFormat = 'player'): string {
  return REFUSAL_MESSAGES[reason].replace('{lot}', FORMAT_WORDING[format].lotNoun);
}
