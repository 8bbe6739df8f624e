/** The palette and interface language in force, for every component below the root. */

import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import type { Language } from '../core/word';
import { CATALOGUES, type Strings } from './strings';
import { PALETTES, type Palette } from './tokens';

export const PaletteContext = createContext<Palette>(PALETTES.light);
export const LanguageContext = createContext<Language>('en');

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useStrings(): Strings {
  return CATALOGUES[useLanguage()];
}

/** Makes a hook for styles that depend on the palette. Each sheet is built once per palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheets: Partial<Record<Palette['scheme'], T>> = {};
  return function useStyles() {
    const palette = usePalette();
    return (sheets[palette.scheme] ??= StyleSheet.create(build(palette)));
  };
}
