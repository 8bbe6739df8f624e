/**
 * A pack is a JSON array with one word on each line. Only the start of each line is read up front,
 * so opening the app parses one word rather than 1,830.
 */

import type { Level, Purpose, Slot, Word } from '../core/word';

export type PackName = Purpose | 'retired';

export interface Pack {
  plan: readonly Slot[];
  word(id: string): Word | undefined;
  /** Parses less than `word` and keeps nothing, for going through years of words. */
  forms(id: string): Word['forms'] | undefined;
}

export interface PackedWord extends Word, Slot {
  purpose: PackName;
}

const FORMS = '"forms":';

export function formatPack(words: PackedWord[]): string {
  const lines = words.map(({ id, level, seq, forms, examples, ...rest }) =>
    JSON.stringify({ id, level, seq, ...rest, forms, examples }),
  );
  return `[\n${lines.join(',\n')}\n]\n`;
}

export function parsePack(text: string): Pack {
  if (!text.startsWith('[\n') || !text.endsWith('\n]\n')) throw new Error('The word pack is incomplete');
  const head = /\n\{"id":"([^"]+)","level":(\d),"seq":(\d+)/y;
  const plan: Slot[] = [];
  const starts = new Map<string, number>();
  for (let at = 1; at !== -1; at = text.indexOf('\n', at + 1)) {
    head.lastIndex = at;
    const found = head.exec(text);
    if (!found) continue;
    plan.push({ id: found[1]!, level: Number(found[2]) as Level, seq: Number(found[3]) });
    starts.set(found[1]!, at);
  }

  const parsed = new Map<string, Word>();
  return {
    plan,
    word(id) {
      const start = starts.get(id);
      if (start !== undefined && !parsed.has(id)) {
        const end = text.lastIndexOf('}', text.indexOf('\n', start + 1));
        parsed.set(id, JSON.parse(text.slice(start, end + 1)));
      }
      return parsed.get(id);
    },
    forms(id) {
      const start = starts.get(id);
      if (start === undefined) return undefined;
      const from = text.indexOf(FORMS, start) + FORMS.length;
      return JSON.parse(text.slice(from, text.indexOf(',"examples":', from)));
    },
  };
}
