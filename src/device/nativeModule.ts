/** The local native module in modules/word-presence. It is null in the browser and in Expo Go. */

import { requireOptionalNativeModule } from 'expo';

interface LiveContent {
  word: string;
  translation: string;
  prompt: string;
  staleText: string;
  language: string;
  /** Local midnight, in milliseconds since 1970. */
  endsAt: number;
  url: string;
}

interface WordPresence {
  utcOffsetMinutes(): number;
  showLive(content: LiveContent): Promise<void>;
  endLive(): Promise<void>;
  /** Android only: iOS widgets have a timeline. */
  redrawWidgetsAt(epochMs: number): Promise<void>;
}

export const wordPresence = requireOptionalNativeModule<WordPresence>('WordPresence');
