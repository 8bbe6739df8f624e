/** When reminders must ring. */

import { addDays, type LocalDate, type Moment } from './dates';

/** iOS keeps at most 64 pending notifications. */
const DATED_REMINDERS = 60;

/** Without a date, it repeats every day. */
export interface Reminder {
  time: string;
  date?: LocalDate;
}

/**
 * A repeating notification cannot skip one day. While today's is still to come but unwanted,
 * dated ones stand in from tomorrow, until a later open brings the repeating one back.
 */
export function planReminders(time: string, doneOn: LocalDate | null, now: Moment): Reminder[] {
  if (doneOn !== now.date || time < now.time) return [{ time }];
  return Array.from({ length: DATED_REMINDERS }, (_, index) => ({
    time,
    date: addDays(now.date, index + 1),
  }));
}
