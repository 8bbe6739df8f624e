/** Loudness over time, as bars that ease to their heights. */

import type { JSX } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { themedStyles } from '../../ui/look';
import { motion, radius } from '../../ui/tokens';

const HEIGHT = 44;
const EASING = { transitionProperty: 'height', transitionDuration: motion.quick } as const;

export function Waveform({
  bars,
  faint,
  testID,
}: {
  bars: number[];
  faint?: boolean;
  testID: string;
}): JSX.Element {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <View aria-hidden testID={testID} style={styles.waveform}>
      {bars.map((bar, index) => (
        <Animated.View
          key={index}
          style={[
            styles.bar,
            faint && styles.faint,
            { height: Math.max(4, (bar * HEIGHT) / 100) },
            !still && EASING,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  waveform: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', height: HEIGHT },
  bar: { width: 4, borderRadius: radius.round, backgroundColor: palette.solid },
  faint: { backgroundColor: palette.faint },
}));
