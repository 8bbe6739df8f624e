/** What a bundled word is, and the closed sets that describe one. */

export const LANGUAGES = ['en', 'zh', 'yue', 'es', 'fr', 'th', 'ja', 'ko', 'de', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Tags that browsers and screen readers know. */
export const LANGUAGE_TAGS: Record<Language, string> = {
  en: 'en-US',
  zh: 'zh-CN',
  yue: 'zh-HK',
  es: 'es-MX',
  fr: 'fr-FR',
  th: 'th-TH',
  ja: 'ja-JP',
  ko: 'ko-KR',
  de: 'de-DE',
  pt: 'pt-BR',
};

export const PURPOSES = [
  'travel',
  'work',
  'business',
  'daily',
  'food',
  'friends',
  'culture',
  'academic',
] as const;
export type Purpose = (typeof PURPOSES)[number];

export const LEVELS = [1, 2, 3, 4, 5] as const;
export type Level = (typeof LEVELS)[number];

export type PartOfSpeech = 'noun' | 'verb' | 'adjective' | 'adverb' | 'phrase' | 'other';

export const GENDERS = ['m', 'f', 'n', 'mf', 'm pl', 'f pl', 'n pl', 'mf pl', 'pl'] as const;
export type Gender = (typeof GENDERS)[number];

export interface Form {
  text: string;
  romanisation: string;
  gender?: Gender;
  kana?: string;
}

/** One meaning in all ten languages. It has the same id in every purpose that serves it. */
export interface Word {
  id: string;
  partOfSpeech: PartOfSpeech;
  forms: Record<Language, Form>;
  /** Each marks the word itself with [brackets]. */
  examples: Record<Language, string>;
}

/** Where a word stands in one purpose's plan. */
export interface Slot {
  id: string;
  level: Level;
  seq: number;
}

export interface Span {
  text: string;
  marked: boolean;
}

export function exampleSpans(example: string): Span[] {
  return example
    .split(/[[\]]/)
    .map((text, index) => ({ text, marked: index % 2 === 1 }))
    .filter((span) => span.text !== '');
}

export function plainExample(example: string): string {
  return example.replace(/[[\]]/g, '');
}
