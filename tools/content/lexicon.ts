/** Parses a lexicon file. The format is described in docs/content.md. */

import { LANGUAGES, type Form, type Gender, type PartOfSpeech, type Word } from '../../src/core/word';
import { problemAt, type Place, type Problem, type SourceLine } from './source';

export interface Entry extends Place {
  word: Word;
  /** The ten rows, in the order of LANGUAGES. */
  rows: SourceLine[];
}

const ID = /^[a-z0-9_-]+(?:\.[a-z0-9_-]+)?\.(n|v|adj|adv|phr|x)$/;
const PART_OF_SPEECH: Record<string, PartOfSpeech> = {
  n: 'noun',
  v: 'verb',
  adj: 'adjective',
  adv: 'adverb',
  phr: 'phrase',
  x: 'other',
};

function cells(text: string): string[] {
  return text.split('|').map((cell) => cell.trim());
}

function parseEntry(header: SourceLine, rows: SourceLine[]): Entry | Problem {
  const [id = '', sense] = cells(header.text.slice(1));
  const partOfSpeech = PART_OF_SPEECH[ID.exec(id)?.[1] ?? ''];
  if (!header.text.startsWith('#') || !partOfSpeech || !sense) {
    return problemAt(header, 'an entry starts with "# id | sense", such as "# ticket.n | pass for a journey"');
  }
  if (rows.length !== LANGUAGES.length) {
    return problemAt(header, `${id} has ${rows.length} rows; it needs ${LANGUAGES.join(', ')}`);
  }

  const word = { id, partOfSpeech, forms: {}, examples: {} } as Word;
  for (const [index, language] of LANGUAGES.entries()) {
    const row = rows[index]!;
    const [code, text, extra, romanisation, example, ...surplus] = cells(row.text);
    if (code !== language || !text || !romanisation || !example || surplus.length > 0) {
      return problemAt(row, `expected "${language} | form | gender or kana | pronunciation | example"`);
    }
    const form: Form = { text, romanisation };
    if (extra && language === 'ja') form.kana = extra;
    else if (extra) form.gender = extra as Gender;
    word.forms[language] = form;
    word.examples[language] = example;
  }
  return { file: header.file, line: header.line, word, rows };
}

export function parseLexicon(lines: SourceLine[]): { entries: Entry[]; problems: Problem[] } {
  const blocks: SourceLine[][] = [];
  for (const line of lines) {
    if (line.text.startsWith('#') || blocks.length === 0) blocks.push([]);
    blocks.at(-1)!.push(line);
  }
  const parsed = blocks.map(([header, ...rows]) => parseEntry(header!, rows));
  return {
    entries: parsed.filter((result) => 'word' in result),
    problems: parsed.filter((result) => 'message' in result),
  };
}
