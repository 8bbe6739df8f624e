/**
 * The root. Starting the router takes as long as all the rest, so Today is drawn once without it,
 * and the real screen takes that picture's place a moment later. Nothing imported here may import the router.
 */

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { watchClock } from '../../device/clock';
import { nextPaint } from '../../ui/nextPaint';
import { openDay } from '../learner/store';
import { TabBar } from '../shell/TabBar';
import { Today } from '../today/Today';
import { Look } from './Look';
import { close, start, useLaunch } from './store';

void SplashScreen.preventAutoHideAsync();

// A browser has no metrics until it has measured, and would draw nothing before.
const METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
const stay = (): void => {};

function FirstFrame(): JSX.Element {
  return (
    <View aria-hidden style={styles.picture}>
      <SafeAreaProvider initialMetrics={METRICS}>
        <Today onOpen={stay} />
        <TabBar route="index" onChoose={stay} />
      </SafeAreaProvider>
    </View>
  );
}

export function Launch({ loadRouter }: { loadRouter: () => Promise<ComponentType> }): JSX.Element {
  const firstFrame = useLaunch((state) => state.firstFrame);
  const started = useLaunch((state) => state.started);
  const [Router, setRouter] = useState<ComponentType | null>(null);

  useEffect(() => {
    void start();
    return close;
  }, []);
  useEffect(() => watchClock(() => void openDay(false)), []);

  useEffect(() => {
    if (!started) return;
    if (useLaunch.getState().firstFrame) SplashScreen.hide();
    void nextPaint()
      .then(loadRouter)
      .then((loaded) => setRouter(() => loaded));
  }, [started, loadRouter]);

  return (
    <Look>
      {firstFrame && <FirstFrame />}
      {Router && <Router />}
    </Look>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
