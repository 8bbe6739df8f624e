/** Which word comes next. Everything is derived from the days served and the choices made. */

import type { Choice, DayEntry, Days, Learner, Progress } from './records';
import { PURPOSES, type Level, type Purpose, type Slot } from './word';

type Facts = Pick<Learner, 'settings' | 'days' | 'progress'>;

export function latestEntry(days: Days, purpose?: Purpose): DayEntry | undefined {
  let latest: DayEntry | undefined;
  for (const entry of days.values()) {
    if ((!purpose || entry.purpose === purpose) && entry.turn > (latest?.turn ?? 0)) latest = entry;
  }
  return latest;
}

/** Choices count too, so that a turn is never reused after damaged days were set aside. */
export function lastTurn({ settings, days }: Facts): number {
  return Math.max(latestEntry(days)?.turn ?? 0, settings.choices.at(-1)?.afterTurn ?? 0);
}

function positionIn(purpose: Purpose, { settings, days, progress }: Facts): Progress | undefined {
  const entry = latestEntry(days, purpose);
  const choice = settings.choices.findLast((one) => one.purpose === purpose);
  if (entry && entry.turn > (choice?.afterTurn ?? 0)) {
    return { purpose, nextSeq: entry.seq + 1, currentLevel: entry.level };
  }
  if (choice) return { purpose, nextSeq: 1, currentLevel: choice.level };
  // With no facts left, the stored position is the best that is known.
  return progress.find((one) => one.purpose === purpose);
}

export function progressOf(facts: Facts): Progress[] {
  return PURPOSES.flatMap((purpose) => positionIn(purpose, facts) ?? []);
}

/** Ids that the current purpose must not serve again. */
function servedIds({ settings, days }: Facts): Set<string> {
  const { choices, purpose, targetLang } = settings;
  const restart = choices.findLast((one) => one.kind === 'restart' && one.purpose === purpose);
  const levelChoice = choices.findLast((one) => one.kind === 'level');
  const before = (entry: DayEntry, choice: Choice | undefined): boolean =>
    entry.turn <= (choice?.afterTurn ?? 0);

  const served = new Set<string>();
  for (const entry of days.values()) {
    const otherLanguage = entry.targetLang !== targetLang && entry.targetLang !== levelChoice?.targetLang;
    if (!before(entry, restart) && !(otherLanguage && before(entry, levelChoice))) served.add(entry.wordId);
  }
  return served;
}

/** `plan` is the current purpose's, by level and seq. Undefined means that the topic is complete. */
export function nextSlot(facts: Facts, plan: readonly Slot[]): Slot | undefined {
  const level = positionIn(facts.settings.purpose, facts)?.currentLevel ?? facts.settings.level;
  const served = servedIds(facts);
  return plan.find((slot) => slot.level >= level && !served.has(slot.id));
}

export function choiceOf(kind: Choice['kind'], level: Level, facts: Facts): Choice {
  const { purpose, targetLang } = facts.settings;
  return { kind, purpose, level, targetLang, afterTurn: lastTurn(facts) };
}

/** A word's place within its level, counted from 1. */
export function placeInLevel(entry: DayEntry, plan: readonly Slot[]): { place: number; size: number } {
  const level = plan.filter((slot) => slot.level === entry.level);
  // An update may have reordered the plan since the word was served.
  const { seq } = level.find((slot) => slot.id === entry.wordId) ?? entry;
  return { place: level.filter((slot) => slot.seq <= seq).length, size: level.length };
}
