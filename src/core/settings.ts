/** Rules for making, changing and recovering the settings. */

import type { LocalDate } from './dates';
import type { DayEntry, Settings } from './records';
import { LANGUAGES, type Language } from './word';

export const DEFAULT_REMINDER_TIME = '09:00';

export type Course = Pick<Settings, 'targetLang' | 'refLang' | 'purpose' | 'level'>;

export function newSettings({ targetLang, refLang, purpose, level }: Course, startDate: LocalDate): Settings {
  return {
    targetLang,
    refLang,
    purpose,
    level,
    startDate,
    reminderOn: false,
    reminderTime: DEFAULT_REMINDER_TIME,
    liveActivityOn: false,
    theme: 'system',
    ttsRate: 'normal',
    onboarded: true,
    choices: [],
  };
}

/** Choosing the other side's language swaps the two, so that they can never be the same. */
export function changeSettings(settings: Settings, change: Partial<Settings>): Settings {
  const changed = { ...settings, ...change };
  if (changed.targetLang !== changed.refLang) return changed;
  return { ...changed, targetLang: settings.refLang, refLang: settings.targetLang };
}

/** Fills what could not be read from the latest day, so that damage never looks like a fresh install. */
export function recoverSettings(readable: Partial<Settings>, latest: DayEntry | undefined): Settings | null {
  const { targetLang, refLang, purpose, level } = { ...latest, ...readable };
  if (!targetLang || !refLang || !purpose || !level) return null;
  const course = { targetLang, refLang, purpose, level };
  const languages = targetLang === refLang &&
    latest && { targetLang: latest.targetLang, refLang: latest.refLang };
  return { ...newSettings(course, latest?.date ?? '1970-01-01'), ...readable, ...languages };
}

/** The first of the device's languages that the app has. Hong Kong and Macau read and speak Cantonese. */
export function deviceLanguage(tags: string[]): Language | undefined {
  return tags
    .map((tag) => (/^zh-(hant-)?(hk|mo)\b/i.test(tag) ? 'yue' : tag.toLowerCase().split('-')[0]))
    .find((code): code is Language => LANGUAGES.includes(code as Language));
}
