/** Reads content files as numbered lines, so that every problem can name its place. */

export interface Place {
  file: string;
  line: number;
}

export interface Problem extends Place {
  message: string;
}

export interface SourceLine extends Place {
  text: string;
}

/** Trimming also takes off the byte order mark and carriage returns that some editors add. */
export function sourceLines(file: string, content: string): SourceLine[] {
  return content
    .split('\n')
    .map((text, index) => ({ file, line: index + 1, text: text.normalize('NFC').trim() }))
    .filter(({ text }) => text !== '');
}

export function problemAt({ file, line }: Place, message: string): Problem {
  return { file, line, message };
}

export function describeProblem({ file, line, message }: Problem): string {
  return `${file}:${line}: ${message}`;
}
