/** Rules that one entry must meet on its own. */

import { GENDERS, LANGUAGES, type Language, type Word } from '../../src/core/word';
import type { Entry } from './lexicon';
import { spellsKana } from './romaji';
import { problemAt, type Problem } from './source';
import { notationFault } from './symbols';

const HAN = /\p{sc=Han}/u;
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;
const HANGUL = /\p{sc=Hangul}/u;
const THAI = /\p{sc=Thai}/u;
const LATIN = /\p{sc=Latin}/u;
const OTHER_ALPHABETS = /[\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Devanagari}\p{sc=Lao}\p{Emoji_Presentation}]/u;
const SCRIPTS: Partial<Record<Language, RegExp[]>> = {
  zh: [HAN],
  yue: [HAN],
  ja: [HAN, KANA],
  ko: [HANGUL],
  th: [THAI],
};
const GENDERED: Language[] = ['es', 'fr', 'de', 'pt'];

function scriptFault(language: Language, text: string, example: string): string | null {
  const own = SCRIPTS[language] ?? [LATIN];
  const foreign = [HAN, KANA, HANGUL, THAI, OTHER_ALPHABETS].filter((script) => !own.includes(script));
  if (foreign.some((script) => script.test(text + example))) return 'it holds letters of another language';
  return own.some((script) => script.test(example)) ? null : 'the example is not in this language';
}

function rowFault(word: Word, language: Language): string | null {
  const form = word.forms[language];
  const example = word.examples[language];
  if (!/^[^[\]]*(\[[^[\]]+\][^[\]]*)+$/.test(example)) return 'the example needs its word in [brackets]';
  if (/[[\]()（）/;]/.test(form.text)) return 'give one form, without brackets or alternatives';
  if (form.gender && !(GENDERED.includes(language) && GENDERS.includes(form.gender))) {
    return `"${form.gender}" is not a gender here`;
  }
  const fault = scriptFault(language, form.text, example) ?? notationFault(language, form);
  if (fault || language !== 'ja') return fault;

  if (!form.kana || !/^[ぁ-ゖァ-ヺー・、]+$/.test(form.kana)) return 'the third column needs the reading in kana';
  return spellsKana(form.romanisation, form.kana) ? null : `"${form.romanisation}" does not spell ${form.kana}`;
}

export function checkEntry({ word, rows }: Entry): Problem[] {
  return LANGUAGES.flatMap((language, index) => {
    const fault = rowFault(word, language);
    return fault ? [problemAt(rows[index]!, `${word.id} ${language}: ${fault}`)] : [];
  });
}
