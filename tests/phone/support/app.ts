/** The whole app, rendered from its routes on a phone whose clock the test sets. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { createElement } from 'react';
import { AppState } from 'react-native';

import { Launch } from '../../../src/features/launch/Launch';
import { useLaunch } from '../../../src/features/launch/store';
import { useLearnerStore } from '../../../src/features/learner/store';
import { notify } from '../../../src/features/shell/notices';
import { storedSample } from '../../../tools/samples/history';
import { packOnDisk } from '../../../tools/samples/packFiles';
import { resetSystem } from './system';

const appStateListeners = new Set();

beforeEach(async () => {
  jest.useFakeTimers();
  resetSystem();
  await AsyncStorage.clear();
  useLearnerStore.setState({ phase: 'loading', learner: null });
  useLaunch.setState(useLaunch.getInitialState());
  notify(null);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function planned(index, purpose = 'travel') {
  const pack = packOnDisk(purpose);
  return pack.word(pack.plan[index].id);
}

export async function settle(milliseconds = 100) {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(milliseconds / 3));
}

/** With no sample, this is a fresh install. */
export async function launch(sample, at = '2027-01-06T08:00Z', initialUrl = '/') {
  jest.setSystemTime(new Date(at));
  if (sample) await AsyncStorage.multiSet(Object.entries(storedSample({ last: '2027-01-06', ...sample })));
  const wrapper = ({ children }) => createElement(Launch, { loadRouter: async () => () => children });
  renderRouter('./app', { initialUrl, wrapper });
  await settle(600);
}

export async function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await settle();
}

export async function returnAt(instant) {
  await setAppState('background');
  jest.setSystemTime(new Date(instant));
  await setAppState('active');
}

export async function tap(...testIds) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await settle();
  }
}

export async function deleteAllData() {
  await tap('tab-settings', 'delete-all');
  fireEvent.changeText(screen.getByTestId('delete-input'), 'DELETE');
  await tap('confirm');
}
