/** A labelled switch whose whole row is the target. The system's switch is too small and has a hue. */

import type { JSX } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../look';
import { radius, size } from '../tokens';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
  testID: string;
}

export function Toggle({ label, on, onChange, ...rest }: ToggleProps): JSX.Element {
  const styles = useStyles();
  return (
    <Tappable {...rest} role="switch" aria-checked={on} onPress={() => onChange(!on)} style={layout.row}>
      <Text font="strong" tone={rest.disabled ? 'soft' : 'ink'} style={layout.fill}>
        {label}
      </Text>
      <View style={[styles.track, on && styles.trackOn, rest.disabled && styles.disabled]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: size.border,
    borderColor: palette.faint,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.solid, backgroundColor: palette.solid },
  disabled: { opacity: 0.4 },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: palette.faint },
  thumbOn: { backgroundColor: palette.onSolid },
}));
