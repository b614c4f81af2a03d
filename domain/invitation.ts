import { JOIN_CODE_LENGTH } from './limits';

const LINK_PREFIX = 'gavelday://join/';
const CODE_PATTERN = /\b\d{4}[\s-]?\d{4}\b/g;

/** The digits of a typed or pasted code, also when a whole invitation was pasted. */
export function extractJoinCode(text: string): string {
  // An invitation ends with its link, so the last match cannot be part of the auction's name.
  const codeText = text.match(CODE_PATTERN)?.at(-1) ?? text;
  return codeText.replace(/\D/g, '').slice(0, JOIN_CODE_LENGTH);
}

/** "4821 3957". */
export function formatJoinCode(code: string): string {
  return `${code.slice(0, JOIN_CODE_LENGTH / 2)} ${code.slice(JOIN_CODE_LENGTH / 2)}`;
}

function getInvitationLink(code: string): string {
  return LINK_PREFIX + code;
}

/** The code in an invitation link, or null for any other URL. */
export function parseInvitationLink(url: string): string | null {
  return url.startsWith(LINK_PREFIX) ? extractJoinCode(url) : null;
}

export function formatInvitation(auctionName: string, code: string): string {
  return `Join ${auctionName} on Gavelday with the code ${formatJoinCode(code)}.\n${getInvitationLink(code)}`;
}
