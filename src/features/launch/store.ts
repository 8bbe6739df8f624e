/** The start of the app: opening the day, and whether Today's first frame is on show. */

import { getLinkingURL, parse } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { restart } from '../../device/restart';
import { words } from '../../storage/packAssets';
import { SETTINGS } from '../../storage/recordTypes';
import { loadTypefaces } from '../../ui/typeStyle';
import { records } from '../learner/data';
import { openDay, useLearnerStore } from '../learner/store';

/** A phone attaches the router's screens a frame or two after React has drawn them. */
const OVERLAP_MS = 100;

export const useLaunch = create(() => ({ started: false, firstFrame: false, closed: false }));

async function loadLearnersTypefaces(): Promise<void> {
  const { targetLang, refLang } = await records.transaction((tx) => tx.read(SETTINGS));
  if (targetLang && refLang) await loadTypefaces(targetLang, refLang);
}

export async function start(): Promise<void> {
  // expo-speech shuts its engine down with Android's activity, and never starts it again.
  if (Platform.OS === 'android' && useLaunch.getState().closed) return restart();
  const url = getLinkingURL();
  const onToday = !url || !parse(url).path;
  // A failure here comes up again on the real screens, which say what to do about it.
  const typefaces = Promise.allSettled([loadLearnersTypefaces()]);
  await openDay(onToday);
  const { learner, now } = useLearnerStore.getState();
  const entry = onToday ? learner?.days.get(now.date) : undefined;
  if (entry) await Promise.allSettled([typefaces, words.load(entry.purpose)]);
  useLaunch.setState({ started: true, firstFrame: !!entry });
}

/** Android can destroy the activity, on Back or a change of text size, and keep this JavaScript for the next one. */
export function close(): void {
  useLaunch.setState({ started: false, firstFrame: false, closed: true });
}

/** Called once the router has drawn its first screen. */
export function handOver(): void {
  const remove = (): void => useLaunch.setState({ firstFrame: false });
  SplashScreen.hide();
  if (Platform.OS === 'web') remove();
  else setTimeout(remove, OVERLAP_MS);
}
