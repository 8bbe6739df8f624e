import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { germanArticle } from '../../src/core/grammar';
import { journalLength, limitEdit, mayBeSpelling } from '../../src/core/journal';
import { matcherFor, searchKeys } from '../../src/core/search';
import { deviceLanguage } from '../../src/core/settings';
import { exampleSpans } from '../../src/core/word';

const letters = (count) => 'a'.repeat(count);

describe('the journal’s limit', () => {
  it('stops a paste of 600 at 500', () => {
    expect(limitEdit('', letters(600))).toBe(letters(500));
  });

  it('keeps a family emoji whole as the 500th character', () => {
    const text = `${letters(499)}👨‍👩‍👧`;
    expect(limitEdit(letters(499), `${text}b`)).toBe(text);
    expect(journalLength(text)).toBe(500);
  });

  it('shortens what was inserted, never what was already there', () => {
    const unit = fc.constantFrom('a', 'b', '黄', 'น้ำ', '👍🏽', ' ', '\n');
    const text = (maxLength) => fc.string({ unit, maxLength, size: 'max' });
    const property = fc.property(text(200), text(200), text(600), (head, tail, pasted) => {
      const result = limitEdit(head + tail, head + pasted + tail);
      expect(journalLength(result)).toBe(Math.min(500, journalLength(head + pasted + tail)));
      expect(result.startsWith(head) && result.endsWith(tail)).toBe(true);
    });
    fc.assert(property, { seed: 2, endOnFailure: true });
  });

  it('gives a phone’s keyboard room to spell a character, but not to commit extra ones', () => {
    const full = '字'.repeat(499);
    expect(mayBeSpelling(`${full}huan`, `${full}huang`)).toBe(true);
    expect(mayBeSpelling(`${full}huang`, `${full}黄色`)).toBe(false);
    expect(mayBeSpelling(full, `${full}pasted`)).toBe(false);
  });
});

describe('search', () => {
  const finds = (query, text, romanisation = '', kana = undefined) =>
    matcherFor(query)(searchKeys({ text, romanisation, kana }, { text: 'meaning', romanisation: '' }));

  it.each([
    ['cafe', 'café'],
    ['UBER', 'über'],
    ['ueber', 'über'],
    ['strasse', 'Straße'],
    [' Meaning ', 'palabra'],
    ["s'il", 's’il vous plaît'],
    ['ｃａｆｅ', 'café'],
    ['zhongwen', '中文', 'zhōngwén'],
    ['zhong1wen2', '中文', 'zhōngwén'],
    ['zhong wen', '中文', 'zhōngwén'],
    ['lvxing', '旅行', 'lǚxíng'],
    ['mgoi', '唔該', 'm4 goi1'],
    ['ryokou', '旅行', 'ryokō'],
    ['りょこう', '旅行', 'ryokō', 'りょこう'],
    ['ほてる', 'ホテル', 'hoteru', 'ホテル'],
    ['kop kun', 'ขอบคุณ', 'kɔ̀ɔp-kun'],
    ['น้ำ', 'น้ำแข็ง'],
    ['학교', '초등학교'],
  ])('for %s finds %s', (...row) => expect(finds(...row)).toBe(true));

  it.each([
    ['ขาว', 'ข้าว', 'kâao'],
    ['かき', 'かぎ', 'kagi', 'かぎ'],
    ['.*', 'boleto', 'boˈleto'],
    ['(', 'boleto', 'boˈleto'],
    ['1', '飛', 'fei1'],
    ['tome', 'boleto', 'boˈleto'],
  ])('for %s does not find %s', (...row) => expect(finds(...row)).toBe(false));
});

describe('a German article', () => {
  it.each([
    ['Aufgabe', 'f', 'die Aufgabe'],
    ['Zug', 'm', 'der Zug'],
    ['Eltern', 'pl', 'die Eltern'],
    ['Nudeln', 'f pl', 'die Nudeln'],
    ['Angestellter', 'm', 'der'],
    ['stilles Wasser', 'n', 'das'],
    ['gehen', undefined, undefined],
  ])('for %s is never joined to a form that would change', (text, gender, expected) => {
    expect(germanArticle({ text, gender, romanisation: '' })).toBe(expected);
  });
});

it('an example splits into plain and marked parts', () => {
  expect(exampleSpans('[Ruf] mich [an]!').map(({ text, marked }) => (marked ? `*${text}*` : text))).toEqual([
    '*Ruf*',
    ' mich ',
    '*an*',
    '!',
  ]);
});

it.each([
  [['zh-HK'], 'yue'],
  [['zh-Hant-HK'], 'yue'],
  [['zh-Hans-CN'], 'zh'],
  [['sv-SE', 'pt-PT'], 'pt'],
  [['ar-EG'], undefined],
])('a device set to %j reads %s', (tags, language) => expect(deviceLanguage(tags)).toBe(language));
