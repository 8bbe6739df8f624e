/** The device's text-to-speech. */

import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechRate } from '../../core/records';
import type { Voice } from '../../core/voices';
import { logFailure } from '../log';
import { setAudioMode } from './mode';

const RATES: Record<SpeechRate, number> = { normal: 0.95, slow: 0.6 };
const VOICE_WAIT_MS = 1500;

/**
 * Reports the voices, and may do so twice: engines start late, and a browser without voices never
 * answers, so after a short wait "none" is reported until they arrive.
 */
export function findVoices(report: (voices: Voice[]) => void): void {
  const timer = setTimeout(() => report([]), VOICE_WAIT_MS);
  Speech.getAvailableVoicesAsync().then((voices) => {
    clearTimeout(timer);
    report(voices);
  }, logFailure);
}

export function stopSpeaking(): Promise<void> {
  return Speech.stop();
}

/** Resolves when the speech ends or is cut short by another. */
export async function speak(text: string, voice: Voice, rate: SpeechRate): Promise<void> {
  await Promise.all([stopSpeaking(), setAudioMode('playing')]);
  return new Promise((resolve, reject) => {
    Speech.speak(text, {
      voice: voice.identifier,
      // Android cannot parse a region, and would fall back to the device's language.
      language: Platform.OS === 'android' ? voice.language.split(/[-_]/)[0] : voice.language,
      rate: RATES[rate],
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}
