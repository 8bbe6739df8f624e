import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

const read = (file) => readFileSync(file, 'utf8');

function fieldsOf(file, type) {
  const [, body] = new RegExp(`(?:interface|struct) ${type}\\b[^{]*\\{([^}]*)\\}`).exec(read(file));
  return [...body.matchAll(/^ {2}(?:let )?(\w+):/gm)].map(([, name]) => name);
}

it.each(['WidgetFace', 'WidgetSnapshot'])('%s has the same fields in TypeScript and Swift', (type) => {
  const fields = fieldsOf('src/core/snapshot.ts', type);
  expect(fields.length).toBeGreaterThan(0);
  expect(fieldsOf('targets/widget/Snapshot.swift', type)).toEqual(fields);
});

it('the app and the widget extension compile the same activity type', () => {
  expect(read('targets/widget/WordActivity.swift')).toBe(
    read('modules/word-presence/ios/WordActivity.swift'),
  );
});
