/** Finds words as people type them: without accents, tones, spaces or phonetic letters. */

import type { Form } from './word';

const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae', '’': "'" };
const GERMAN_DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };
// prettier-ignore
const KEYBOARD_SOUNDS: Record<string, string> = {
  ɑ: 'a', ɐ: 'a', ʌ: 'a', ɛ: 'e', ə: 'e', ɪ: 'i', ɔ: 'o', ø: 'o', ʉ: 'u', ʊ: 'u', ʏ: 'u', ɡ: 'g',
  ŋ: 'ng', ɲ: 'ny', ʎ: 'ly', ʝ: 'y', ɥ: 'u', ʁ: 'r', ɾ: 'r', ʃ: 'sh', ʒ: 'zh', θ: 'th', ð: 'th',
};

/** Drops Latin accents only. Thai tone marks and Japanese voicing marks make other words, so they stay. */
function spellingKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s-]/g, '')
    .normalize('NFC')
    .replace(/[ßœæ’]/g, (letter) => PLAIN_LETTERS[letter]!)
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - 0x60));
}

/** Also drops tone numbers, stress and vowel length, which people type in many ways or not at all. */
function soundKey(spelling: string): string {
  return spelling
    .replace(/[0-6ˈˌːʔ‿']/g, '')
    .replace(/[^a-z]/g, (symbol) => KEYBOARD_SOUNDS[symbol] ?? symbol)
    .replace(/([aeiou])\1+|(o)u/g, '$1$2');
}

export interface SearchKeys {
  spellings: string;
  sounds: string;
}

export function searchKeys(target: Form, reference: Form): SearchKeys {
  const texts = `${target.text}\0${target.kana ?? ''}\0${reference.text}\0${reference.kana ?? ''}`;
  const digraphs = texts.toLowerCase().replace(/[äöü]/g, (letter) => GERMAN_DIGRAPHS[letter]!);
  // Pinyin keyboards have v for ü.
  const withV = target.romanisation.replace(/[üǖǘǚǜ]/g, 'v');
  return {
    spellings: spellingKey(`${texts}\0${digraphs}`),
    sounds: soundKey(spellingKey(`${target.romanisation}\0${withV}`)),
  };
}

/** The query is plain text, never a pattern. */
export function matcherFor(query: string): (keys: SearchKeys) => boolean {
  const spelling = spellingKey(query);
  const sound = soundKey(spelling);
  return ({ spellings, sounds }) => spellings.includes(spelling) || (sound !== '' && sounds.includes(sound));
}
