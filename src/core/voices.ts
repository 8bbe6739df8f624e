/** Picks the voice for a language. A wrong voice would teach a wrong word, so none is better than a near one. */

import type { Form, Language } from './word';

export interface Voice {
  identifier: string;
  language: string;
  quality?: string;
  /** Only browsers tell. */
  localService?: boolean;
}

// Best first: the variety that the words are written in, then others of the same language.
const VOICE_TAGS: Record<Language, RegExp[]> = {
  en: [/^en-us/, /^en\b/],
  zh: [/^(zh|cmn)-(hans-)?cn/, /^cmn\b|^zh-(han[st]-)?(tw|sg)/],
  yue: [/^yue\b/, /^zh-(hant-)?(hk|mo)/],
  es: [/^es-mx/, /^es-(us|419)/, /^es-(?!es)/, /^es\b/],
  fr: [/^fr-fr/, /^fr\b/],
  th: [/^th\b/],
  ja: [/^ja\b/],
  ko: [/^ko\b/],
  de: [/^de-de/, /^de\b/],
  pt: [/^pt-br/, /^pt\b/],
};

/** Such a voice would send the text off the device. Android says so only in the name. */
function needsNetwork(voice: Voice): boolean {
  return voice.localService === false || voice.identifier.endsWith('-network');
}

/** Apple lists joke and robot voices beside the real ones. */
function rank({ identifier, quality }: Voice): number {
  if (/eloquence|speech\.synthesis/.test(identifier)) return 2;
  return quality === 'Enhanced' ? 0 : 1;
}

export function chooseVoice(language: Language, voices: Voice[]): Voice | undefined {
  const usable = voices.filter((voice) => !needsNetwork(voice)).sort((a, b) => rank(a) - rank(b));
  return VOICE_TAGS[language]
    .map((tag) => usable.find((voice) => tag.test(voice.language.toLowerCase().replaceAll('_', '-'))))
    .find(Boolean);
}

/** Kanji alone can be read several ways (辛い is karai or tsurai), so Japanese is spoken from its kana. */
export function spokenText(form: Form): string {
  return form.kana ?? form.text;
}
