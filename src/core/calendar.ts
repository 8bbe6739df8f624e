/** What the calendar shows: each day's mark and the weeks of a month. */

import { datesOf, weekdayOf, type LocalDate, type Moment, type Month } from './dates';
import { isOnTime } from './day';
import type { Days } from './records';
import { wasFlownOver } from './streak';

export type Mark = 'completed' | 'late' | 'viewed' | 'missed' | 'flown' | 'open' | 'future' | 'beforeStart';

export interface History {
  days: Days;
  now: Moment;
  /** The earliest entry's date, not the settings' start date, which a wrong clock may have set. */
  start: LocalDate;
}

export function historyOf(days: Days, now: Moment): History {
  let start = now.date;
  for (const date of days.keys()) if (date < start) start = date;
  return { days, now, start };
}

export function markOf(date: LocalDate, { days, now, start }: History): Mark {
  if (date > now.date) return 'future';
  if (date < start) return 'beforeStart';
  const entry = days.get(date);
  if (entry?.status === 'completed') return isOnTime(entry) ? 'completed' : 'late';
  if (entry?.status === 'viewed') return 'viewed';
  if (date === now.date) return 'open';
  return wasFlownOver(date, days, now) ? 'flown' : 'missed';
}

/** Weekday numbers from the week's first day; 0 is Sunday. */
export function weekdaysFrom(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

/** Rows of seven, with null where a cell belongs to another month. */
export function weeksOf(month: Month, firstWeekday: number): (LocalDate | null)[][] {
  const dates = datesOf(month);
  const lead = (weekdayOf(dates[0]!) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((lead + dates.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => dates[week * 7 + column - lead] ?? null),
  );
}
