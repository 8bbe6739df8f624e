/** Helpers for the screens that open over the tabs. */

import { router, useLocalSearchParams } from 'expo-router';
import { isLocalDate, type LocalDate } from '../../core/dates';

/** A screen opened from a link or a reload has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function useRouteDate(): LocalDate | null {
  const { date } = useLocalSearchParams<{ date: string }>();
  return isLocalDate(date) ? date : null;
}
