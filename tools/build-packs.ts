/** Writes content/packs from the lexicon and the plans. */

import { mkdirSync, writeFileSync } from 'node:fs';
import { formatPack } from '../src/storage/pack';
import { loadContent } from './content/content';
import { buildPacks } from './content/packs';

mkdirSync('content/packs', { recursive: true });
const packs = buildPacks(loadContent('content'));
for (const [name, words] of packs) writeFileSync(`content/packs/${name}.pack`, formatPack(words));
console.log(`Packs: ${[...packs].map(([name, words]) => `${name} ${words.length}`).join(', ')}`);
