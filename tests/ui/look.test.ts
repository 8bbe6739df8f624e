import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../../src/core/word';
import { CATALOGUES } from '../../src/ui/strings';
import { dayTitle } from '../../src/ui/strings/dates';
import { PALETTES } from '../../src/ui/tokens';

function contrast(...greys) {
  const [lighter, darker] = greys
    .map((grey) => parseInt(grey.slice(1, 3), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .sort((a, b) => b - a);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.values(PALETTES))('the $scheme palette', ({ scheme: _, ...palette }) => {
  it('has no hue', () => {
    expect(Object.values(palette).filter((color) => !/^#(..)\1\1$/.test(color))).toEqual([]);
  });

  it.each([
    ...['page', 'card', 'wash'].flatMap((ground) => [
      ['ink', ground, 7],
      ['soft', ground, 4.5],
    ]),
    ['ink', 'edge', 4.5],
    ['onSolid', 'solid', 7],
    ['faint', 'page', 3],
    ['faint', 'card', 3],
  ])('sets %s on %s at a contrast of %d or more', (figure, ground, least) => {
    expect(contrast(palette[figure], palette[ground])).toBeGreaterThanOrEqual(least);
  });
});

const sentences = (value) =>
  typeof value === 'object'
    ? Object.values(value).flatMap(sentences)
    : [typeof value === 'function' ? value('1', '2', '3') : value];

it.each(LANGUAGES.slice(1))('the %s catalogue is whole and leaves no sentence in English', (language) => {
  const [english, own] = [sentences(CATALOGUES.en), sentences(CATALOGUES[language])];
  expect(own).toHaveLength(english.length);
  expect(own.filter((text) => !text || (text.length > 12 && english.includes(text)))).toEqual([]);
});

it('dates are Gregorian in every language', () => {
  expect(['en', 'th', 'ja', 'fr'].map((language) => dayTitle(CATALOGUES[language], '2027-08-01'))).toEqual([
    'August 1, 2027',
    '1 สิงหาคม ค.ศ. 2027',
    '2027年8月1日',
    '1er août 2027',
  ]);
});
