import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { addDays, momentAt } from '../../src/core/dates';
import { assignToday } from '../../src/core/day';
import { newSettings } from '../../src/core/settings';
import { PURPOSES } from '../../src/core/word';
import { formatPack, parsePack } from '../../src/storage/pack';
import { createWordLibrary } from '../../src/storage/wordLibrary';
import { packOnDisk } from '../../tools/samples/packFiles';

it.each(PURPOSES)('1,826 days of %s give 1,826 different words, with levels rising', (purpose) => {
  const { plan } = packOnDisk(purpose);
  const learner = { settings: newSettings({ targetLang: 'es', refLang: 'en', purpose, level: 1 }, '2027-01-06'), days: new Map(), progress: [] };
  for (let day = 0; day < 1826; day++) {
    learner.days = assignToday(learner, plan, momentAt(Date.parse(addDays('2027-01-06', day)), 0));
  }
  const levels = [...learner.days.values()].map((entry) => entry.level);
  expect(new Set([...learner.days.values()].map((entry) => entry.wordId)).size).toBe(1826);
  expect(levels).toEqual(levels.toSorted());
  expect([levels[0], levels[365], levels[366], levels.at(-1)]).toEqual([1, 1, 2, 5]);
});

it('a pack read line by line is the same as one parsed whole', () => {
  const whole = JSON.parse(readFileSync('content/packs/food.pack', 'utf8'));
  const pack = packOnDisk('food');
  expect(pack.plan.map(({ id }) => pack.word(id))).toEqual(whole);
  expect(pack.plan.map(({ id }) => pack.forms(id))).toEqual(whole.map(({ forms }) => forms));
  expect(pack.forms('no_such_word.n')).toBeUndefined();
  expect(pack.plan).toEqual(whole.map(({ id, level, seq }) => ({ id, level, seq })));
});

it('a pack that did not arrive whole is an error, not a finished topic', () => {
  expect(() => parsePack(readFileSync('content/packs/food.pack', 'utf8').slice(0, 5000))).toThrow('incomplete');
  expect(() => parsePack('<!doctype html>')).toThrow('incomplete');
});

describe('the word library', () => {
  function library(failures = 0) {
    const packs = { travel: ['ticket.n'], food: ['moved.n'], retired: ['dropped.n'] };
    const loads = [];
    const words = createWordLibrary(async (name) => {
      if (loads.push(name) <= failures) throw new Error('busy');
      return formatPack((packs[name] ?? []).map((id) => ({ id, level: 1, seq: 1 })));
    });
    return { words, loads };
  }

  it('loads one pack, once, for a word that is in it', async () => {
    const { words, loads } = library();
    await Promise.all([words.find('ticket.n', 'travel'), words.load('travel')]);
    expect(loads).toEqual(['travel']);
  });

  it('finds a word that was moved or retired, and gives up on an unknown one', async () => {
    const { words } = library();
    const found = await Promise.all(['moved.n', 'dropped.n', 'unknown.n'].map((id) => words.find(id, 'travel')));
    expect(found.map((word) => word?.id)).toEqual(['moved.n', 'dropped.n', undefined]);
  });

  it('tries again after a failed load', async () => {
    const { words } = library(1);
    await expect(words.load('travel')).rejects.toThrow('busy');
    expect((await words.load('travel')).plan).toHaveLength(1);
  });
});
