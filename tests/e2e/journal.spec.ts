import { expect, test, TODAY } from './app';

test.beforeEach(async ({ app }) => {
  await app.start({ days: 'v' });
  await app.tap('reflect');
  await app('journal-input').focus();
});

test('600 pasted characters stop at 500, and show in Day Detail', async ({ app, page }) => {
  await page.keyboard.insertText('abcdef'.repeat(100));
  await expect(app('journal-counter')).toHaveText('500/500');
  await app.tap('journal-save', 'tab-calendar', `day-${TODAY}`);
  await expect(app('journal-text')).toHaveText('abcdef'.repeat(100).slice(0, 500));
});

test('a family emoji is one character, and is kept whole', async ({ app, page }) => {
  await page.keyboard.insertText(`${'a'.repeat(499)}👨‍👩‍👧b`);
  await expect(app('journal-input')).toHaveValue(`${'a'.repeat(499)}👨‍👩‍👧`);
  await expect(app('journal-counter')).toHaveText('500/500');
});

test('composing the last character is not cut off', async ({ app, page, devtools }) => {
  await page.keyboard.insertText('字'.repeat(499));
  for (const text of ['h', 'hu', 'hua', 'huan', 'huang']) {
    await devtools.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await expect(app('journal-input')).toHaveValue(/字huang$/);
  await page.keyboard.insertText('黄');
  await expect(app('journal-input')).toHaveValue(`${'字'.repeat(499)}黄`);
  await expect(app('journal-counter')).toHaveText('500/500');
});

test('text is trimmed and stays text, and an empty one deletes the entry', async ({ app }) => {
  await app('journal-input').fill('  <b>[uno]</b> & "dos"\n');
  await app.tap('journal-save', 'reflect');
  await expect(app('journal-input')).toHaveValue('<b>[uno]</b> & "dos"');
  await app('journal-input').fill(' \n ');
  await app.tap('journal-save');
  await expect.poll(() => app.stored('journal.2027-01')).toEqual([]);
});

test('Delete asks first', async ({ app }) => {
  await app('journal-input').fill('note');
  await app.tap('journal-save', 'reflect', 'journal-delete', 'cancel');
  expect(await app.stored('journal.2027-01')).toHaveLength(1);
  await app.tap('journal-delete', 'confirm');
  await expect(app('word')).toBeVisible();
  expect(await app.stored('journal.2027-01')).toEqual([]);
});

test('a stray Back does not lose the text', async ({ app }) => {
  await app('journal-input').fill('half a thought');
  await app.tap('back', 'cancel');
  await expect(app('journal-input')).toHaveValue('half a thought');
  await app.tap('back', 'confirm', 'reflect');
  await expect(app('journal-input')).toHaveValue('');
});

test('nor does the browser’s Back', async ({ app, page }) => {
  await app('journal-input').fill('half a thought');
  await page.goBack();
  await app.tap('reflect');
  await expect(app('journal-input')).toHaveValue('half a thought');
});
