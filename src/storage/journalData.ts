/** Journal entries, read a month at a time so that opening the app never touches them. */

import { monthOf, type LocalDate, type Moment } from '../core/dates';
import type { RecordStore } from './recordStore';
import { journalOf } from './recordTypes';

export function readJournal(records: RecordStore, date: LocalDate): Promise<string> {
  return records.transaction(async (tx) => {
    const entries = await tx.read(journalOf(monthOf(date)));
    return entries.find((entry) => entry.date === date)?.text ?? '';
  });
}

/** The text is trimmed, and an empty one deletes the entry. */
export function saveJournal(
  records: RecordStore,
  date: LocalDate,
  draft: string,
  now: Moment,
): Promise<void> {
  const type = journalOf(monthOf(date));
  const text = draft.trim();
  return records.transaction(async (tx) => {
    const others = (await tx.read(type)).filter((entry) => entry.date !== date);
    await tx.write(type, text ? [...others, { date, text, updatedAt: now.instant }] : others);
  });
}
