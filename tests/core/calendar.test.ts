import * as fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { weekdaysFrom, weeksOf } from '../../src/core/calendar';
import { addDays, addMonths, datesOf, isLocalDate, momentAt, weekdayOf } from '../../src/core/dates';

afterEach(() => vi.unstubAllEnvs());

describe('a month', () => {
  it('has 31 different days in October and 30 in November, as Berlin leaves summer time', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const different = (month) => new Set(weeksOf(month, 1).flat().filter(Boolean)).size;
    expect([different('2027-10'), different('2027-11')]).toEqual([31, 30]);
  });

  it('puts Sunday 1 August last in a Monday week and first in a Sunday week', () => {
    expect(weeksOf('2027-08', 1)[0].indexOf('2027-08-01')).toBe(6);
    expect(weeksOf('2027-08', 0)[0].indexOf('2027-08-01')).toBe(0);
  });

  it('lists each of its days once, in order, under its own weekday', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 1200 }),
      fc.integer({ min: 0, max: 6 }),
      (offset, first) => {
        const month = addMonths('2000-01', offset);
        const weeks = weeksOf(month, first);
        const dates = weeks.flat().filter(Boolean);
        expect(dates).toEqual(datesOf(month));
        expect(addDays(dates.at(-1), 1)).toBe(`${addMonths(month, 1)}-01`);
        for (const week of weeks)
          week.forEach((date, column) => date && expect(weekdayOf(date)).toBe(weekdaysFrom(first)[column]));
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('a date', () => {
  it('comes from the instant and the offset alone', () => {
    expect(momentAt(Date.parse('2027-01-05T18:30Z'), 330)).toMatchObject({
      date: '2027-01-06',
      time: '00:00',
    });
    expect(momentAt(Date.parse('2027-01-06T09:59Z'), -600)).toMatchObject({
      date: '2027-01-05',
      time: '23:59',
    });
  });

  it('must exist', () => {
    const texts = [
      '2028-02-29',
      '2027-12-31',
      '2027-02-29',
      '2027-04-31',
      '2027-13-01',
      '2027-1-6',
      '٢٠٢٧-٠١-٠٦',
      '',
    ];
    expect(texts.filter(isLocalDate)).toEqual(['2028-02-29', '2027-12-31']);
  });
});
