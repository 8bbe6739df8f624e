/** The word list's rows. What a row shows and is found by is worked out when first needed, then kept. */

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

export interface Listing {
  text: string;
  translation: string;
  keys: SearchKeys;
}

const listings = new Map<string, Listing>();

const idOf = ({ entry, targetLang, refLang }: Row): string => `${entry.wordId} ${targetLang} ${refLang}`;

function remember(row: Row, forms: Word['forms'] | undefined): Listing | undefined {
  if (!forms) return undefined;
  const [target, reference] = [forms[row.targetLang], forms[row.refLang]];
  const listing = { text: target.text, translation: reference.text, keys: searchKeys(target, reference) };
  listings.set(idOf(row), listing);
  return listing;
}

export const isListed = (row: Row): boolean => listings.has(idOf(row));

/** Nothing while the word's pack is not in memory. */
export function listingOf(row: Row): Listing | undefined {
  return listings.get(idOf(row)) ?? remember(row, words.loaded(row.entry.purpose)?.forms(row.entry.wordId));
}

export async function fetchListing(row: Row): Promise<void> {
  remember(row, (await words.find(row.entry.wordId, row.entry.purpose))?.forms);
}
