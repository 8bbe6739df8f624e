import { expect, test, TODAY } from './app';

test('any of sixty months is three taps away, and a swipe turns the month', async ({ app, page }) => {
  await app.start({ days: 'c'.repeat(1826) }, { path: '/calendar' });
  await expect(app('streak-current')).toHaveText('1826');
  await app.tap('month-title', 'year-2022', 'month-2022-03');
  await expect(app('month-title')).toHaveText('March 2022');

  const { x, y } = await app('day-2022-03-18').boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 150, y + 24, { steps: 8 });
  await page.mouse.up();
  await expect(app('month-title')).toHaveText('April 2022');
});

for (const [locale, column] of [
  ['de-DE', 'last'],
  ['en-US', 'first'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`Sunday is the ${column} column`, async ({ app }) => {
      await app.start(
        { days: 'c'.repeat(9), last: '2027-08-09' },
        { path: '/calendar', at: '2027-08-09T09:00Z' },
      );
      const lefts = [];
      for (let day = 1; day <= 7; day++) lefts.push((await app(`day-2027-08-0${day}`).boundingBox()).x);
      expect(lefts[0]).toBe(Math[column === 'first' ? 'min' : 'max'](...lefts));
    });
  });
}

for (const locale of ['th-TH', 'ar-EG', 'ja-JP-u-ca-japanese']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('dates stay Gregorian, in Western digits', async ({ app }) => {
      await app.start({ days: 'cc', last: '2027-01-05' });
      await app.learn();
      await app.tap('tab-calendar');
      await expect(app('streak-current')).toHaveText('3');
      await expect(app('month-title')).toHaveText('January 2027');
      expect((await app.stored('days')).at(-1).date).toBe(TODAY);
    });
  });
}
