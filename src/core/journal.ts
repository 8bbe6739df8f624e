/** The journal's limit, in characters as a person counts them: a family emoji or a Thai syllable mark is not several. */

import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export const JOURNAL_LIMIT = 500;

export function journalLength(text: string): number {
  return countGraphemes(text);
}

/**
 * Brings an edit within the limit by shortening what was added, so that typing or pasting into
 * the middle of a full entry never eats its end.
 */
export function limitEdit(before: string, after: string): string {
  const next = [...splitGraphemes(after)];
  if (next.length <= JOURNAL_LIMIT) return after;

  const previous = [...splitGraphemes(before)];
  const shorter = Math.min(previous.length, JOURNAL_LIMIT);
  let head = 0;
  while (head < shorter && previous[head] === next[head]) head += 1;
  let tail = 0;
  while (tail < shorter && head + tail < JOURNAL_LIMIT && previous.at(-1 - tail) === next.at(-1 - tail))
    tail += 1;
  return [...next.slice(0, JOURNAL_LIMIT - tail), ...next.slice(next.length - tail)].join('');
}

const SPELLING_ROOM = 24;

/**
 * Chinese and Japanese keyboards spell a character out in the field before they commit it, and phones
 * do not tell the app. A short overrun that ends up as such spelling is given room to finish.
 */
export function mayBeSpelling(before: string, after: string): boolean {
  const count = (text: string): number =>
    journalLength(text.replace(/[a-zA-Zａ-ｚ'\u2006ぁ-ゖーㄅ-ㄩ]/g, ''));
  const overrun = journalLength(after) - JOURNAL_LIMIT;
  return overrun <= SPELLING_ROOM && after.length - before.length <= 2 && count(after) <= count(before);
}
