/**
 * Everything that changes a learner's days or settings. Each action reads the stored facts, applies
 * the core's rules, saves, and returns only what was saved.
 */

import { choiceOf, latestEntry, progressOf } from '../core/assignment';
import type { LocalDate, Moment } from '../core/dates';
import { assignToday, completeDay, followLanguages, viewToday } from '../core/day';
import {
  indexDays,
  type Choice,
  type DayEntry,
  type Days,
  type Learner,
  type Settings,
} from '../core/records';
import { changeSettings, recoverSettings } from '../core/settings';
import { streakOf } from '../core/streak';
import type { Level, Purpose, Slot } from '../core/word';
import type { RecordStore, Transaction } from './recordStore';
import { DAYS, PROGRESS, SETTINGS, STREAK } from './recordTypes';

/** `learner` is null until onboarding is finished. */
export interface Saved {
  learner: Learner | null;
  now: Moment;
}

export interface LearnerData {
  /** Reads without assigning, for when storage takes no writes. */
  load(): Promise<Saved>;
  /** Assigns today's word if there is none, and marks it viewed if it is on screen. */
  open(viewing: boolean): Promise<Saved>;
  onboard(settings: Settings): Promise<Saved>;
  complete(date: LocalDate): Promise<Saved>;
  change(change: Partial<Omit<Settings, 'level' | 'choices'>>): Promise<Saved>;
  chooseLevel(level: Level): Promise<Saved>;
  restartTopic(): Promise<Saved>;
}

interface Dependencies {
  records: RecordStore;
  clock: () => Moment;
  loadPlan: (purpose: Purpose) => Promise<readonly Slot[]>;
  logFailure: (error: unknown) => void;
}

interface Action {
  settings?: (learner: Learner) => Settings;
  days?: (days: Days, now: Moment) => Days;
}

// Unchanged days keep one identity, so that neither the index nor the screens are rebuilt for them.
const indexes = new WeakMap<DayEntry[], Days>();

export async function readLearner(tx: Transaction): Promise<Learner | null> {
  const [readable, entries, progress, streak] = await Promise.all([
    tx.read(SETTINGS),
    tx.read(DAYS),
    tx.read(PROGRESS),
    tx.read(STREAK),
  ]);
  const days = indexes.get(entries) ?? indexDays(entries);
  indexes.set(entries, days);
  const settings = recoverSettings(readable, latestEntry(days));
  return (
    settings && {
      settings,
      days,
      progress,
      streak: { current: 0, longest: 0, lastCompletedDate: null, ...streak },
    }
  );
}

function rebuilt(learner: Learner, now: Moment): Learner {
  return {
    ...learner,
    progress: progressOf(learner),
    streak: streakOf(learner.days, now, learner.streak.longest),
  };
}

function withChoice(learner: Learner, kind: Choice['kind'], level: Level): Settings {
  return { ...learner.settings, choices: [...learner.settings.choices, choiceOf(kind, level, learner)] };
}

export function createLearnerData({ records, clock, loadPlan, logFailure }: Dependencies): LearnerData {
  async function run(tx: Transaction, action: Action): Promise<Saved> {
    let stored = await readLearner(tx);
    if (!stored) return { learner: null, now: clock() };

    const settings = action.settings?.(stored) ?? stored.settings;
    await tx.write(SETTINGS, settings);

    const now = clock();
    let days = stored.days;
    if (!days.has(now.date)) {
      const plan = await loadPlan(settings.purpose);
      // Another browser tab may have saved while the pack loaded.
      stored = (await readLearner(tx)) ?? stored;
      days = assignToday(stored, plan, now);
    }
    days = followLanguages(days, settings, now);
    days = action.days?.(days, now) ?? days;
    if (days !== stored.days) {
      const entries = [...days.values()];
      await tx.write(DAYS, entries);
      indexes.set(entries, days);
    }

    const learner = rebuilt({ ...stored, settings, days }, now);
    // The action has succeeded by now: these two are rebuilt from the facts, and saved again, by every later one.
    await tx.write(PROGRESS, learner.progress).catch(logFailure);
    await tx.write(STREAK, learner.streak).catch(logFailure);
    return { learner, now };
  }

  const act = (action: Action): Promise<Saved> => records.transaction((tx) => run(tx, action));

  return {
    load: () =>
      records.transaction(async (tx) => {
        const [learner, now] = [await readLearner(tx), clock()];
        return { learner: learner && rebuilt(learner, now), now };
      }),
    open: (viewing) => act(viewing ? { days: viewToday } : {}),
    onboard: (settings) =>
      records.transaction(async (tx) => {
        if (!(await readLearner(tx))) await tx.write(SETTINGS, settings);
        return run(tx, {});
      }),
    complete: (date) => act({ days: (days, now) => completeDay(days, date, now) }),
    change: (change) => act({ settings: ({ settings }) => changeSettings(settings, change) }),
    chooseLevel: (level) =>
      act({ settings: (learner) => ({ ...withChoice(learner, 'level', level), level }) }),
    restartTopic: () => act({ settings: (learner) => withChoice(learner, 'restart', 1) }),
  };
}
