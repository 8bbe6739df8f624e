/**
 * Local calendar dates as `2027-01-06` strings. The arithmetic runs in UTC, so daylight saving,
 * the device's calendar and its digits cannot move a day.
 */

export type LocalDate = string;
/** `2027-01` */
export type Month = string;

/** One reading of the device's clock. The core never reads the clock itself. */
export interface Moment {
  instant: string;
  date: LocalDate;
  /** `HH:mm` on the wall clock. */
  time: string;
  /** Minutes east of UTC. */
  utcOffset: number;
}

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export function momentAt(epochMs: number, utcOffset: number): Moment {
  const wallClock = new Date(epochMs + utcOffset * MINUTE_MS).toISOString();
  return {
    instant: new Date(epochMs).toISOString(),
    date: wallClock.slice(0, 10),
    time: wallClock.slice(11, 16),
    utcOffset,
  };
}

/** Days since 1970, for comparing and counting. */
export function dayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function addDays(date: LocalDate, count: number): LocalDate {
  return new Date((dayNumber(date) + count) * DAY_MS).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  if (!/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  // Only the last days of a month can be ones that it does not have.
  return text.slice(8) <= '28' || addDays(`${text.slice(0, 8)}01`, Number(text.slice(8)) - 1) === text;
}

export function dateParts(date: LocalDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8)) };
}

export function timeParts(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function monthOf(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function addMonths(month: Month, count: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return first.toISOString().slice(0, 7);
}

export function datesOf(month: Month): LocalDate[] {
  const length = dayNumber(`${addMonths(month, 1)}-01`) - dayNumber(`${month}-01`);
  return Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`);
}
