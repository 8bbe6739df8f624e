import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { faceOn } from '../../src/core/snapshot';
import { packOnDisk } from '../../tools/samples/packFiles';
import { deleteAllData, launch, planned, returnAt, setAppState, settle, tap } from './support/app';
import { system } from './support/system';

/** What a widget would show on a date, from wherever this platform's widgets read the snapshot. */
async function widgetOn(date) {
  const json =
    Platform.OS === 'ios'
      ? system.sharedDefaults.get('group.app.dailyword/snapshot')
      : await AsyncStorage.getItem('dailyword.widget');
  return faceOn(JSON.parse(json ?? 'null'), date);
}

const spanish = (index, purpose) => planned(index, purpose).forms.es.text;

it('shows the new word when the day changes and the app is opened', async () => {
  await launch({ days: 'v' });
  expect(await widgetOn('2027-01-06')).toMatchObject({ wordText: spanish(0), status: 'viewed' });
  const redraws = () => (Platform.OS === 'ios' ? system.widgetReloads : system.widgetTrees.SmallWord);
  const before = redraws();
  await returnAt('2027-01-07T08:00Z');
  expect(await widgetOn('2027-01-07')).toMatchObject({ wordText: spanish(1), status: 'viewed' });
  expect(redraws()).not.toEqual(before);
});

it('shows tomorrow’s word, not done, before the app is opened, and opening serves that word', async () => {
  await launch({ days: 'v' });
  await tap('mark-learned');
  expect(await widgetOn('2027-01-06')).toMatchObject({ wordText: spanish(0), caption: 'Learned' });
  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-09T07:00Z'));
  await settle(60_000);
  expect(await widgetOn('2027-01-09')).toMatchObject({ wordText: spanish(1), status: 'assigned' });
  await setAppState('active');
  expect(screen.getByTestId('word')).toHaveTextContent(spanish(1));
});

it.each([
  ['purpose', 'food', () => spanish(0, 'food')],
  ['level', '2', () => spanish(366)],
  ['targetLang', 'th', () => planned(1).forms.th.text],
])('follows a change of %s made the evening before', async (field, value, expected) => {
  await launch({ days: 'c' }, '2027-01-06T22:00Z');
  await tap('tab-settings', `setting-${field}`, `choice-${value}`, 'confirm');
  expect((await widgetOn('2027-01-07')).wordText).toBe(expected());
  await returnAt('2027-01-07T07:00Z');
  await tap('tab-today');
  expect(screen.getByTestId('word')).toHaveTextContent(expected());
});

it('shows no word once the topic has none left', async () => {
  const count = packOnDisk('travel').plan.filter(({ level }) => level === 5).length;
  await launch({ days: 'c'.repeat(count), settings: { level: 5 } });
  expect(await widgetOn('2027-01-06')).toBeDefined();
  expect(await widgetOn('2027-01-07')).toBeUndefined();
});

describe('the live activity', () => {
  it('asks until the day is learned, and ends at local midnight', async () => {
    system.utcOffset = 120;
    await launch({ days: 'v' });
    expect(system.live).toBeNull();
    await tap('tab-settings', 'live-activity');
    const midnight = Date.parse('2027-01-07T00:00+02:00');
    expect(system.live).toMatchObject({ word: spanish(0), prompt: 'Done today?', endsAt: midnight });
    await tap('tab-today', 'mark-learned');
    expect(system.live).toBeNull();
  });

  it('is renewed at each open, with that day’s word', async () => {
    await launch({ days: 'v', settings: { liveActivityOn: true } });
    system.live = null;
    await returnAt('2027-01-06T17:00Z');
    expect(system.live.word).toBe(spanish(0));
    await returnAt('2027-01-07T07:00Z');
    expect(system.live.word).toBe(spanish(1));
    await tap('tab-settings', 'live-activity');
    expect(system.live).toBeNull();
  });
});

it('Delete all data clears the widgets and the live activity', async () => {
  await launch({ days: 'v', settings: { liveActivityOn: true } });
  expect(system.live).not.toBeNull();
  await deleteAllData();
  expect([await widgetOn('2027-01-06'), system.live, await AsyncStorage.getAllKeys()]).toEqual([
    undefined,
    null,
    [],
  ]);
});
