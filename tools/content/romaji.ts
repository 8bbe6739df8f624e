/** Checks that a Hepburn line spells its kana. No public dictionary lists rōmaji, so nothing else would. */

import { toRomaji } from 'wanakana';

// Sounds of loanwords, which wanakana spells as keystrokes instead.
const LOAN_SOUNDS = {
  てぃ: 'ti',
  でぃ: 'di',
  とぅ: 'tu',
  どぅ: 'du',
  てゅ: 'tyu',
  でゅ: 'dyu',
  ふぁ: 'fa',
  ふぃ: 'fi',
  ふぇ: 'fe',
  ふぉ: 'fo',
  ふゅ: 'fyu',
  うぃ: 'wi',
  うぇ: 'we',
  うぉ: 'wo',
  しぇ: 'she',
  じぇ: 'je',
  ちぇ: 'che',
  つぁ: 'tsa',
  つぃ: 'tsi',
  つぇ: 'tse',
  つぉ: 'tso',
  くぉ: 'kwo',
  いぇ: 'ye',
  ゔぁ: 'va',
  ゔぃ: 'vi',
  ゔぇ: 've',
  ゔぉ: 'vo',
  んうぃ: 'nwi',
  んうぇ: 'nwe',
  んうぉ: 'nwo',
};

// What a piece of Hepburn may stand for: long vowels, and particles that are spelt unlike their sound.
const KANA_SPELLINGS: Record<string, string> = {
  ā: 'aa',
  ī: 'ii',
  ū: 'uu',
  ē: 'ee',
  ō: 'o[ou]',
  wa: '[wh]a',
  e: 'h?e',
  o: 'w?o',
};

export function spellsKana(romaji: string, kana: string): boolean {
  // The small tsu is doubled here because wanakana skips the loan sounds after one.
  const spelt = kana
    .split(/[っッ]/)
    .map((part) => toRomaji(part, { customRomajiMapping: LOAN_SOUNDS }))
    .reduce((before, part) => before + part.charAt(0).replace('c', 't') + part)
    .replace(/([aiueo])[-ー]/g, '$1$1')
    .replace(/[^a-z]/g, '');
  const pattern = romaji
    .replace(/[āīūēō]|wa\b|(?<=^| )[eo](?= |$)/g, (piece) => KANA_SPELLINGS[piece]!)
    .replace(/[' -]/g, '');
  return new RegExp(`^${pattern}$`).test(spelt);
}
