import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { deleteAllData, launch, planned, returnAt, settle, tap } from './support/app';
import { ringsWithin, system } from './support/system';

const reminded = (reminderTime = '09:00') => ({ days: 'v', settings: { reminderOn: true, reminderTime } });
const onboard = () => tap('choice-es', 'next', 'next', 'choice-travel', 'next', 'next', 'finish');

it('onboarding sets one reminder a day at nine', async () => {
  await launch();
  await onboard();
  expect(ringsWithin(2)).toEqual(['01-06 09:00', '01-07 09:00']);
  expect([...system.pending.values()]).toMatchObject([{ content: { title: "Today's word is waiting" } }]);
});

it('a refusal still finishes onboarding, with the reminder off', async () => {
  system.notificationsAllowed = false;
  await launch();
  await onboard();
  expect(screen.getByTestId('word')).toHaveTextContent(planned(0).forms.es.text);
  await tap('tab-settings');
  expect(screen.getByTestId('reminder')).not.toBeChecked();
  expect(ringsWithin(2)).toEqual([]);
});

it.each(['08:02', '09:00'])('a completed day is silent at %s, and three unopened days ring', async (time) => {
  await launch(reminded(time));
  await tap('mark-learned');
  expect(ringsWithin(4)).toEqual(['01-07', '01-08', '01-09'].map((date) => `${date} ${time}`));
  expect(system.pending.size).toBeLessThanOrEqual(64);
});

it('the next open brings back the reminder that repeats without end', async () => {
  await launch(reminded());
  await tap('mark-learned');
  await returnAt('2027-01-07T07:00Z');
  expect(ringsWithin(100)).toHaveLength(100);
});

it('after a change of zone it rings by the new wall clock', async () => {
  await launch(reminded('20:00'));
  await tap('mark-learned');
  system.utcOffset = 9 * 60;
  await settle(16_000);
  expect(ringsWithin(2)).toEqual(['01-07 20:00']);
});

it('it speaks the new interface language', async () => {
  await launch(reminded());
  await tap('tab-settings', 'setting-refLang', 'choice-de', 'confirm');
  expect([...system.pending.values()]).toMatchObject([
    { content: { title: expect.stringContaining('Wort') } },
  ]);
});

it('the picker moves it, and the toggle stops it', async () => {
  system.pickedTime = Date.parse('2027-01-01T19:30Z');
  await launch(reminded());
  await tap('tab-settings');
  if (Platform.OS === 'android') await tap('reminder-time');
  else
    fireEvent(screen.getByTestId('reminder-time'), 'change', {
      nativeEvent: { timestamp: system.pickedTime },
    });
  await settle();
  expect(ringsWithin(1)).toEqual(['01-06 19:30']);
  await tap('reminder');
  expect(ringsWithin(1)).toEqual([]);
});

it.each([
  ['withdrawn permission', { notificationsAllowed: false }, /not allowed/, 0],
  ['a failed schedule', { schedulingFails: true }, /could not be set/, 1],
])('%s shows the toggle off at the next open', async (_, change, notice, logged) => {
  const log = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await launch(reminded(), undefined, '/settings');
  expect(screen.getByTestId('reminder')).toBeChecked();
  Object.assign(system, change);
  await returnAt('2027-01-06T08:30Z');
  expect(screen.getByTestId('reminder')).not.toBeChecked();
  expect(screen.getByTestId('notice')).toHaveTextContent(notice);
  expect(log).toHaveBeenCalledTimes(logged);
  log.mockRestore();
});

it('a tap on it opens Today', async () => {
  await launch(reminded(), undefined, '/calendar');
  await tap('day-2027-01-06');
  act(() => system.tapListeners.forEach((listener) => listener()));
  await settle();
  expect(screen).toHavePathname('/');
});

it('Delete all data removes it', async () => {
  await launch(reminded());
  expect(system.pending.size).toBe(1);
  await deleteAllData();
  expect(system.pending.size).toBe(0);
});
