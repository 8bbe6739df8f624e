/** Every screen, held to the same rules: no axe violation, greys only, targets of 44, and nothing cut off. */
import axe from 'axe-core';

import { LANGUAGES, PURPOSES } from '../../src/core/word';
import { packOnDisk } from '../../tools/samples/packFiles';
import { expect, test, TODAY } from './app';

function layoutFaults() {
  const shown = [...document.querySelectorAll('body *')].filter((element) => element.checkVisibility());
  const name = (element) => element.dataset.testid ?? element.textContent.slice(0, 40);
  const faults = [];
  for (const element of shown) {
    const { left, right, width, height } = element.getBoundingClientRect();
    const style = getComputedStyle(element);
    const isTarget = element.matches(
      '[role=button], [role=radio], [role=tab], [role=switch], input, textarea',
    );
    if (isTarget && Math.min(width, height) < 43.5) faults.push(`too small: ${name(element)}`);
    const isText = element.matches('[dir]') && element.textContent;
    if ((isText || isTarget) && (left < -0.5 || right > innerWidth + 0.5))
      faults.push(`off screen: ${name(element)}`);
    if (isText && element.scrollWidth > element.clientWidth + 1) faults.push(`overflows: ${name(element)}`);
    for (const colour of [
      style.color,
      style.backgroundColor,
      style.borderTopColor,
      style.fill,
      style.stroke,
    ]) {
      if (new Set(colour.match(/\d+/g)?.slice(0, 3)).size > 1) faults.push(`${colour}: ${name(element)}`);
    }
  }
  return faults;
}

async function inspect(page, screen) {
  await page.evaluate(() => document.fonts.ready);
  expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
}

async function inspectFully(page, screen) {
  await inspect(page, screen);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(found, screen).toEqual([]);
}

async function tour(app, page, refLang, look) {
  const sample = { days: 'cl.vc'.repeat(80) + 'v', journal: 'A note', takesPerDay: 2 };
  await app.start(
    { ...sample, settings: { targetLang: refLang === 'de' ? 'th' : 'de', refLang } },
    { voices: ['de-DE', 'th-TH'] },
  );
  // What to tap, and what shows that the screen has arrived.
  for (const [taps, arrived] of [
    [['all-languages'], 'language-pt'],
    [['practice', 'record'], 'microphone-denied'],
    [['back', 'reflect'], 'journal-input'],
    [['journal-delete'], 'confirm'],
    [['cancel', 'back', 'tab-calendar'], `day-${TODAY}`],
    [['month-title'], 'year-2026'],
    [['month-2027-01', 'day-2027-01-04'], 'journal-text'],
    [['back', 'tab-words'], 'word-row'],
    [['tab-settings'], 'about'],
    [['setting-purpose'], 'choice-food'],
    [['choice-food'], 'confirm'],
    [['cancel', 'delete-all'], 'delete-input'],
  ]) {
    await app.tap(...taps);
    await expect(app(arrived).first()).toBeVisible();
    await look(page, arrived);
  }
  await app('delete-input').fill('DELETE');
  await app.tap('confirm');
  for (const choice of ['choice-es', 'choice-fr', 'choice-daily', 'choice-4']) {
    await app.tap(choice);
    await look(page, choice);
    await app.tap('next');
  }
  await app.setFull(true);
  await app.tap('finish');
  await expect(app('notice')).toBeVisible();
  await look(page, 'finish');
}

async function shrinkScreen(page) {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );
}

test('every screen is accessible in light', ({ app, page }) => tour(app, page, 'en', inspectFully));

test('every screen follows the device into the dark', async ({ app, page }) => {
  await tour(app, page, 'en', async (_, screen) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.locator('[role=main]')).toHaveCSS('background-color', 'rgb(14, 14, 14)');
    await inspectFully(page, screen);
  });
});

for (const language of LANGUAGES) {
  test(`every screen holds at 320 wide with 200% text in ${language}`, async ({ app, page }) => {
    await shrinkScreen(page);
    await tour(app, page, language, inspect);
  });

  test(`the longest ${language} word is whole at 320 wide, with Mark learned in reach`, async ({
    app,
    page,
  }) => {
    const longestPiece = ({ forms }) =>
      Math.max(...forms[language].text.split(' ').map((piece) => piece.length));
    const longest = PURPOSES.map(packOnDisk)
      .flatMap((pack) => pack.plan.map(({ id }) => pack.word(id)))
      .reduce((best, word) => (longestPiece(word) > longestPiece(best) ? word : best));
    await shrinkScreen(page);
    const settings = { targetLang: language, refLang: language === 'en' ? 'de' : 'en' };
    await app.start({ days: 'v', lastWord: longest.id, settings });
    await expect(app('word')).toHaveText(longest.forms[language].text);
    await inspect(page, longest.id);
    await expect(app('word')).toBeInViewport({ ratio: 1 });
    await expect(app('mark-learned')).toBeInViewport({ ratio: 1 });
  });
}
