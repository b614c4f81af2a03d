import { format } from 'date-fns/format';
import { difference, partition, sortBy } from 'es-toolkit';
import { isNoticeExpired, type StartNotice } from '../../domain/notifications/startNotices';
import type { LocalNotification } from '../services/pushService';
import { isSuppressedByScreen, type DeliveryConditions } from './routing';

/** notifee allows 50 scheduled notifications on Android, and iOS keeps 64. */
const MAX_SCHEDULED_COUNT = 50;
/** A notice counts as due this early, which leaves time to cancel it if its auction is on screen. */
const DUE_MARGIN_MS = 2000;

export interface ReminderInputs {
  /** The notices of every scheduled auction of the user. */
  notices: StartNotice[];
  receivedNoticeIds: string[];
  /** The notices that this device has scheduled or shown. The server's copy of these is ignored. */
  handledNoticeIds: string[];
  isEnabled: boolean;
  conditions: DeliveryConditions;
  now: number;
}

function getIds(notices: StartNotice[]): string[] {
  return notices.map(notice => notice.id);
}

/** What the device must do so that each start notice reaches the user once. */
export function planReminders(inputs: ReminderInputs) {
  const { notices, receivedNoticeIds, handledNoticeIds, isEnabled, conditions, now } = inputs;
  const [dueNotices, futureNotices] = partition(
    sortBy(notices, ['dueAt']),
    notice => notice.dueAt - DUE_MARGIN_MS <= now,
  );
  const [handledNotices, missedNotices] = partition(dueNotices, ({ id }) =>
    handledNoticeIds.includes(id),
  );

  const canSchedule = isEnabled && conditions.permission === 'granted';
  const noticesToSchedule = canSchedule ? futureNotices.slice(0, MAX_SCHEDULED_COUNT) : [];
  const noticesToShow = missedNotices.filter(
    notice => isEnabled && receivedNoticeIds.includes(notice.id) && !isNoticeExpired(notice, now),
  );
  const firingNotices = handledNotices.filter(
    notice => isEnabled && !isSuppressedByScreen(notice.auctionId, conditions),
  );
  return {
    noticesToSchedule,
    noticesToShow,
    noticeIdsToCancel: difference(
      handledNoticeIds,
      getIds([...firingNotices, ...noticesToSchedule]),
    ),
    handledNoticeIds: getIds([...handledNotices, ...noticesToShow, ...noticesToSchedule]),
    nextPlanAt: (futureNotices[0]?.dueAt ?? Infinity) - DUE_MARGIN_MS,
  };
}

export function buildStartNotification(notice: StartNotice): LocalNotification {
  const { id, auctionId, auctionName, scheduledAt } = notice;
  const content =
    notice.kind === 'startsSoon'
      ? {
          title: `${auctionName} starts soon`,
          body: `Get ready for ${format(scheduledAt, 'h:mm aaa')}.`,
        }
      : { title: `It's time for ${auctionName}`, body: 'Tap to enter the auction room.' };
  return { id, kind: 'start', auctionId, ...content };
}
