import { describe, expect, it } from 'vitest';
import { countLearned } from '../../src/core/day';
import { createPhone } from '../support/phone';

async function completed(zone, ...times) {
  const phone = await createPhone().at(times[0], zone).onboard();
  for (const time of times) await phone.at(time, zone).complete();
  return phone;
}
const streak = async (phone) => (await phone.open()).streak;

describe('the streak', () => {
  it('holds through a today that is not yet completed, and ends after a missed day', async () => {
    const phone = await completed('UTC', '2027-01-04', '2027-01-05');
    expect(await streak(phone.at('2027-01-06'))).toEqual({
      current: 2,
      longest: 2,
      lastCompletedDate: '2027-01-05',
    });
    expect(await streak(phone.at('2027-01-07'))).toMatchObject({ current: 0, longest: 2 });
  });

  it('starts again after a skipped day, which shows as missed', async () => {
    const phone = await completed('UTC', '2027-01-04', '2027-01-05', '2027-01-06', '2027-01-08');
    expect(await streak(phone)).toMatchObject({ current: 1, longest: 3 });
    expect(await phone.mark('2027-01-07')).toBe('missed');
  });

  it('is not restored by a late mark, though the word counts as learned', async () => {
    const phone = await completed('UTC', '2027-01-04');
    await phone.at('2027-01-05').open();
    await phone.at('2027-01-06').complete();
    const learner = await phone.complete('2027-01-05');
    expect(learner.streak).toMatchObject({ current: 1, longest: 1 });
    expect(countLearned(learner.days)).toBe(3);
    expect(await phone.mark('2027-01-05')).toBe('late');
  });

  it('runs across the change to summer time', async () => {
    const phone = await completed(
      'Europe/Berlin',
      '2027-03-27 23:30',
      '2027-03-28 23:30',
      '2027-03-29 00:10',
    );
    expect((await streak(phone)).current).toBe(3);
  });

  it('keeps a late evening on time after a change of zone', async () => {
    const phone = await completed('America/New_York', '2027-01-10 23:30');
    expect((await streak(phone.at('2027-01-11 05:40', 'Europe/Berlin'))).current).toBe(1);
    expect(await phone.mark('2027-01-10')).toBe('completed');
  });
});

describe('flying over the date line', () => {
  it('westward shows the word of the date already lived, and consumes none', async () => {
    const phone = await completed('Asia/Tokyo', '2027-01-09', '2027-01-10');
    const learner = await phone.at('2027-01-09 20:00', 'Pacific/Honolulu').open();
    expect(await phone.word()).toBe('travel-1');
    expect(learner.streak.current).toBe(2);
    expect(learner.days.size).toBe(2);
    expect(learner.progress[0].nextSeq).toBe(3);
  });

  it.each(['09:00', '21:30'])('eastward forgives the lost date (arriving at %s)', async (time) => {
    const phone = await completed('America/Los_Angeles', '2027-02-16');
    phone.at(`2027-02-18 ${time}`, 'Pacific/Auckland');
    expect((await streak(phone)).current).toBe(1);
    expect((await phone.complete()).streak.current).toBe(2);
    expect(await phone.mark('2027-02-17')).toBe('flown');
    expect((await streak(phone.at('2027-02-18 20:00', 'America/Los_Angeles'))).current).toBe(2);
  });

  it.each([
    ['a shorter jump', '2027-02-18', 'Europe/Berlin'],
    ['two lost dates', '2027-02-19', 'Pacific/Auckland'],
  ])('does not forgive %s', async (_, date, zone) => {
    const phone = await completed('America/Los_Angeles', '2027-02-16');
    expect((await phone.at(date, zone).complete()).streak.current).toBe(1);
    expect(await phone.mark('2027-02-17')).toBe('missed');
  });
});

describe('a wrong clock', () => {
  it('leaves an entry in the future that blocks nothing', async () => {
    const phone = await completed('UTC', '2027-01-05', '2031-06-01', '2027-01-06');
    const learner = await phone.open();
    expect(learner.streak.current).toBe(2);
    expect([...learner.days.keys()]).toContain('2031-06-01');
    expect(await phone.mark('2031-06-01')).toBe('future');
    expect(await phone.at('2027-01-07').word()).toBe('travel-4');
  });

  it('at onboarding does not hide the real days from the calendar', async () => {
    const phone = await completed('UTC', '2030-01-01', '2027-01-05', '2027-01-07');
    const marks = await Promise.all(['04', '05', '06'].map((day) => phone.mark(`2027-01-${day}`)));
    expect(marks).toEqual(['beforeStart', 'completed', 'missed']);
  });
});
