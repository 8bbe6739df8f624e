import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { backupText, readBackup, restoreBackup } from '../../src/storage/backup';
import { readJournal } from '../../src/storage/journalData';
import { recordingsOf } from '../../src/storage/recordTypes';
import { createWordLibrary } from '../../src/storage/wordLibrary';
import { storedSample } from '../../tools/samples/history';
import { createPhone } from '../support/phone';

const read = (text) => readBackup({ size: Buffer.byteLength(text), text: async () => text });
const backupOf = (phone) => backupText(phone.records, phone.now);
const phoneOf = (sample) => createPhone({ stored: storedSample({ last: '2027-01-06', ...sample }) });

describe('a backup', () => {
  it('of 1,826 days restores on a fresh install with the same streak, journal and settings', async () => {
    const old = phoneOf({
      days: 'c'.repeat(1826),
      journal: '今日の単語 👨‍👩‍👧 <b>',
      settings: { theme: 'dark', reminderTime: '07:15' },
    });
    const fresh = createPhone();
    await restoreBackup(fresh.records, await read(await backupOf(old)));
    const learner = await fresh.relaunch().open();
    expect(learner).toEqual(await old.open());
    expect(learner.streak.current).toBe(1826);
    expect(await readJournal(fresh.records, '2022-03-01')).toBe('今日の単語 👨‍👩‍👧 <b>');
  });

  it('reads the same after an editor has saved it again', async () => {
    const text = await backupOf(phoneOf({ days: 'cv.lc', journal: 'one\ntwo' }));
    const resaved = `\ufeff${JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n')}\r\n`;
    expect(await read(resaved)).toEqual(JSON.parse(text));
  });

  it.each([
    ['cut off', (text) => text.slice(0, -40), 'damaged'],
    ['with a bad day', (text) => text.replace('"completed"', '"done"'), 'damaged'],
    ['with one date twice', (text) => text.replaceAll('2027-01-05', '2027-01-06'), 'damaged'],
    ['with one language twice', (text) => text.replace('"refLang":"en"', '"refLang":"es"'), 'damaged'],
    ['from a newer version', (text) => text.replace('"version":1', '"version":2'), 'newerBackup'],
    ['from another app', () => '{"habits":[]}', 'foreign'],
    ['that is not JSON', () => 'PK\u0003\u0004', 'foreign'],
    ['that is null', () => 'null', 'foreign'],
    ['that is empty', () => '', 'foreign'],
  ])('%s is refused with the reason', async (_, spoil, reason) => {
    expect(await read(spoil(await backupOf(phoneOf({ days: 'ccc' }))))).toBe(reason);
  });

  it('over 50 MB is refused unread', async () => {
    expect(
      await readBackup({ size: 50 * 1024 * 1024 + 1, text: () => Promise.reject(new Error('read')) }),
    ).toBe('tooLarge');
  });

  it.each([0, 1])(
    'interrupted at any write leaves the old data or the new (after %i earlier restores)',
    async (earlier) => {
      const incoming = await backupOf(
        phoneOf({ days: 'c'.repeat(40), journal: 'new', settings: { targetLang: 'ja' } }),
      );
      const outcomes = new Set();
      for (let write = 1; write < 20; write++) {
        const phone = phoneOf({ days: 'cv'.repeat(40), journal: 'old', takesPerDay: 1 });
        const before = await backupOf(phone);
        if (earlier) await restoreBackup(phone.records, await read(before));
        phone.store.dieAtWrite(write);
        const restored = await restoreBackup(phone.records, await read(incoming)).then(
          () => true,
          () => false,
        );
        phone.store.heal();
        expect(await backupOf(phone.relaunch())).toBe(restored ? incoming : before);
        outcomes.add(restored);
      }
      expect(outcomes.size).toBe(2);
    },
  );
});

it('erasing leaves no key behind, set-aside copies included', async () => {
  const phone = phoneOf({ days: 'ccc', journal: 'note', takesPerDay: 1 });
  await restoreBackup(phone.records, await read(await backupOf(phone)));
  phone.store.values.set('dailyword.b.streak', '{broken').set('another.app', 'kept');
  await phone.open();
  await phone.records.transaction((tx) => tx.erase());
  expect(phone.store.snapshot()).toEqual({ 'another.app': 'kept' });
  expect((await phone.data.load()).learner).toBeNull();
});

describe('format version 1, which every later version must open', () => {
  const fixture = (name) => readFileSync(`tests/fixtures/${name}`, 'utf8');

  async function expectWhole(phone) {
    const { learner } = await phone.at('2027-01-06').data.load();
    expect(learner.settings).toMatchObject({
      targetLang: 'ja',
      refLang: 'en',
      purpose: 'food',
      level: 2,
      theme: 'dark',
      reminderTime: '07:30',
    });
    expect(learner.settings.choices).toHaveLength(1);
    expect(learner.streak).toEqual({ current: 4, longest: 4, lastCompletedDate: '2027-01-06' });
    expect([...learner.days.values()].map((day) => day.status[0]).join('')).toBe('ccvccccc');
    expect(await phone.mark('2027-01-04')).toBe('flown');
    expect(await readJournal(phone.records, '2026-12-28')).toBe('Pedí un café ☕\nsin azúcar');
    const words = createWordLibrary(async (name) => readFileSync(`content/packs/${name}.pack`, 'utf8'));
    for (const { wordId, purpose } of learner.days.values())
      expect((await words.find(wordId, purpose)).id).toBe(wordId);
    expect(phone.damageReports).toBe(0);
  }

  it('as stored data', async () => {
    const phone = createPhone({ stored: JSON.parse(fixture('stored-v1.json')) });
    await expectWhole(phone);
    expect(await phone.records.transaction((tx) => tx.read(recordingsOf('2027-01')))).toMatchObject([
      { date: '2027-01-06', durationMs: 1200 },
    ]);
  });

  it('as a backup file', async () => {
    const phone = createPhone();
    await restoreBackup(phone.records, await read(fixture('backup-v1.json')));
    await expectWhole(phone);
  });
});
