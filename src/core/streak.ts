/** The streak: runs of days completed on their own date, which a flight across the date line does not break. */

import { addDays, dayNumber, type LocalDate, type Moment } from './dates';
import { isOnTime } from './day';
import type { Days, Streak } from './records';

const DATE_LINE_JUMP_MINUTES = 12 * 60;

function offsetOn(date: LocalDate, days: Days, now: Moment): number | undefined {
  const entry = days.get(date);
  if (isOnTime(entry)) return entry.completedOffset ?? entry.utcOffset;
  return date === now.date ? now.utcOffset : entry?.utcOffset;
}

/** Whether the learner flew east over this date, and so never had it. */
export function wasFlownOver(date: LocalDate, days: Days, now: Moment): boolean {
  const before = offsetOn(addDays(date, -1), days, now);
  const after = before === undefined ? undefined : offsetOn(addDays(date, 1), days, now);
  return after !== undefined && after - before! >= DATE_LINE_JUMP_MINUTES;
}

interface Run {
  first: LocalDate;
  last: LocalDate;
  length: number;
}

function runsOf(days: Days, now: Moment): Run[] {
  const dates = [...days.values()].filter(isOnTime).map((entry) => entry.date);
  const runs: Run[] = [];
  let previous = -Infinity;
  for (const date of dates.sort()) {
    const number = dayNumber(date);
    const gap = number - previous;
    previous = number;
    if (gap === 1 || (gap === 2 && wasFlownOver(addDays(date, -1), days, now))) {
      const run = runs.at(-1)!;
      run.last = date;
      run.length += 1;
    } else {
      runs.push({ first: date, last: date, length: 1 });
    }
  }
  return runs;
}

/** `longestKnown` is the stored record, which stands even if the days behind it were damaged. */
export function streakOf(days: Days, now: Moment, longestKnown: number): Streak {
  const runs = runsOf(days, now);
  const yesterday = addDays(now.date, -1);
  const earliestEnd = wasFlownOver(yesterday, days, now) ? addDays(yesterday, -1) : yesterday;
  const current = runs.findLast((run) => run.first <= now.date && run.last >= earliestEnd);
  return {
    current: current?.length ?? 0,
    longest: runs.reduce((longest, run) => Math.max(longest, run.length), longestKnown),
    lastCompletedDate: runs.at(-1)?.last ?? null,
  };
}
