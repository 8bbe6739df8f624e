/** Which bundled font sets each language, and how large a word can be. Shared by screens and widgets. */

import type { Language } from './word';

/** `heading` fonts hold only the interface's characters; the others hold the words too. */
export type TextRole = 'text' | 'strong' | 'heading' | 'word' | 'phonetic';

// Phones pick Han glyph shapes by the system's language, so each language brings its own font.
export const SCRIPT_FAMILIES: Partial<Record<Language, string>> = {
  ja: 'NotoSansJP',
  zh: 'NotoSansSC',
  yue: 'NotoSansHK',
  ko: 'NotoSansKR',
  th: 'NotoSansThaiLooped',
};

const LATIN: Record<TextRole, string> = {
  text: 'NunitoSans-Regular',
  strong: 'NunitoSans-Bold',
  heading: 'Fredoka-SemiBold',
  word: 'Fredoka-SemiBold',
  // The other two lack IPA and most pinyin tone marks.
  phonetic: 'NotoSans-Regular',
};

/** A font's PostScript name, which is also its file's name, so that iOS and Android find it alike. */
export function typefaceFor(language: Language, role: TextRole): string {
  const family = SCRIPT_FAMILIES[language];
  if (!family || role === 'phonetic') return LATIN[role];
  return `${family}-${role === 'heading' ? 'Bold' : 'Medium'}`;
}

const EM_WIDTHS: [RegExp, number][] = [
  [/[\u0300-\u036f\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]/, 0],
  [/[ iíîïjlI'.,!]/, 0.3],
  [/[frt-]/, 0.45],
  [/[mwMWœŒ]/, 0.92],
  [/[A-ZÄÖÜÉ\u0e00-\u0e7f]/, 0.73],
  [/[\u0020-\u024f]/, 0.6],
];

/** A slight overestimate, so that the size is known before anything is laid out. */
function emWidth(text: string): number {
  return [...text].reduce(
    (sum, letter) => sum + (EM_WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? 1.02),
    0,
  );
}

/** The largest size at which no word is broken, and a long phrase takes about two lines. */
export function fittedSize(text: string, width: number, largest: number, smallest: number): number {
  const pieces = text.split(' ');
  const whole = emWidth(text);
  const unbroken = Math.max(...pieces.map(emWidth));
  // Chinese, Japanese and Thai have no spaces but may break between words, which beats tiny type.
  const breaksFreely = /[\u0e00-\u0e7f\u3040-\u9fff]/.test(text) && width / unbroken < largest / 2.2;
  // Two lines are set smaller than one, so that they take about the same room.
  const onTwoLines = Math.min(0.72 * largest, width / Math.max(breaksFreely ? 0 : unbroken, whole / 1.7));
  const onOneLine = Math.min(largest, width / whole);
  return Math.floor(Math.max(smallest, onOneLine > 0.85 * onTwoLines ? onOneLine : onTwoLines));
}
