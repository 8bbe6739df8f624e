/** The device's language, as one of the app's ten. */

import { getLocales } from 'expo-localization';
import { deviceLanguage } from '../core/settings';
import type { Language } from '../core/word';

export function preferredLanguage(): Language {
  return deviceLanguage(getLocales().map((locale) => locale.languageTag)) ?? 'en';
}
