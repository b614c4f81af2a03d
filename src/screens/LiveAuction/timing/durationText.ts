import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { formatMinutesAndSeconds } from '../../../../domain/durationFormat';
import { formatCount } from '../../../../domain/wording';

const MIN_SHOWN_AGE_SEC = 3;

/** "now", "12 s", "3 min" or "2 h". */
export function formatBidAge(serverTime: number, now: number): string {
  const ageMs = now - serverTime;
  if (ageMs >= millisecondsInHour) return `${Math.floor(ageMs / millisecondsInHour)} h`;
  if (ageMs >= millisecondsInMinute) return `${Math.floor(ageMs / millisecondsInMinute)} min`;
  const ageSec = Math.floor(ageMs / 1000);
  return ageSec < MIN_SHOWN_AGE_SEC ? 'now' : `${ageSec} s`;
}

/** "45", or "4:05" from 100 seconds. */
export function formatCountdown(seconds: number): string {
  return seconds < 100 ? String(seconds) : formatMinutesAndSeconds(seconds);
}

/** "3 days", "23 hours", "90 min" or "4:05"; null without a start time or once it has passed. */
export function formatTimeToStart(scheduledAt: number | null, now: number): string | null {
  if (scheduledAt === null || scheduledAt <= now) return null;
  const remainingMs = scheduledAt - now;
  if (remainingMs >= 2 * millisecondsInDay) {
    return formatCount(Math.floor(remainingMs / millisecondsInDay), 'day');
  }
  if (remainingMs >= 2 * millisecondsInHour) {
    return formatCount(Math.floor(remainingMs / millisecondsInHour), 'hour');
  }
  if (remainingMs >= millisecondsInHour) {
    return `${Math.floor(remainingMs / millisecondsInMinute)} min`;
  }
  return formatMinutesAndSeconds(Math.ceil(remainingMs / 1000));
}
