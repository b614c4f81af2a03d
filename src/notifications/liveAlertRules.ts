import { compact } from 'es-toolkit';
import { formatAuctionAmount } from '../../domain/amountFormat';
import { getOpenLot } from '../../domain/auctionState';
import { FINAL_COUNTDOWN_MS } from '../../domain/countdown';
import { NOTICE_LIFETIME_MS } from '../../domain/notifications/startNotices';
import type { Auction } from '../../domain/schemas/auction';
import type { Lot } from '../../domain/schemas/lot';
import type { Preferences } from '../../domain/schemas/user';
import type { LocalNotification, NotificationKind } from '../services/pushService';
import type { Membership } from '../store/storage/storedSchemas';

const KEY_BID_FACTOR = 2;

const PREFERENCE_NAMES = {
  start: 'notifyStart',
  keyBid: 'notifyKeyBids',
  finalMoments: 'notifyFinal',
} as const satisfies Record<NotificationKind, keyof Preferences>;

interface AlertContent extends Pick<LocalNotification, 'kind' | 'title' | 'body'> {
  /** The alert fires once for each value of this key. */
  occurrenceKey: string;
  /** The alert applies from `dueAt` until `expiresAt`, on the server's clock. */
  dueAt: number;
  expiresAt: number;
}

export type LiveAlert = AlertContent & LocalNotification;

function getLotOccurrenceKey(lot: Lot): string {
  return `${lot.id}/${lot.round}`;
}

/** Replaces the reminder at the start time, which an early or unscheduled start never reaches. */
function findEarlyStartAlert({ auction, participant }: Membership): AlertContent | null {
  const { name, startedAt, scheduledAt } = auction;
  if (startedAt === null || startedAt >= (scheduledAt ?? Infinity)) return null;
  if (participant.role === 'host' || participant.joinedAt >= startedAt) return null;
  return {
    kind: 'start',
    title: `${name} is live`,
    body: 'The host has started the auction.',
    occurrenceKey: String(startedAt),
    dueAt: 0,
    expiresAt: startedAt + NOTICE_LIFETIME_MS,
  };
}

function findKeyBidAlert({ name, topBid, unit }: Auction, lot: Lot): AlertContent | null {
  // With a base price of 0, every opening bid would count.
  if (!topBid || lot.basePrice === 0 || topBid.amount < KEY_BID_FACTOR * lot.basePrice) return null;
  return {
    kind: 'keyBid',
    title: `Key bid: ${formatAuctionAmount(topBid.amount, unit)} for ${lot.label}`,
    body: `Base price ${formatAuctionAmount(lot.basePrice, unit)} · ${name}`,
    occurrenceKey: getLotOccurrenceKey(lot),
    dueAt: 0,
    expiresAt: Infinity,
  };
}

function findFinalMomentsAlert(auction: Auction, lot: Lot): AlertContent | null {
  const { name, lotEndsAt, topBid, unit } = auction;
  if (lotEndsAt === null) return null;
  const bidding = topBid ? `Top bid ${formatAuctionAmount(topBid.amount, unit)}` : 'No bids yet';
  return {
    kind: 'finalMoments',
    title: `Final seconds for ${lot.label}`,
    body: `${bidding} · ${name}`,
    occurrenceKey: getLotOccurrenceKey(lot),
    dueAt: lotEndsAt - FINAL_COUNTDOWN_MS,
    expiresAt: lotEndsAt,
  };
}

/** The alerts that the auction's state calls for. A host's own bids include those for any team. */
export function getLiveAlerts(membership: Membership, isTopBidEnteredByUser: boolean): LiveAlert[] {
  const { auction, participant } = membership;
  if (auction.status !== 'live') return [];
  const lot = getOpenLot(auction);
  const isOwnBid = isTopBidEnteredByUser || auction.topBid?.teamId === participant.teamId;
  const lotAlerts =
    lot && !isOwnBid ? [findKeyBidAlert(auction, lot), findFinalMomentsAlert(auction, lot)] : [];

  return compact([findEarlyStartAlert(membership), ...lotAlerts]).map(content => ({
    ...content,
    // One id per auction and kind makes each alert replace the previous one.
    id: `${auction.id}_${content.kind}`,
    auctionId: auction.id,
  }));
}

export function isKindEnabled(kind: NotificationKind, preferences: Preferences): boolean {
  return preferences[PREFERENCE_NAMES[kind]];
}

/** Returns a function that yields each alert once, when it is first found due. */
export function createAlertTracker() {
  const lastOccurrenceKeys = new Map<string, string>();
  return function takeDueAlerts(alerts: LiveAlert[], now: number): LiveAlert[] {
    const dueAlerts = alerts
      .filter(({ dueAt, expiresAt }) => dueAt <= now && now < expiresAt)
      .filter(({ id, occurrenceKey }) => lastOccurrenceKeys.get(id) !== occurrenceKey);
    dueAlerts.forEach(({ id, occurrenceKey }) => lastOccurrenceKeys.set(id, occurrenceKey));
    return dueAlerts;
  };
}
