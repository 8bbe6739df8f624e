/** The real storage layer on a phone whose clock, zone and disk the test controls. */

import { historyOf, markOf } from '../../src/core/calendar';
import { momentAt } from '../../src/core/dates';
import { newSettings } from '../../src/core/settings';
import { createLearnerData } from '../../src/storage/learnerData';
import { createRecordStore } from '../../src/storage/recordStore';
import { memoryStore } from './memoryStore';

/** A small plan: `perLevel` words in each level, of which every third is shared by all purposes. */
export function smallPlan(purpose, perLevel = 3) {
  return Array.from({ length: 5 * perLevel }, (_, index) => ({
    id: `${index % 3 === 2 ? 'shared' : purpose}-${index + 1}`,
    level: Math.floor(index / perLevel) + 1,
    seq: index + 1,
  }));
}

function offsetIn(timeZone, epochMs) {
  const wallClock = new Date(epochMs).toLocaleString('sv', { timeZone }).replace(' ', 'T');
  return Math.round((Date.parse(`${wallClock}Z`) - epochMs) / 60_000);
}

export function createPhone({ stored = {}, planOf = smallPlan } = {}) {
  const phone = {
    store: memoryStore(stored),
    now: momentAt(Date.parse('2027-01-06T09:00Z'), 0),
    damageReports: 0,
    planOf,
    /** Starts the app afresh on the same storage. */
    relaunch() {
      phone.records = createRecordStore(phone.store, () => (phone.damageReports += 1));
      phone.data = createLearnerData({
        records: phone.records,
        clock: () => phone.now,
        loadPlan: async (purpose) => phone.planOf(purpose),
        logFailure: () => {},
      });
      return phone;
    },
    /** Sets the wall clock, such as `2027-01-09 09:00`, in a named zone. */
    at(wallClock, timeZone = 'UTC') {
      const asUtc = Date.parse(
        `${wallClock.length > 10 ? wallClock.replace(' ', 'T') : `${wallClock}T09:00`}Z`,
      );
      const offset = offsetIn(timeZone, asUtc - offsetIn(timeZone, asUtc) * 60_000);
      phone.now = momentAt(asUtc - offset * 60_000, offset);
      return phone;
    },
    async onboard(course = {}) {
      const settings = newSettings(
        { targetLang: 'es', refLang: 'en', purpose: 'travel', level: 1, ...course },
        phone.now.date,
      );
      await phone.data.onboard(settings);
      return phone;
    },
    open: async () => (await phone.data.open(true)).learner,
    async word() {
      return (await phone.open()).days.get(phone.now.date)?.wordId;
    },
    complete: async (date = phone.now.date) => (await phone.data.complete(date)).learner,
    async mark(date) {
      return markOf(date, historyOf((await phone.data.load()).learner.days, phone.now));
    },
  };
  return phone.relaunch();
}
