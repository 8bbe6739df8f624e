/** On a phone the fonts are built into the app, and the system scales text. */

import type { TextStyle } from 'react-native';
import type { Language } from '../core/word';

export function typeStyle(
  fontFamily: string | undefined,
  fontSize: number,
  leading: number,
  _maxScale?: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * leading) };
}

export async function loadTypefaces(_target: Language, _reference: Language): Promise<void> {}
