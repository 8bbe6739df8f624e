/** Carries the theme and language to what the browser draws: scroll bars, inputs and the page behind the app. */

import type { ThemeChoice } from '../core/records';
import { LANGUAGE_TAGS, type Language } from '../core/word';
import type { Palette } from './tokens';

export function applyLook(_theme: ThemeChoice, palette: Palette, language: Language): void {
  document.documentElement.style.colorScheme = palette.scheme;
  document.documentElement.lang = LANGUAGE_TAGS[language];
}
