/** Carries the chosen theme to what the system draws: pickers, keyboards and the window behind the app. */

import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { ThemeChoice } from '../core/records';
import type { Language } from '../core/word';
import type { Palette } from './tokens';

export function applyLook(theme: ThemeChoice, palette: Palette, _language: Language): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  void setBackgroundColorAsync(palette.page);
}
