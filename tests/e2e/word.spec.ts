import { LANGUAGES, plainExample } from '../../src/core/word';
import { expect, planned, test } from './app';

const learning = (targetLang, lastWord, purpose = 'travel') => ({
  days: 'v',
  lastWord,
  purposes: [purpose],
  settings: { targetLang, refLang: targetLang === 'en' ? 'es' : 'en' },
});
const NO_VOICE = 'Voice not installed on this device';

test('Show all languages gives the word and its example in all ten', async ({ app }) => {
  await app.start({ days: 'v' });
  await app.tap('all-languages');
  for (const language of LANGUAGES) {
    await expect(app(`language-${language}`)).toContainText(planned(0).forms[language].romanisation);
    await expect(app(`language-${language}`)).toContainText(plainExample(planned(0).examples[language]));
  }
});

for (const [language, family] of Object.entries({ ja: 'JP', zh: 'SC', yue: 'HK', ko: 'KR', th: 'Thai' })) {
  test(`${language} is drawn in its own bundled font on an English phone`, async ({
    app,
    page,
    devtools,
  }) => {
    await app.start(learning(language));
    await app('mark-learned').hover();
    await devtools.send('DOM.enable');
    await devtools.send('CSS.enable');
    const { root } = await devtools.send('DOM.getDocument');
    async function fontsOf(testId) {
      const selector = `[data-testid=${testId}]`;
      const { nodeId } = await devtools.send('DOM.querySelector', { nodeId: root.nodeId, selector });
      return (await devtools.send('CSS.getPlatformFontsForNode', { nodeId })).fonts;
    }
    await expect
      .poll(() => fontsOf('word'))
      .toMatchObject([{ isCustomFont: true, familyName: expect.stringContaining(family) }]);
    await expect.poll(() => fontsOf('pronunciation')).toMatchObject([{ isCustomFont: true }]);
  });
}

test('a German noun shows its article, and a Spanish one only its gender', async ({ app }) => {
  await app.start(learning('de', 'task.n', 'work'));
  await expect(app('word')).toHaveText('Aufgabe');
  await expect(app('grammar')).toHaveText('noun · f. · die Aufgabe');
  await app.tap('tab-settings', 'setting-targetLang', 'choice-es', 'confirm', 'tab-today');
  await expect(app('grammar')).toHaveText('noun · f.');
});

test('Japanese is spoken from its kana, at both speeds, and so is the example', async ({ app }) => {
  await app.start(learning('ja', 'spicy.adj', 'food'), { voices: ['en-US', 'ja-JP'] });
  await expect(app('word')).toHaveText('辛い');
  await app.tap('play', 'play-slow', 'play-example-normal');
  await expect.poll(app.spoken).toHaveLength(3);
  const [normal, slow, example] = await app.spoken();
  expect([normal, slow]).toMatchObject(Array(2).fill({ text: 'からい', voice: 'ja-JP' }));
  expect(slow.rate).toBeLessThan(normal.rate);
  expect(example.text).toBe(await app('example').textContent());
});

test('Cantonese takes a Hong Kong voice', async ({ app }) => {
  await app.start(learning('yue'), { voices: ['zh-CN', 'zh-HK'] });
  await app.tap('play');
  await expect.poll(app.spoken).toMatchObject([{ voice: 'zh-HK' }]);
});

test('Cantonese is never read by a Mandarin voice', async ({ app, page }) => {
  await app.start(learning('yue'), { voices: ['zh-CN', 'zh-TW'] });
  await expect(page.getByText(NO_VOICE)).toBeVisible();
  await expect(app('play')).toBeHidden();
});

test('Play appears when the voices arrive late', async ({ app, page }) => {
  await app.start(learning('es'), { voices: [] });
  await expect(page.getByText(NO_VOICE)).toBeVisible();
  await page.evaluate(() => window.setVoices(['es-ES']));
  await expect(app('play')).toBeVisible();
});
