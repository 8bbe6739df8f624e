import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { launch, setAppState } from './support/app';

it('Android alone reloads when a new activity meets the old JavaScript, once it is in front', async () => {
  const reload = (globalThis.expo.reloadAppAsync = jest.fn(async () => {}));
  await launch({ days: 'v' });
  await setAppState('background');
  act(() => screen.unmount());

  await launch();
  expect(reload).not.toHaveBeenCalled();
  await setAppState('active');
  expect(reload).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
