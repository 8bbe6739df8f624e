/** The life of a day: assigned, viewed, completed. Each step returns the same days if it changes nothing. */

import { lastTurn, nextSlot } from './assignment';
import type { LocalDate, Moment } from './dates';
import type { DayEntry, Days, Learner, Settings } from './records';
import type { Slot } from './word';

function put(days: Days, entry: DayEntry): Days {
  return new Map(days).set(entry.date, entry);
}

export function assignToday(learner: Learner, plan: readonly Slot[], now: Moment): Days {
  const { days, settings } = learner;
  const slot = days.has(now.date) ? undefined : nextSlot(learner, plan);
  if (!slot) return days;
  return put(days, {
    date: now.date,
    turn: lastTurn(learner) + 1,
    wordId: slot.id,
    purpose: settings.purpose,
    level: slot.level,
    seq: slot.seq,
    targetLang: settings.targetLang,
    refLang: settings.refLang,
    status: 'assigned',
    viewedAt: null,
    completedAt: null,
    completedOn: null,
    utcOffset: now.utcOffset,
    completedOffset: null,
  });
}

/** An unfinished today takes up a change of language; a completed day keeps the languages it had. */
export function followLanguages(days: Days, { targetLang, refLang }: Settings, now: Moment): Days {
  const entry = days.get(now.date);
  if (!entry || entry.status === 'completed') return days;
  if (entry.targetLang === targetLang && entry.refLang === refLang) return days;
  return put(days, { ...entry, targetLang, refLang });
}

export type LanguagePair = Pick<Settings, 'targetLang' | 'refLang'>;

/** Today is always shown in the languages now chosen, and any other day in those it had. */
export function languagesOf(entry: DayEntry, settings: LanguagePair, today: LocalDate): LanguagePair {
  const { targetLang, refLang } = entry.date === today ? settings : entry;
  return { targetLang, refLang };
}

export function viewToday(days: Days, now: Moment): Days {
  const entry = days.get(now.date);
  return entry?.status === 'assigned'
    ? put(days, { ...entry, status: 'viewed', viewedAt: now.instant })
    : days;
}

export function completeDay(days: Days, date: LocalDate, now: Moment): Days {
  const entry = days.get(date);
  if (!entry || entry.status === 'completed' || date > now.date) return days;
  return put(days, {
    ...entry,
    status: 'completed',
    viewedAt: entry.viewedAt ?? now.instant,
    completedAt: now.instant,
    completedOn: now.date,
    completedOffset: now.utcOffset,
  });
}

export function isOnTime(entry: DayEntry | undefined): entry is DayEntry & { completedOn: LocalDate } {
  return entry !== undefined && entry.completedOn === entry.date;
}

/** Each word counts once per target language, however many rounds served it. */
export function countLearned(days: Days): number {
  const learned = new Set<string>();
  for (const { status, targetLang, wordId } of days.values()) {
    if (status === 'completed') learned.add(`${targetLang} ${wordId}`);
  }
  return learned.size;
}
