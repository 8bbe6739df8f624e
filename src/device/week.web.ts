/** expo-localization reports no first weekday in browsers, so the locale is asked. 0 is Sunday. */

interface LocaleWithWeek {
  getWeekInfo?: () => { firstDay: number };
}

const MONDAY = 1;

export function firstWeekday(): number {
  return ((new Intl.Locale(navigator.language) as LocaleWithWeek).getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
