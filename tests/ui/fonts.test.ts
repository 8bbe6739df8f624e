import { openSync } from 'fontkit';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

import { typefaceFor } from '../../src/core/typesetting';
import { LANGUAGES } from '../../src/core/word';
import { loadContent } from '../../tools/content/content';

const words = loadContent('content').entries.map((entry) => entry.word);

function missingFrom(typeface, text) {
  const font = openSync(`assets/fonts/${typeface}.ttf`);
  expect(font.postscriptName).toBe(typeface);
  // Shapers draw ำ in two parts, and fall back to another font unless both are there.
  const needed = new Set(text.replace('ำ', '\u0e4dา').replace(/\s/g, ''));
  return [...needed].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0))).join('');
}

it.each(LANGUAGES)('the bundled fonts hold every character of %s', (language) => {
  const forms = words.map((word) => word.forms[language]);
  const catalogue = readFileSync(`src/ui/strings/${language}.ts`, 'utf8');
  const texts = {
    word: forms.map((form) => form.text).join(''),
    text:
      catalogue + words.map((word) => word.examples[language] + (word.forms[language].kana ?? '')).join(''),
    heading: catalogue,
    phonetic: forms.map((form) => form.romanisation).join(''),
  };
  const missing = Object.entries(texts).map(([role, text]) => missingFrom(typefaceFor(language, role), text));
  expect(missing).toEqual(['', '', '', '']);
});
