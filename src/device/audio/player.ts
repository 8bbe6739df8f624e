/** Plays a take. */

import { createAudioPlayer } from 'expo-audio';
import { setAudioMode } from './mode';

/** How long past its length a take may run before it counts as unplayable. */
const GRACE_MS = 3000;

/** Resolves when the take ends or the signal stops it. */
export async function playAudio(uri: string, durationMs: number, signal: AbortSignal): Promise<void> {
  await setAudioMode('playing');
  if (signal.aborted) return;
  // Without this option iOS closes the audio session just after a take, cutting off the speech that follows.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      timer = setTimeout(() => reject(new Error('The take did not finish playing')), durationMs + GRACE_MS);
      signal.addEventListener('abort', () => resolve());
      player.addListener('playbackStatusUpdate', (status) => {
        if (status.didJustFinish) resolve();
      });
      player.play();
    });
  } finally {
    clearTimeout(timer);
    player.pause();
    player.remove();
    // `remove` alone leaves Android's decoder open, and after a few dozen nothing plays.
    player.release();
  }
}
