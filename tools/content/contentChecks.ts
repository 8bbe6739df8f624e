/** Rules for the content as a whole: ids, plans, counts, and the promise that a released word stays. */

import { PURPOSES, type Word } from '../../src/core/word';
import type { Content } from './content';
import { checkEntry } from './entryChecks';
import { problemAt, type Place, type Problem } from './source';

export interface Targets {
  wordsPerLevel: number;
  differentWords: number;
  /** The largest share of one purpose that another may also hold. */
  overlap: number;
}

export const FIVE_YEAR_PLAN: Targets = { wordsPerLevel: 366, differentWords: 8000, overlap: 0.35 };

function repeats<T extends Place>(items: T[], keyOf: (item: T) => string, describe: (item: T) => string): Problem[] {
  const firsts = new Map<string, T>();
  return items.flatMap((item) => {
    const first = firsts.get(keyOf(item));
    if (!first) firsts.set(keyOf(item), item);
    return first ? [problemAt(item, `${describe(item)} at ${first.file}:${first.line}`)] : [];
  });
}

function meaningOf({ forms }: Word): string {
  return [forms.en, forms.es, forms.zh].map((form) => form.text.toLowerCase()).join('|');
}

function checkIds({ entries, plans, released }: Content): Problem[] {
  const written = new Set(entries.map((entry) => entry.word.id));
  const recorded = new Set(released.map((line) => line.text));
  const planned = plans.flatMap((plan) => plan.ids);
  return [
    ...repeats(entries, ({ word }) => word.id, ({ word }) => `${word.id} is already defined`),
    ...repeats(entries, ({ word }) => meaningOf(word), ({ word }) => `${word.id} is the same word as the one`),
    ...planned.filter(({ text }) => !written.has(text)).map((id) => problemAt(id, `${id.text} is not in the lexicon`)),
    ...released
      .filter(({ text }) => !written.has(text))
      .map((id) => problemAt(id, `${id.text} was released and learners' days point to it; it must stay in the lexicon`)),
    ...planned
      .filter(({ text }) => written.has(text) && !recorded.has(text))
      .map((id) => problemAt(id, `${id.text} is not recorded as released; run "npm run content:release"`)),
  ];
}

function checkPlans({ plans }: Content, targets: Targets): Problem[] {
  const purposes = PURPOSES.map((purpose) => {
    const levels = plans.filter((plan) => plan.purpose === purpose);
    const lines = levels.flatMap((plan) => plan.ids);
    return { purpose, lines, ids: new Set(lines.map((line) => line.text)), top: { file: levels[0]!.file, line: 1 } };
  });
  const problems = purposes.flatMap(({ lines }) => repeats(lines, (id) => id.text, (id) => `${id.text} is already planned`));

  for (const { file, ids } of plans) {
    if (ids.length !== targets.wordsPerLevel) {
      problems.push({ file, line: 1, message: `has ${ids.length} words; a level needs ${targets.wordsPerLevel}` });
    }
  }
  for (const [index, one] of purposes.entries()) {
    for (const other of purposes.slice(0, index)) {
      const shared = [...one.ids].filter((id) => other.ids.has(id)).length;
      if (shared > targets.overlap * one.ids.size) {
        problems.push(problemAt(one.top, `${one.purpose} shares ${shared} of ${one.ids.size} words with ${other.purpose}`));
      }
    }
  }
  const different = new Set(purposes.flatMap(({ ids }) => [...ids])).size;
  if (different < targets.differentWords) {
    problems.push(problemAt(purposes[0]!.top, `the plans hold ${different} different words, not ${targets.differentWords}`));
  }
  return problems;
}

export function checkContent(content: Content, targets: Targets): Problem[] {
  return [...content.problems, ...content.entries.flatMap(checkEntry), ...checkIds(content), ...checkPlans(content, targets)];
}
