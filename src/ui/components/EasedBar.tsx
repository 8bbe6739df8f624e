/** A bar that eases to its height. */

import type { JSX } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../tokens';

export interface EasedBarProps {
  height: number;
  style: StyleProp<ViewStyle>;
}

const EASING = { transitionProperty: 'height', transitionDuration: motion.quick } as const;

export function EasedBar({ height, style }: EasedBarProps): JSX.Element {
  return <Animated.View style={[style, { height }, !useReducedMotion() && EASING]} />;
}
