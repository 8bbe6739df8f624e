/** Records one take at a time, with its loudness, and never leaves the microphone on. */

import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { MAX_TAKE_MS } from '../../core/takes';
import { feelStart } from '../haptics';
import { logFailure } from '../log';
import { setAudioMode } from './mode';

export const TAKE_EXTENSION = Platform.OS === 'web' ? 'webm' : 'm4a';

const OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const POLL_MS = 50;

export interface RawTake {
  uri: string;
  durationMs: number;
  decibels: number[];
}

type RecorderOutcome = RawTake | 'denied' | 'failed';

export interface Recorder {
  /** Null while nothing is being recorded. */
  live: Omit<RawTake, 'uri'> | null;
  /** Resolves when the take ends: by `stop`, at the time limit, or on leaving the screen or the app. */
  record(): Promise<RecorderOutcome | 'busy'>;
  stop(): void;
}

export function useRecorder(): Recorder {
  const recorder = useAudioRecorder(OPTIONS);
  const [live, setLive] = useState<Recorder['live']>(null);
  const session = useRef<{ stopped: boolean; finish?: () => void } | null>(null);
  const [stop] = useState(() => (): void => {
    if (!session.current) return;
    session.current.stopped = true;
    session.current.finish?.();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      // The permission dialog also backgrounds the app, before anything is being recorded.
      if (state === 'background' && session.current?.finish) stop();
    });
    return () => subscription.remove();
  }, [stop]);
  // A layout effect, so that this runs before expo-audio releases the recorder.
  useLayoutEffect(() => stop, [stop]);

  function capture(own: NonNullable<typeof session.current>): Promise<RecorderOutcome> {
    return new Promise((resolve, reject) => {
      const take = { durationMs: 0, decibels: [] as number[] };
      const poll = (): boolean => {
        const { durationMillis, metering, isRecording } = recorder.getStatus();
        // The duration is reset by stopping, so the last reading is kept.
        take.durationMs = Math.min(MAX_TAKE_MS, Math.max(take.durationMs, Math.round(durationMillis)));
        take.decibels = [...take.decibels, metering ?? -160];
        setLive({ ...take });
        return isRecording && take.durationMs < MAX_TAKE_MS;
      };
      recorder.record();
      const timer = setInterval(() => poll() || stop(), POLL_MS);
      own.finish = () => {
        own.finish = undefined;
        clearInterval(timer);
        poll();
        const file = recorder.uri;
        recorder.stop().then(() => {
          // A phone names its file up front, and may have released the recorder by now. A browser names it at the end.
          const uri = Platform.OS === 'web' ? recorder.uri : file;
          resolve(uri ? { ...take, uri } : 'failed');
        }, reject);
      };
      setLive({ ...take });
      if (own.stopped) stop();
    });
  }

  async function record(): Promise<RecorderOutcome | 'busy'> {
    if (session.current) return 'busy';
    const own = { stopped: false };
    session.current = own;
    try {
      if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
      await setAudioMode('recording');
      await recorder.prepareToRecordAsync();
      // iOS silences haptics once recording has begun.
      feelStart();
      return await capture(own);
    } catch (error) {
      logFailure(error);
      return 'failed';
    } finally {
      await setAudioMode('playing').catch(logFailure);
      session.current = null;
      setLive(null);
    }
  }

  return { live, record, stop };
}
