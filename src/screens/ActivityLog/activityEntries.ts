import { isSameDay } from 'date-fns/isSameDay';
import { orderBy } from 'es-toolkit';
import type { OpType } from '../../../domain/schemas/op';
import type { OpResult, OpSummary } from '../../../domain/schemas/opResult';

interface ActivityEvent {
  id: string;
  type: OpType;
  summary: OpSummary;
  issuedAt: number;
}

export interface ActivityEntry extends ActivityEvent {
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** An op that first closed the previous lot is two events. */
function listEvents({ id, type, summary, issuedAt, forcedClose }: OpResult): ActivityEvent[] {
  if (type === null) return [];
  const event = { id, type, summary, issuedAt };
  if (!forcedClose) return [event];
  return [event, { id: `${id}-close`, type: 'closeLot', summary: forcedClose, issuedAt }];
}

function areOnSameDay(event: ActivityEvent, otherEvent: ActivityEvent | undefined): boolean {
  return otherEvent !== undefined && isSameDay(event.issuedAt, otherEvent.issuedAt);
}

/** The rows of the log, newest first in the order in which the server applied them. */
export function buildActivityEntries(opResults: readonly OpResult[]): ActivityEntry[] {
  const events = orderBy(opResults, ['revision', 'sequence'], ['desc', 'desc']).flatMap(listEvents);
  return events.map((event, index) => ({
    ...event,
    isFirstOfDay: !areOnSameDay(event, events[index - 1]),
    isLastOfDay: !areOnSameDay(event, events[index + 1]),
  }));
}
