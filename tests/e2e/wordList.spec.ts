import { expect, planned, test } from './app';

test('the list runs newest first, filters, and opens Day Detail', async ({ app }) => {
  await app.start({ days: 'cvcv' }, { path: '/words' });
  await expect(app('word-row')).toContainText([3, 2, 1, 0].map((index) => planned(index).forms.es.text));
  await app.tap('status-learned');
  await expect(app('word-row')).toContainText([2, 0].map((index) => planned(index).forms.es.text));
  await app.tap('level-2');
  await expect(app('word-row')).toHaveCount(0);
  await app.tap('level-1', 'status-open');
  await app('word-row').last().click();
  await expect(app('word')).toHaveText(planned(1).forms.es.text);
  await app.learn();
  await app.tap('back');
  await expect(app('word-row')).toHaveCount(1);
});

test('five years are virtualised, and the oldest word can be searched for at once', async ({ app }) => {
  await app.start({ days: 'c'.repeat(1826), purposes: ['food', 'travel'] }, { path: '/words' });
  await expect(app('word-row').first()).toBeVisible();
  expect(await app('word-row').count()).toBeLessThan(100);
  await app('search').fill(planned(0, 'food').forms.en.text);
  await expect(app('word-row').filter({ hasText: 'January 7, 2022' })).toBeVisible();
});

for (const [targetLang, lastWord, text, queries] of [
  ['es', 'coffee.n', 'café', ['cafe', ' COFFEE ', 'kafe']],
  ['de', 'street.n', 'Straße', ['strasse', 'STRASSE']],
  ['zh', 'airport.n', '机场', ['jichang', 'ji1chang3', 'ji chang', '机']],
]) {
  test(`${text} is found as people type it, and a query is never a pattern`, async ({ app }) => {
    await app.start({ days: 'v', lastWord, settings: { targetLang } }, { path: '/words' });
    for (const query of queries) {
      await app('search').fill('.*(');
      await expect(app('word-row')).toHaveCount(0);
      await app('search').fill(query);
      await expect(app('word-row')).toContainText(text);
    }
  });
}

test('scrolling reaches the first word ever served', async ({ app, page }) => {
  await app.start({ days: 'c'.repeat(60) }, { path: '/words' });
  await app('word-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app('word-row').last()).toContainText('November 8, 2026', { timeout: 200 });
  }).toPass({ intervals: [100] });
});
