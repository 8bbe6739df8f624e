/** One notation per language, so that a learner meets the same symbol for the same sound for five years. */

import type { Form, Language } from '../../src/core/word';

interface Notation {
  /** Matches one symbol, or one whole syllable where syllables are written apart. */
  unit: RegExp;
  /** Matches each syllable's vowel, in languages that mark stress. */
  nucleus?: RegExp;
}

// Patterns are written against decomposed text: a tone, tilde or cedilla is a character of its own.
const NOTATIONS: Record<Language, Notation> = {
  en: {
    unit: /eɪ|aɪ|aʊ|oʊ|[pbtdkɡfvθðszʃʒhmnŋlrwjiɪɛæɑɔʊuʌəˈˌ ]/g,
    nucleus: /[eaɔ]ɪ|[ao]ʊ|[iɪɛæɑɔʊuʌə]/g,
  },
  zh: { unit: /[aeiouAEO]\u0308?[\u0304\u0301\u030c\u0300]?|[a-zA-Z' -]/g },
  yue: {
    unit: /(?:(?:ng|[gk]w|[bpmfdtnlgkhwzcsj])?(?:aa|oe|eo|yu|[aeiou])(?:ng|[iumnptk])?|h?m|h?ng)[1-6](?: |$)/g,
  },
  es: { unit: /[pbtdkɡfsxʃmnɲlɾrʝjwaeiouˈ ]/g, nucleus: /[aeo][iu]?|[iu]/g },
  fr: { unit: /[ɑɛɔœ]\u0303|[pbtdkɡfvszʃʒmnɲŋlʁjwɥieɛaɔouyøœə‿ ]/g },
  th: {
    unit: /(?:ng|ch|dt|bp|[gkjsydtnbpfmrlwh])?[rlw]?[aeiouɛɔəʉ][\u0300\u0301\u0302\u030c]?[aeiouɛɔəʉ]{0,2}(?:ng|[ktpnmsfl])?(?:[ -]|$)/g,
  },
  ja: { unit: /[aiueo]\u0304?|[bcdfghjkmnprstvwyz' -]/g },
  ko: { unit: /[abcdeghijklmnoprstuwy -]/g },
  de: {
    unit: /(?:a[ɪʊ]|ɔʏ|ɛɪ|[ɐiu])\u032f|[aɑɛɔoœ]\u0303ː?|[aɛeiɔouyøœ]ː|c\u0327|[pbtdkɡfvszʃʒxhmnŋlʁjwθʔaɛeɪiɔoʊuʏyœøəɐˈˌ ]/g,
    nucleus: /[aɑɛeɪiɔoʊuʏyœøəɐ](?!\u032f)/g,
  },
  pt: { unit: /[ɐeioujw]\u0303|[pbtdkɡfvszʃʒmnɲlʎɾʁjwaɐeɛioɔuˈˌ ]/g, nucleus: /[aɐeɛioɔu]/g },
};

export function notationFault(language: Language, { text, romanisation }: Form): string | null {
  const { unit, nucleus } = NOTATIONS[language];
  const symbols = romanisation.normalize('NFD');
  const foreign = symbols.replace(unit, '');
  if (foreign) return `"${foreign}" in "${romanisation}" is not in this language's symbol table`;

  const needsStress = nucleus && symbols.split(' ').some((part) => (part.match(nucleus)?.length ?? 0) > 1);
  if (needsStress && !symbols.includes('ˈ')) return `"${romanisation}" needs a stress mark`;

  if (language === 'th' && /(?<![iuʉ\u0300-\u036f])[iuʉ][\u0300-\u036f]?a(?:ng|[ktpnm])(?![a-zɛɔəʉ])/.test(symbols)) {
    return `"${romanisation}": write iia, ʉʉa or uua before a final consonant`;
  }
  if (language === 'yue' && /^\p{sc=Han}+$/u.test(text) && [...text].length !== symbols.split(' ').length) {
    return `"${romanisation}" needs one syllable for each character of ${text}`;
  }
  return null;
}
