import { range } from 'es-toolkit';
import { buildAuctionState, FIXTURE_TIME } from '../../dev/fixtures/auctionFixtures';
import { findDueNotice, getStartNotices } from '../../domain/notifications/startNotices';
import { planReminders } from '../../src/notifications/reminderRules';

const MINUTE_MS = 60_000;
const START_TIME = FIXTURE_TIME + 60 * MINUTE_MS;
const { auction: AUCTION } = buildAuctionState({
  status: 'scheduled',
  settings: { scheduledAt: START_TIME },
});
const [ADVANCE_NOTICE, START_NOTICE] = getStartNotices(AUCTION);
const NOTICE_IDS = [ADVANCE_NOTICE.id, START_NOTICE.id];

function buildPlan({ conditions, ...inputs } = {}) {
  return planReminders({
    notices: getStartNotices(AUCTION),
    receivedNoticeIds: [],
    handledNoticeIds: [],
    isEnabled: true,
    conditions: { permission: 'granted', isInForeground: true, openAuctionId: null, ...conditions },
    now: FIXTURE_TIME,
    ...inputs,
  });
}

describe('device reminders', () => {
  test('are scheduled 15 minutes before the start and at the start', () => {
    expect(buildPlan().noticesToSchedule.map(notice => notice.dueAt)).toEqual([
      START_TIME - 15 * MINUTE_MS,
      START_TIME,
    ]);
  });

  test('are not scheduled for a time that has passed', () => {
    expect(buildPlan({ now: START_TIME - MINUTE_MS }).noticesToSchedule).toEqual([START_NOTICE]);
  });

  test('are limited to the 50 soonest', () => {
    const notices = range(60).map(index => ({ id: `notice-${index}`, dueAt: START_TIME - index }));

    expect(buildPlan({ notices }).noticesToSchedule).toEqual(notices.slice(10).reverse());
  });

  test.each([
    ['a reschedule', { notices: getStartNotices({ ...AUCTION, scheduledAt: START_TIME + 1 }) }],
    ['a cancellation', { notices: getStartNotices({ ...AUCTION, status: 'cancelled' }) }],
    ['an early start', { notices: getStartNotices({ ...AUCTION, status: 'live' }) }],
    ['leaving', { notices: [] }],
    ['the toggle', { isEnabled: false }],
    ['a revoked permission', { conditions: { permission: 'denied' } }],
  ])('are cancelled by %s', (_cause, inputs) => {
    const plan = buildPlan({ handledNoticeIds: NOTICE_IDS, ...inputs });

    expect(plan.noticeIdsToCancel).toEqual(NOTICE_IDS);
  });

  test.each([
    [null, []],
    [AUCTION.id, [ADVANCE_NOTICE.id]],
  ])('just before firing with openAuctionId=%s, cancel %j', (openAuctionId, expectedIds) => {
    const { nextPlanAt: now } = buildPlan();

    const plan = buildPlan({ handledNoticeIds: NOTICE_IDS, conditions: { openAuctionId }, now });

    expect(plan.noticeIdsToCancel).toEqual(expectedIds);
  });
});

describe("the server's notice", () => {
  const RECEIVED = { receivedNoticeIds: [START_NOTICE.id], now: START_TIME + MINUTE_MS };

  test('is shown if the device had scheduled no reminder', () => {
    expect(buildPlan(RECEIVED).noticesToShow).toEqual([START_NOTICE]);
  });

  test.each([
    ['the device had scheduled it', { handledNoticeIds: buildPlan().handledNoticeIds }],
    ['it has been shown', { handledNoticeIds: buildPlan(RECEIVED).handledNoticeIds }],
    ['it is five minutes old', { now: START_TIME + 5 * MINUTE_MS }],
    ['the auction is no longer scheduled', { notices: [] }],
    ['the toggle is off', { isEnabled: false }],
  ])('is not shown if %s', (_condition, inputs) => {
    expect(buildPlan({ ...RECEIVED, ...inputs }).noticesToShow).toEqual([]);
  });

  test.each([
    [-16, undefined],
    [-15, 'startsSoon'],
    [-5, undefined],
    [0, 'startsNow'],
    [5, undefined],
  ])('at %i minutes from the start is %s', (minuteCount, expectedKind) => {
    expect(findDueNotice(AUCTION, START_TIME + minuteCount * MINUTE_MS)?.kind).toBe(expectedKind);
  });
});
