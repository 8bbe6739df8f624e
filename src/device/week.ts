/** The day on which the device starts its week; 0 is Sunday. */

import { getCalendars } from 'expo-localization';

const MONDAY = 2;

export function firstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? MONDAY) - 1;
}
