/** Makes a learner's stored data without living it day by day, for tests, screenshots and the benchmark. */

import { progressOf } from '../../src/core/assignment';
import { addDays, momentAt, monthOf, type LocalDate, type Month } from '../../src/core/dates';
import { indexDays, type DayEntry, type Settings } from '../../src/core/records';
import { newSettings } from '../../src/core/settings';
import { streakOf } from '../../src/core/streak';
import type { Purpose, Slot } from '../../src/core/word';
import { SIDE_A } from '../../src/storage/recordStore';
import {
  DAYS,
  PROGRESS,
  SETTINGS,
  STREAK,
  encode,
  journalOf,
  recordingsOf,
  type RecordType,
} from '../../src/storage/recordTypes';
import { packOnDisk } from './packFiles';

export interface Sample {
  /** The date of the last letter of `days`. */
  last: LocalDate;
  /** A letter a day: c completed, l completed late, v viewed, and a dot for a day not opened. */
  days: string;
  settings?: Partial<Settings>;
  /** Served in equal stretches, one after another. The last is the current purpose. */
  purposes?: Purpose[];
  /** The id of the last day's word, in place of the plan's. */
  lastWord?: string;
  journal?: string;
  takesPerDay?: number;
}

function entriesOf({ last, days, purposes = ['travel'], lastWord }: Sample, settings: Settings): DayEntry[] {
  const served = new Set<string>();
  const entries: DayEntry[] = [];
  for (const [index, letter] of [...days].entries()) {
    if (letter === '.') continue;
    const date = addDays(last, index + 1 - days.length);
    const purpose = purposes[Math.floor((index * purposes.length) / days.length)]!;
    const plan = packOnDisk(purpose).plan.filter(({ level }) => level >= settings.level);
    const unserved = (): Slot | undefined => plan.find(({ id }) => !served.has(id));
    if (!unserved()) {
      // A history longer than its purposes goes round again, as a learner's would.
      for (const { id } of plan) served.delete(id);
      settings.choices.push({
        kind: 'restart',
        purpose,
        level: 1,
        targetLang: settings.targetLang,
        afterTurn: entries.length,
      });
    }
    const { id, level, seq } = unserved()!;
    served.add(id);
    const completedOn = { c: date, l: addDays(date, 1) }[letter] ?? null;
    entries.push({
      date,
      turn: entries.length + 1,
      wordId: (date === last && lastWord) || id,
      purpose,
      level,
      seq,
      targetLang: settings.targetLang,
      refLang: settings.refLang,
      status: completedOn ? 'completed' : 'viewed',
      viewedAt: `${date}T08:00:00.000Z`,
      completedAt: completedOn && `${completedOn}T08:05:00.000Z`,
      completedOn,
      utcOffset: 0,
      completedOffset: completedOn ? 0 : null,
    });
  }
  return entries;
}

/** AsyncStorage's keys and values. */
export function storedSample(sample: Sample): Record<string, string> {
  const course = {
    targetLang: 'es',
    refLang: 'en',
    purpose: sample.purposes?.at(-1) ?? 'travel',
    level: 1,
  } as const;
  const settings = {
    ...newSettings(course, addDays(sample.last, 1 - sample.days.length)),
    ...sample.settings,
  };
  const entries = entriesOf(sample, settings);
  const days = indexDays(entries);
  const stored: Record<string, string> = {};
  const put = <T>(type: RecordType<T>, value: T): void => void (stored[SIDE_A + type.name] = encode(value));
  put(SETTINGS, settings);
  put(DAYS, entries);
  put(PROGRESS, progressOf({ settings, days, progress: [] }));
  put(STREAK, streakOf(days, momentAt(Date.parse(sample.last), 0), 0));

  const months = new Map<Month, LocalDate[]>();
  for (const { date } of entries) months.set(monthOf(date), [...(months.get(monthOf(date)) ?? []), date]);
  for (const [month, dates] of months) {
    const { journal: text, takesPerDay = 0 } = sample;
    const takes = dates.flatMap((date) =>
      Array.from({ length: takesPerDay }, (_, take) => {
        const id = `${date}-${take}`;
        const bars = Array.from({ length: 32 }, (_, bar) =>
          Math.round(90 * Math.abs(Math.sin(bar / (4 + take)))),
        );
        return {
          id,
          date,
          fileName: `take-${id}.webm`,
          durationMs: 1400 + take * 300,
          createdAt: `${date}T08:02:00.000Z`,
          bars,
        };
      }),
    );
    if (text)
      put(
        journalOf(month),
        dates.map((date) => ({ date, text, updatedAt: `${date}T08:04:00.000Z` })),
      );
    if (takes.length > 0) put(recordingsOf(month), takes);
  }
  return stored;
}
