/** Loudness over time, as bars that ease to their heights. */

import type { JSX } from 'react';
import { View } from 'react-native';
import { EasedBar } from '../../ui/components/EasedBar';
import { themedStyles } from '../../ui/look';
import { radius } from '../../ui/tokens';

const HEIGHT = 44;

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
  return (
    <View aria-hidden testID={testID} style={styles.waveform}>
      {bars.map((bar, index) => (
        <EasedBar
          key={index}
          height={Math.max(4, (bar * HEIGHT) / 100)}
          style={[styles.bar, faint && styles.faint]}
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
