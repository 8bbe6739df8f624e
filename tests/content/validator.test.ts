import { describe, expect, it } from 'vitest';
import { PURPOSES } from '../../src/core/word';
import { checkContent } from '../../tools/content/contentChecks';
import { parseLexicon } from '../../tools/content/lexicon';
import { buildPacks } from '../../tools/content/packs';
import { spellsKana } from '../../tools/content/romaji';
import { describeProblem, sourceLines } from '../../tools/content/source';

const KEY = `# key.n | opens a lock
en | key | | ki | I left my [key] in the room.
zh | 钥匙 | | yàoshi | 我把[钥匙]忘在房间里了。
yue | 鎖匙 | | so2 si4 | 我漏咗條[鎖匙]喺房。
es | llave | f | ˈʝabe | Dejé la [llave] en el cuarto.
fr | clé | f | kle | J'ai laissé ma [clé] dans la chambre.
th | กุญแจ | | gun-jɛɛ | ฉันลืม[กุญแจ]ไว้ในห้อง
ja | 鍵 | かぎ | kagi | 部屋に[鍵]を忘れました。
ko | 열쇠 | | yeolsoe | [열쇠]를 방에 두고 왔어요.
de | Schlüssel | m | ˈʃlʏsəl | Ich habe meinen [Schlüssel] im Zimmer gelassen.
pt | chave | f | ˈʃavi | Deixei a [chave] no quarto.
`;

function content({ lexicon = KEY, plan = 'key.n', released = 'key.n' }) {
  const plans = PURPOSES.map((purpose) => {
    const file = `${purpose}.txt`;
    return { purpose, level: 1, file, ids: sourceLines(file, purpose === 'travel' ? plan : 'key.n') };
  });
  return { ...parseLexicon(sourceLines('home.txt', lexicon)), plans, released: sourceLines('released.txt', released) };
}
const problems = (files, targets = {}) =>
  checkContent(content(files), { wordsPerLevel: 1, differentWords: 1, overlap: 1, ...targets }).map(describeProblem).join('\n');

describe('the validator', () => {
  it('passes a sound entry, also as a Windows editor saves it', () => {
    expect(problems({})).toBe('');
    expect(problems({ lexicon: `\ufeff${KEY.normalize('NFD').replaceAll('\n', '\r\n')}` })).toBe('');
  });

  it.each([
    ['# key.n', '# Key', /^home.txt:1: an entry starts/],
    [/^fr .*\n/m, '', /^home.txt:1: key.n has 9 rows/],
    ['es | llave | f |', 'es | llave |', /^home.txt:5: expected "es/],
    ['[clé]', 'clé', /^home.txt:6: .*brackets/],
    ['Schlüssel | m', 'Schlüssel | der', /^home.txt:10: .*gender/],
    ['ˈʝabe', 'ˈʝaβe', /^home.txt:5: .*"β".*symbol table/],
    ['ˈʃavi', 'ʃavi', /^home.txt:11: .*stress/],
    ['so2 si4', 'so2', /^home.txt:4: .*one syllable for each/],
    ['gun-jɛɛ', 'dtǔam', /^home.txt:7: .*uua/],
    ['| kagi', '| kaki', /^home.txt:8: .*does not spell かぎ/],
    ['| かぎ', '| 鍵', /^home.txt:8: .*kana/],
    ['[열쇠]를 방에 두고 왔어요.', 'I left my [key].', /^home.txt:9: .*not in this language/],
    ['ไว้ในห้อง', '在房间', /^home.txt:7: .*another language/],
  ])('names the line where %s became %j', (from, to, expected) => {
    expect(problems({ lexicon: KEY.replace(from, to) })).toMatch(expected);
  });

  it.each([
    [{ released: 'key.n\nlock.n' }, {}, /^released.txt:2: lock.n was released/],
    [{ released: '' }, {}, /^travel.txt:1: key.n is not recorded as released/],
    [{ plan: 'lock.n' }, {}, /^travel.txt:1: lock.n is not in the lexicon/],
    [{ plan: 'key.n\nkey.n' }, {}, /^travel.txt:2: key.n is already planned/],
    [{ lexicon: KEY + KEY }, {}, /^home.txt:12: key.n is already defined at home.txt:1/],
    [{ lexicon: KEY + KEY.replace('key.n', 'key.door.n') }, {}, /^home.txt:12: key.door.n is the same word/],
    [{}, { wordsPerLevel: 2 }, /^travel.txt:1: has 1 words/],
    [{}, { overlap: 0.35 }, /work shares 1 of 1 words with travel/],
    [{}, { differentWords: 2 }, /1 different words, not 2/],
  ])('finds the fault in %j against %j', (files, targets, expected) => {
    expect(problems(files, targets)).toMatch(expected);
  });
});

it('a released word that no plan holds goes into the retired pack', () => {
  const packs = buildPacks(content({ lexicon: KEY + KEY.replace('key.n', 'old.n'), released: 'key.n\nold.n' }));
  expect([packs.get('travel'), packs.get('retired')].map((words) => words.map(({ id }) => id))).toEqual([['key.n'], ['old.n']]);
});

it.each([
  ['kōhī', 'コーヒー', true],
  ['matcha', 'まっちゃ', true],
  ['supagetti', 'スパゲッティ', true],
  ['ki o tsukeru', 'きをつける', true],
  ['konnichiwa', 'こんにちは', true],
  ['kohi', 'コーヒー', false],
  ['kipu', 'きっぷ', false],
  ['ryōkō', 'りょこう', false],
])('rōmaji %s spells %s: %s', (romaji, kana, expected) => expect(spellsKana(romaji, kana)).toBe(expected));
