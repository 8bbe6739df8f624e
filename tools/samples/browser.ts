/** Drives the web build in the Chromium on PATH (or in $CHROMIUM), for tests, screenshots and the benchmark. */

import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { LaunchOptions, Page } from '@playwright/test';
import sirv from 'sirv';

export function launchOptions(): LaunchOptions {
  const onPath = (): string =>
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
      .toString()
      .trim();
  return { executablePath: process.env.CHROMIUM ?? onPath(), args: ['--use-fake-device-for-media-stream'] };
}

export async function serve(folder: string): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv(folder, { single: true }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}

/** Writes to the app's storage from a page that does not run the app. */
export async function seed(page: Page, stored: Record<string, string>, origin = ''): Promise<void> {
  await page.goto(`${origin}/metadata.json`);
  await page.evaluate((values) => {
    localStorage.clear();
    for (const [key, value] of Object.entries(values)) localStorage.setItem(key, value);
  }, stored);
}

/** Headless Chromium has no voices. These speak by adding to `window.spoken`. */
export async function installVoices(page: Page, languages: string[]): Promise<void> {
  await page.addInitScript(`{
    window.spoken = [];
    let voices = [];
    window.setVoices = (tags) => {
      voices = tags.map((lang) => ({ lang, name: lang, voiceURI: lang, localService: true }));
      speechSynthesis.onvoiceschanged?.();
    };
    window.SpeechSynthesisUtterance = class {};
    speechSynthesis.getVoices = () => voices;
    speechSynthesis.speak = (utterance) => {
      spoken.push({ text: utterance.text, voice: utterance.voice.lang, rate: utterance.rate });
      setTimeout(() => utterance.onend({}), 50);
    };
    setVoices(${JSON.stringify(languages)});
  }`);
}
