/** Anything flat that can be tapped: large enough for a thumb, and shaded while pressed. */

import type { JSX } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../look';
import { radius, size } from '../tokens';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export function Tappable({ style, ...rest }: TappableProps): JSX.Element {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center', borderRadius: radius.sm },
  pressed: { backgroundColor: palette.wash },
}));
