/** The same easing from public/index.html's styles, which keeps Reanimated out of the browser build. */

import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { EasedBarProps } from './EasedBar';

export function EasedBar({ height, style }: EasedBarProps): JSX.Element {
  return <div className="eased" style={{ ...(StyleSheet.flatten(style) as object), height }} />;
}
