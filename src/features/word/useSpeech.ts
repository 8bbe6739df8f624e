/** Speech in one language, if the device has a voice for it. */

import { useEffect } from 'react';
import { create } from 'zustand';
import type { SpeechRate } from '../../core/records';
import { chooseVoice, type Voice } from '../../core/voices';
import type { Language } from '../../core/word';
import { findVoices, speak } from '../../device/audio/speech';
import { useLearner, useLearnerStore } from '../learner/store';
import { attempt } from '../shell/notices';

const useVoices = create<{ voices: Voice[] | null }>(() => ({ voices: null }));

export interface Speech {
  state: 'looking' | 'ready' | 'missing';
  rate: SpeechRate;
  /** Resolves when the speech is over; false if it failed. */
  say(text: string, rate?: SpeechRate): Promise<boolean>;
}

export function useSpeech(language: Language): Speech {
  const voices = useVoices((state) => state.voices);
  const usualRate = useLearner(({ settings }) => settings.ttsRate);
  const opens = useLearnerStore((state) => state.opens);
  const voice = voices && chooseVoice(language, voices);

  // The learner may come back from installing a voice.
  useEffect(() => findVoices((found) => useVoices.setState({ voices: found })), [opens]);

  return {
    state: voice ? 'ready' : voices ? 'missing' : 'looking',
    rate: usualRate,
    say: async (text, rate = usualRate) =>
      !!voice && attempt(() => speak(text, voice, rate), 'playbackFailed'),
  };
}
