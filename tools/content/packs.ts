/** Lays the lexicon out along the plans. */

import { PURPOSES } from '../../src/core/word';
import type { PackName, PackedWord } from '../../src/storage/pack';
import type { Content } from './content';
import { describeProblem, problemAt } from './source';

export function buildPacks({ entries, plans, released, problems }: Content): Map<PackName, PackedWord[]> {
  if (problems.length > 0) throw new Error(problems.map(describeProblem).join('\n'));
  const lexicon = new Map(entries.map(({ word }) => [word.id, word]));
  const planned = new Set(plans.flatMap((plan) => plan.ids.map((id) => id.text)));

  const pack = (purpose: PackName, levels: Pick<Content['plans'][number], 'level' | 'ids'>[]): PackedWord[] =>
    levels
      .flatMap(({ level, ids }) => ids.map((id) => ({ id, level })))
      .map(({ id, level }, index) => {
        const word = lexicon.get(id.text);
        if (!word) throw new Error(describeProblem(problemAt(id, `${id.text} is not in the lexicon`)));
        return { purpose, ...word, level, seq: index + 1 };
      });

  return new Map<PackName, PackedWord[]>([
    ...PURPOSES.map((name) => [name, pack(name, plans.filter((plan) => plan.purpose === name))] as const),
    ['retired', pack('retired', [{ level: 1, ids: released.filter((id) => !planned.has(id.text)) }])],
  ]);
}
