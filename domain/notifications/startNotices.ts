import { millisecondsInMinute } from 'date-fns/constants';
import type { Auction } from '../schemas/auction';

export const ADVANCE_NOTICE_MS = 15 * millisecondsInMinute;
/** A notice that is later than this is no longer issued or shown. */
export const NOTICE_LIFETIME_MS = 5 * millisecondsInMinute;

export interface StartNotice {
  /** The same on the server and on every device, and different after a reschedule. */
  id: string;
  kind: 'startsSoon' | 'startsNow';
  auctionId: string;
  auctionName: string;
  scheduledAt: number;
  dueAt: number;
}

/** The two notices of a scheduled auction, in order; none for any other auction. */
export function getStartNotices(auction: Auction): StartNotice[] {
  const { id: auctionId, name: auctionName, status, scheduledAt, isDeleting } = auction;
  if (status !== 'scheduled' || scheduledAt === null || isDeleting) return [];
  const buildNotice = (kind: StartNotice['kind'], dueAt: number): StartNotice => {
    const id = `${auctionId}_${scheduledAt}_${kind}`;
    return { id, kind, auctionId, auctionName, scheduledAt, dueAt };
  };
  return [
    buildNotice('startsSoon', scheduledAt - ADVANCE_NOTICE_MS),
    buildNotice('startsNow', scheduledAt),
  ];
}

export function isNoticeExpired({ dueAt }: StartNotice, now: number): boolean {
  return now >= dueAt + NOTICE_LIFETIME_MS;
}

export function findDueNotice(auction: Auction, now: number): StartNotice | undefined {
  return getStartNotices(auction).find(
    notice => notice.dueAt <= now && !isNoticeExpired(notice, now),
  );
}
