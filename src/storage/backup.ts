/** The backup file: everything but the audio. It is accepted whole or not at all. */

import * as v from 'valibot';
import { monthOf, type Moment, type Month } from '../core/dates';
import type { JournalEntry } from '../core/records';
import { StorageError } from './errors';
import { readLearner } from './learnerData';
import type { RecordStore, Replacement } from './recordStore';
import { DAYS, JOURNAL_PREFIX, PROGRESS, SETTINGS, STREAK, journalOf, parseJson } from './recordTypes';
import {
  FORMAT_VERSION,
  dateSchema,
  daySchema,
  journalSchema,
  progressSchema,
  settingsSchema,
  streakSchema,
} from './schemas';

const FORMAT_NAME = 'daily-word-backup';
const MAX_BYTES = 50 * 1024 * 1024;

const oncePerDate = (rows: { date: string }[]): boolean =>
  new Set(rows.map((row) => row.date)).size === rows.length;

const backupSchema = v.pipe(
  v.object({
    format: v.literal(FORMAT_NAME),
    version: v.literal(FORMAT_VERSION),
    savedOn: dateSchema,
    settings: settingsSchema,
    days: v.array(daySchema),
    progress: v.array(progressSchema),
    streak: streakSchema,
    journal: v.array(journalSchema),
  }),
  v.check(
    ({ settings, days, journal }) =>
      settings.targetLang !== settings.refLang && oncePerDate(days) && oncePerDate(journal),
  ),
);

export type Backup = v.InferOutput<typeof backupSchema>;
export type Refusal = 'tooLarge' | 'foreign' | 'newerBackup' | 'damaged';

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

export function backupText(records: RecordStore, now: Moment): Promise<string> {
  return records.transaction(async (tx) => {
    const learner = await readLearner(tx);
    if (!learner) throw new StorageError('read');
    const months = await tx.list(JOURNAL_PREFIX);
    const backup: Backup = {
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      savedOn: now.date,
      ...learner,
      days: [...learner.days.values()],
      journal: (await Promise.all(months.map((month) => tx.read(journalOf(month))))).flat(),
    };
    return JSON.stringify(backup);
  });
}

export async function readBackup(file: PickedFile): Promise<Backup | Refusal> {
  if (file.size > MAX_BYTES) return 'tooLarge';
  // Trimming takes off the byte order mark that some editors add.
  const text = (await file.text()).trim();
  const json = parseJson(text) as { format?: unknown; version?: unknown } | null | undefined;
  if (json === undefined) return text.includes(FORMAT_NAME) ? 'damaged' : 'foreign';
  if (json?.format !== FORMAT_NAME) return 'foreign';
  if (typeof json.version === 'number' && json.version > FORMAT_VERSION) return 'newerBackup';
  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  return result.success ? result.output : 'damaged';
}

export function restoreBackup(records: RecordStore, backup: Backup): Promise<void> {
  const journal = new Map<Month, JournalEntry[]>();
  for (const entry of backup.journal) {
    journal.set(monthOf(entry.date), [...(journal.get(monthOf(entry.date)) ?? []), entry]);
  }
  return records.transaction((tx) =>
    tx.replaceAll([
      [SETTINGS, backup.settings],
      [DAYS, backup.days],
      [PROGRESS, backup.progress],
      [STREAK, backup.streak],
      ...[...journal].map(([month, entries]): Replacement => [journalOf(month), entries]),
    ]),
  );
}
