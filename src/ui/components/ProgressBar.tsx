/** A pill that fills from the left. */

import type { JSX } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../look';
import { radius, space } from '../tokens';

export function ProgressBar({
  value,
  max,
  label,
}: {
  value: number;
  max: number;
  label: string;
}): JSX.Element {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * value) / max}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexGrow: 1,
    minWidth: space.xxxl,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.edge,
  },
  fill: { minWidth: space.sm, height: '100%', borderRadius: radius.round, backgroundColor: palette.solid },
}));
