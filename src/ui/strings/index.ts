/** The interface in all ten languages. A string missing from one fails the type check. */

import type { Language } from '../../core/word';
import { de } from './de';
import { en, type Strings } from './en';
import { es } from './es';
import { fr } from './fr';
import { ja } from './ja';
import { ko } from './ko';
import { pt } from './pt';
import { th } from './th';
import { yue } from './yue';
import { zh } from './zh';

export type { Strings };

export const CATALOGUES: Record<Language, Strings> = { en, zh, yue, es, fr, th, ja, ko, de, pt };
