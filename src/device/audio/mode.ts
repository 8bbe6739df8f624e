/** iOS resets every field left out of an audio mode, so the whole mode is set in one place. */

import { setAudioModeAsync } from 'expo-audio';

export function setAudioMode(mode: 'playing' | 'recording'): Promise<void> {
  // A learner who taps Play wants sound, whatever the silent switch says.
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: mode === 'recording',
    interruptionMode: 'mixWithOthers',
  });
}
