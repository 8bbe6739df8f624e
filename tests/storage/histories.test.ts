/** Random lives, played through the real storage layer and through a naive model, must agree at every step. */

import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, momentAt } from '../../src/core/dates';
import { naiveLearner } from '../support/naiveLearner';
import { createPhone, smallPlan } from '../support/phone';

const HOUR_MS = 3_600_000;
const COURSE = { targetLang: 'es', refLang: 'en', purpose: 'travel', level: 1 };

const weighted = (...choices) => fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));

function steps(length, calm) {
  const step = fc.record({
    hours: weighted(
      [10 * calm, fc.constant(24)],
      [3, fc.integer({ min: 0, max: 50 })],
      [1, fc.integer({ min: -120, max: 200 })],
    ),
    zone: weighted(
      [3 * calm, fc.constant(null)],
      [1, fc.constantFrom(-600, -480, -300, 0, 60, 330, 540, 780)],
    ),
    action: weighted(
      [8 * calm, fc.constant({ kind: 'complete', back: 0 })],
      [2, fc.record({ kind: fc.constant('complete'), back: fc.integer({ min: -2, max: 4 }) })],
      [2, fc.record({ kind: fc.constant('open'), viewing: fc.boolean() })],
      [
        1,
        fc.record({
          kind: fc.constant('change'),
          change: fc.constantFrom(
            { purpose: 'travel' },
            { purpose: 'food' },
            { targetLang: 'ja' },
            { targetLang: 'es' },
          ),
        }),
      ],
      [
        1,
        fc.oneof(
          fc.record({ kind: fc.constant('level'), level: fc.integer({ min: 1, max: 5 }) }),
          fc.constant({ kind: 'restart', level: 1 }),
        ),
      ],
    ),
    // An action makes at most four writes.
    dieAtWrite: weighted([5, fc.constant(0)], [1, fc.integer({ min: 1, max: 4 })]),
  });
  return fc.array(step, { minLength: length, maxLength: length });
}

function perform(data, action, now) {
  if (action.kind === 'complete') return data.complete(addDays(now.date, -action.back));
  if (action.kind === 'open') return data.open(action.viewing);
  if (action.kind === 'change') return data.change(action.change);
  return action.kind === 'level' ? data.chooseLevel(action.level) : data.restartTopic();
}

function follow(model, action, now, { settingsSaved, daysSaved }) {
  if (settingsSaved && action.kind === 'change') model.change(action.change);
  if (settingsSaved && action.level) model.choose(action.kind, action.level);
  if (!daysSaved) return;
  model.open(now);
  if (action.viewing) model.view(now);
  if (action.kind === 'complete') model.complete(addDays(now.date, -action.back), now);
}

const facts = (days, idOf) => [...days].map(([date, day]) => `${date} ${idOf(day)} ${day.status}`).join('\n');

async function live(life, wordsPerLevel) {
  const plans = { travel: smallPlan('travel', wordsPerLevel), food: smallPlan('food', wordsPerLevel) };
  const planOf = (purpose) => plans[purpose];
  const phone = await createPhone({ planOf }).onboard(COURSE);
  const model = naiveLearner(COURSE, planOf);
  model.open(phone.now);

  for (const [index, { hours, zone, action, dieAtWrite }] of life.entries()) {
    const now = (phone.now = momentAt(
      Date.parse(phone.now.instant) + hours * HOUR_MS,
      zone ?? phone.now.utcOffset,
    ));
    const settingsBefore = phone.store.values.get('dailyword.a.settings');
    if (dieAtWrite) phone.store.dieAtWrite(dieAtWrite);
    const result = await perform(phone.data, action, now).catch((error) => error);
    const failed = result instanceof Error;
    if (failed) expect([result.fault, dieAtWrite > 0]).toEqual(['write', true]);
    follow(model, action, now, {
      settingsSaved: phone.store.values.get('dailyword.a.settings') !== settingsBefore,
      daysSaved: !failed,
    });

    phone.store.heal();
    const { learner } = dieAtWrite ? await phone.relaunch().data.load() : result;
    expect(learner.streak).toMatchObject(model.streak(now));
    expect(learner.days.get(now.date)?.wordId).toBe(model.days.get(now.date)?.id);
    if (life.length - index < 100)
      expect(facts(learner.days, (day) => day.wordId)).toBe(facts(model.days, (day) => day.id));
  }

  const { progress, streak } = await phone.relaunch().open();
  expect(JSON.parse(phone.store.values.get('dailyword.a.progress')).data).toEqual(progress);
  expect(JSON.parse(phone.store.values.get('dailyword.a.streak')).data).toEqual(streak);
  expect(phone.damageReports).toBe(0);
  return model.days.size;
}

it('agrees with the model through short, turbulent lives', async () => {
  await fc.assert(
    fc.asyncProperty(steps(60, 1), async (life) => void (await live(life, 3))),
    { seed: 20270106, numRuns: 150 },
  );
});

it.each([1, 2])('agrees with the model through five years (seed %i)', async (seed) => {
  const [life] = fc.sample(steps(1826, 12), { seed, numRuns: 1, unbiased: true });
  expect(await live(life, 366)).toBeGreaterThan(1500);
});
