/** expo-notifications throws as it loads in Expo Go on Android, so it is only loaded in the app's own build. */

import { isRunningInExpoGo } from 'expo';
import type * as Real from './expoNotifier';
import { noNotifier } from './noNotifier';
import type { Notifier } from './scheduler';

export const canRemind = !isRunningInExpoGo();

// eslint-disable-next-line @typescript-eslint/no-require-imports
const load = (): typeof Real => require('./expoNotifier');

export const notifier: Notifier = canRemind ? load().expoNotifier : noNotifier;
