/** No compiler is needed for these, so they catch broken syntax and not wrong types. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { describe, expect, it } from 'vitest';

const load = createRequire(new URL('parsers/', import.meta.url));

describe.each([
  ['swift', 'tree-sitter-swift'],
  ['kt', '@tree-sitter-grammars/tree-sitter-kotlin'],
])('%s', (extension, grammar) => {
  const parser = new (load('tree-sitter'))();
  parser.setLanguage(load(grammar));
  const files = execSync(`find modules targets -name '*.${extension}'`).toString().trim().split('\n');

  it.each(files)('%s parses, and would not with a brace missing', (file) => {
    const source = readFileSync(file, 'utf8').trim();
    expect(parser.parse(source).rootNode.hasError).toBe(false);
    expect(parser.parse(source.slice(0, -1)).rootNode.hasError).toBe(true);
  });
});
