/** Saved journal text, and drafts. A draft outlives its screen, because a browser's Back cannot be stopped. */

import { create } from 'zustand';
import type { LocalDate } from '../../core/dates';
import { readClock } from '../../device/clock';
import { readJournal, saveJournal } from '../../storage/journalData';
import { records } from '../learner/data';
import { changeStored, useStored } from '../learner/useStored';

export const useDrafts = create<Record<LocalDate, string | undefined>>(() => ({}));

export function setDraft(date: LocalDate, text: string | undefined): void {
  useDrafts.setState({ [date]: text });
}

export function dropDrafts(): void {
  useDrafts.setState({}, true);
}

const read = (date: LocalDate): Promise<string> => readJournal(records, date);

export function useJournal(date: LocalDate): string | undefined {
  return useStored(read, date);
}

export function writeJournal(date: LocalDate, text: string): Promise<boolean> {
  return changeStored(() => saveJournal(records, date, text, readClock()));
}
