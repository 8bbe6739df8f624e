/** Lets its content swell gently into place, once, when it appears. */

import type { JSX, ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../tokens';

const SWELL = {
  from: { opacity: 0.3, transform: [{ scale: 0.6 }] },
  '65%': { opacity: 1, transform: [{ scale: 1.15 }] },
  to: { opacity: 1, transform: [{ scale: 1 }] },
};

export function Pop({ active, children }: { active: boolean; children: ReactNode }): JSX.Element {
  const moving = !useReducedMotion() && active;
  return (
    <Animated.View style={moving && { animationName: SWELL, animationDuration: motion.calm }}>
      {children}
    </Animated.View>
  );
}
