import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "8 Jan", with the year if it is not the current one. */
export function formatDay(time: number, now: number): string {
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "7:00 pm". */
export function formatTimeOfDay(time: number): string {
  return format(time, 'h:mm aaa');
}

/** "Today, 7:00 pm", "Tomorrow, 7:00 pm" or "16 Jan, 7:00 pm". */
export function formatStartTime(time: number, now: number): string {
  const day = ['Today', 'Tomorrow'][differenceInCalendarDays(time, now)] ?? formatDay(time, now);
  return `${day}, ${formatTimeOfDay(time)}`;
}
