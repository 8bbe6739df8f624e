/** Loads the content folder: the lexicon, the plans and the list of released ids. */

import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { LEVELS, PURPOSES, type Level, type Purpose } from '../../src/core/word';
import { parseLexicon, type Entry } from './lexicon';
import { sourceLines, type Problem, type SourceLine } from './source';

interface Plan {
  purpose: Purpose;
  level: Level;
  file: string;
  ids: SourceLine[];
}

export interface Content {
  entries: Entry[];
  plans: Plan[];
  released: SourceLine[];
  /** What could not be parsed. */
  problems: Problem[];
}

function readLines(file: string): SourceLine[] {
  return sourceLines(file, readFileSync(file, 'utf8'));
}

export function releasedFile(root: string): string {
  return join(root, 'released.txt');
}

export function loadContent(root: string): Content {
  const lexicon = readdirSync(join(root, 'lexicon'), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.txt'))
    .sort()
    .map((name) => parseLexicon(readLines(join(root, 'lexicon', name))));
  const plans = PURPOSES.flatMap((purpose) =>
    LEVELS.map((level) => {
      const file = join(root, 'plans', purpose, `${level}.txt`);
      return { purpose, level, file, ids: readLines(file) };
    }),
  );
  return {
    entries: lexicon.flatMap((file) => file.entries),
    plans,
    released: readLines(releasedFile(root)),
    problems: lexicon.flatMap((file) => file.problems),
  };
}
