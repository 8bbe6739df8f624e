/** The word list's rows. A row's word and search keys are worked out when first needed, then kept. */

import { languagesOf, type LanguagePair } from '../../core/day';
import type { LocalDate } from '../../core/dates';
import type { DayEntry, Days } from '../../core/records';
import { searchKeys, type SearchKeys } from '../../core/search';
import type { Word } from '../../core/word';
import { words } from '../../storage/packAssets';

export interface Row extends LanguagePair {
  entry: DayEntry;
}

export function rowsOf(days: Days, languages: LanguagePair, today: LocalDate): Row[] {
  return [...days.values()]
    .reverse()
    .sort((a, b) => (a.date < b.date ? 1 : -1))
    .map((entry) => ({ entry, ...languagesOf(entry, languages, today) }));
}

const found = new Map<string, Word | undefined>();
const keys = new Map<string, SearchKeys>();

export function wordOf({ wordId, purpose }: DayEntry): Word | undefined {
  return words.loaded(purpose)?.word(wordId) ?? found.get(wordId);
}

export async function fetchWord(entry: DayEntry): Promise<void> {
  found.set(entry.wordId, await words.find(entry.wordId, entry.purpose));
}

export function keysOf({ entry, targetLang, refLang }: Row): SearchKeys | undefined {
  const id = `${entry.wordId} ${targetLang} ${refLang}`;
  const word = keys.has(id) ? undefined : wordOf(entry);
  if (word) keys.set(id, searchKeys(word.forms[targetLang], word.forms[refLang]));
  return keys.get(id);
}
