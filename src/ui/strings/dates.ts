/** Dates are spelt from the catalogues, so that they stay Gregorian whatever calendar the device prefers. */

import { dateParts, type LocalDate, type Month } from '../../core/dates';
import type { Strings } from './en';

export function monthName({ dates }: Strings, month: Month): string {
  return dates.months[dateParts(month).month - 1]!;
}

export function monthTitle(strings: Strings, month: Month): string {
  return strings.dates.month(monthName(strings, month), dateParts(month).year);
}

export function dayTitle(strings: Strings, date: LocalDate): string {
  const { day, year } = dateParts(date);
  return strings.dates.day(day, monthName(strings, date), year);
}
