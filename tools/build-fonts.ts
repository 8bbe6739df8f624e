/** Writes assets/fonts: each font cut down to the characters that the words and the interface use. */

import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { SCRIPT_FAMILIES, typefaceFor, type TextRole } from '../src/core/typesetting';
import { LANGUAGES, type Language } from '../src/core/word';
import { loadContent } from './content/content';

const WEIGHTS: Record<string, number> = { Regular: 400, Medium: 500, SemiBold: 600, Bold: 700 };
const ROLES: TextRole[] = ['text', 'strong', 'heading', 'word', 'phonetic'];
// No text holds the last one, but shapers need it: they draw Thai ำ as ํ and า.
const COMMON = `${String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index))}·…\u0e4d`;

const words = loadContent('content').entries.map((entry) => entry.word);

function textFor(language: Language, role: TextRole): string {
  const forms = words.map((word) => word.forms[language]);
  if (role === 'phonetic') return forms.map((form) => form.romanisation).join('');
  const catalogue = readFileSync(`src/ui/strings/${language}.ts`, 'utf8');
  if (role === 'heading' && SCRIPT_FAMILIES[language]) return catalogue;
  const examples = words.map((word) => word.examples[language]);
  return [catalogue, ...forms.map((form) => form.text + (form.kana ?? '')), ...examples].join('');
}

/** NotoSansJP-Bold comes from @expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf. */
function sourceOf(typeface: string): Buffer {
  const [family = '', weight = ''] = typeface.split('-');
  const packageName = family.replace(/([a-z])([A-Z])/g, '$1-$2').toLowerCase();
  const style = `${WEIGHTS[weight]}${weight}`;
  return readFileSync(require.resolve(`@expo-google-fonts/${packageName}/${style}/${family}_${style}.ttf`));
}

async function main(): Promise<void> {
  const needed = new Map<string, Set<string>>();
  for (const language of LANGUAGES) {
    for (const role of ROLES) {
      const typeface = typefaceFor(language, role);
      const characters = needed.get(typeface) ?? new Set(COMMON);
      for (const character of textFor(language, role)) characters.add(character);
      needed.set(typeface, characters);
    }
  }

  mkdirSync('assets/fonts', { recursive: true });
  let bytes = 0;
  for (const [typeface, characters] of needed) {
    // Names 13 and 14 are the licence, which must travel with the font.
    const font = await subsetFont(sourceOf(typeface), [...characters].join(''), {
      preserveNameIds: [13, 14],
    });
    writeFileSync(`assets/fonts/${typeface}.ttf`, font);
    bytes += font.length;
  }
  console.log(`Fonts: ${needed.size} files, ${(bytes / 1e6).toFixed(1)} MB`);
}

void main();
