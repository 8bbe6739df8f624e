/** Rules for recorded takes, and the bars drawn for a take and for the reference. */

import type { LocalDate } from './dates';
import type { Recording } from './records';
import type { Form, Language } from './word';

export const MAX_TAKE_MS = 10_000;
export const MIN_TAKE_MS = 300;
const TAKES_PER_DAY = 3;
export const BAR_COUNT = 32;

const SILENCE_DB = -55;
const TOP = 99;

/** Recordings stay in the order they were made, so the oldest is the first whatever the clock said. */
export function addTake(recordings: Recording[], take: Recording): Recording[] {
  const surplus = takesOn(recordings, take.date).slice(0, -(TAKES_PER_DAY - 1));
  return [...recordings.filter((one) => !surplus.includes(one)), take];
}

export function takesOn(recordings: Recording[], date: LocalDate): Recording[] {
  return recordings.filter((one) => one.date === date);
}

/** Metering samples, in dB, as a fixed number of bars. */
export function meteredBars(decibels: number[]): number[] {
  return Array.from({ length: BAR_COUNT }, (_, bar) => {
    const from = Math.floor((bar * decibels.length) / BAR_COUNT);
    const to = Math.max(from + 1, Math.floor(((bar + 1) * decibels.length) / BAR_COUNT));
    const peak = Math.min(0, Math.max(SILENCE_DB, ...decibels.slice(from, to).filter(Number.isFinite)));
    return Math.round(TOP * (1 - peak / SILENCE_DB));
  });
}

/** One weight per syllable: 1 where it is stressed, or where the language marks no stress. */
function syllableWeights(language: Language, { romanisation }: Form): number[] {
  if (language === 'yue' || language === 'th') return romanisation.split(/[ -]/).map(() => 1);
  const symbols = romanisation.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const vowel = { ja: /[aiueo]/g, zh: /[aeiou]+/g, ko: /eo|eu|ae|oe|ui|[aeiou]/g }[language as string];
  const nuclei = [
    ...symbols.matchAll(vowel ?? /ˈ?[^ˈaeiouyɑɐæɛəɪɔʊʌʏøœ]*[aeiouyɑɐæɛəɪɔʊʌʏøœ](?:[ɪʊʏ]|ːɐ)?/g),
  ];
  const hasStress = symbols.includes('ˈ');
  return nuclei.map(([syllable]) => (!hasStress || syllable.startsWith('ˈ') ? 1 : 0.55));
}

/** Speech engines hand over no audio, so the reference is drawn as one swell per syllable. */
export function guideBars(language: Language, form: Form): number[] {
  const weights = syllableWeights(language, form);
  const count = Math.max(1, weights.length);
  return Array.from({ length: BAR_COUNT }, (_, bar) => {
    const position = ((bar + 0.5) / BAR_COUNT) * count;
    return Math.round(TOP * (weights[Math.floor(position)] ?? 1) * Math.sin(Math.PI * (position % 1)));
  });
}
