import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readJournal, saveJournal } from '../../src/storage/journalData';
import { storedSample } from '../../tools/samples/history';
import { createPhone } from '../support/phone';

const key = (name) => `dailyword.a.${name}`;
const STORED = storedSample({
  last: '2027-01-05',
  days: 'c'.repeat(20),
  journal: 'a {curly} "quoted" note',
  settings: { theme: 'dark' },
});
const phoneWith = (changes) => createPhone({ stored: { ...STORED, ...changes } });
const setAside = (phone) =>
  [...phone.store.values].filter(([name]) => name.includes('.damaged.')).map(([, value]) => value);

describe('damaged data', () => {
  it('is copied aside, reported once, and read as far as it goes', async () => {
    const property = fc.asyncProperty(
      fc.integer({ min: 0, max: STORED[key('days')].length - 1 }),
      async (length) => {
        const cut = STORED[key('days')].slice(0, length);
        const phone = phoneWith({ [key('days')]: cut });
        const { learner } = await phone.data.load();
        expect(learner.days.size).toBe(cut.split('}').length - 1);
        expect((await phone.relaunch().complete()).streak.longest).toBeGreaterThanOrEqual(20);
        expect([setAside(phone), phone.damageReports]).toEqual([[cut], 1]);
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 40 });
  });

  it('in one day costs only that day', async () => {
    const phone = phoneWith({
      [key('days')]: STORED[key('days')].replace('"date":"2026-12-25"', '"date":"25 Dec"'),
    });
    expect((await phone.open()).streak).toMatchObject({ current: 11, longest: 20 });
  });

  it.each(['{broken', 'null', '[]', '{"version":1,"data":"text"}', ''])(
    'as settings (%j) is not a fresh install',
    async (raw) => {
      const phone = phoneWith({ [key('settings')]: raw });
      const learner = await phone.open();
      expect(learner.settings).toMatchObject({ targetLang: 'es', refLang: 'en', purpose: 'travel' });
      expect(learner.streak.current).toBe(20);
      expect(setAside(phone)).toEqual([raw]);
    },
  );

  it('keeps the settings that can still be read', async () => {
    const phone = phoneWith({ [key('settings')]: STORED[key('settings')].slice(0, -30) });
    expect((await phone.open()).settings.theme).toBe('dark');
  });

  it('in a month of journal keeps the entries before the cut', async () => {
    const phone = phoneWith({ [key('journal.2027-01')]: STORED[key('journal.2027-01')].slice(0, -20) });
    await saveJournal(phone.records, '2027-01-06', 'new', phone.now);
    expect(await readJournal(phone.relaunch().records, '2027-01-04')).toBe('a {curly} "quoted" note');
    expect(setAside(phone)).toHaveLength(1);
  });

  it('is not written over until its copy is safe', async () => {
    const phone = phoneWith({ [key('days')]: '{broken' });
    phone.store.failWhen = (name) => name.includes('.damaged.');
    await expect(phone.open()).rejects.toMatchObject({ fault: 'write' });
    expect(phone.store.values.get(key('days'))).toBe('{broken');
    phone.store.heal();
    await phone.open();
    expect(setAside(phone)).toEqual(['{broken']);
  });
});

it.each(['settings', 'days', 'progress', 'streak'])(
  'nothing is written when %s comes from a newer version',
  async (name) => {
    const phone = phoneWith({ [key(name)]: '{"version":2,"data":{"shape":"unknown"}}' });
    await expect(phone.complete()).rejects.toMatchObject({ fault: 'newer' });
    await expect(phone.onboard()).rejects.toMatchObject({ fault: 'newer' });
    expect(phone.store.writes).toBe(0);
  },
);

it('a failed read is not a fresh install', async () => {
  const phone = phoneWith({});
  phone.store.getItem = () => Promise.reject(new Error('locked'));
  await expect(phone.onboard()).rejects.toMatchObject({ fault: 'read' });
  expect(phone.store.writes).toBe(0);
});

it('a failed write that iOS keeps in its cache is not read back as saved', async () => {
  const phone = phoneWith({});
  await phone.open();
  phone.store.setItem = async (name, value) => {
    phone.store.values.set(name, value);
    throw new Error('disk full');
  };
  await expect(phone.complete()).rejects.toMatchObject({ fault: 'write' });
  expect((await phone.data.load()).learner.days.get('2027-01-06').status).toBe('viewed');
});

it('opening the app reads no journal and no recordings', async () => {
  const phone = phoneWith({});
  await phone.open();
  expect(new Set(phone.store.reads.filter((name) => name.startsWith(key(''))))).toEqual(
    new Set(['settings', 'days', 'progress', 'streak'].map(key)),
  );
});

it('no value nears Android’s 2 MB limit after five full years', () => {
  const stored = storedSample({
    last: '2027-01-05',
    days: 'c'.repeat(1826),
    journal: '語'.repeat(500),
    takesPerDay: 3,
  });
  expect(Math.max(...Object.values(stored).map((value) => Buffer.byteLength(value)))).toBeLessThan(700_000);
});
