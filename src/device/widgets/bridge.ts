/** The way to everything outside the app: the widgets and the live activity. */

import type { WidgetSnapshot } from '../../core/snapshot';
import { endOf } from '../clock';
import { wordPresence } from '../nativeModule';

export interface WidgetBridge {
  /** False in the browser and in Expo Go. */
  available: boolean;
  /** Redraws the widgets, and starts, renews or ends the live activity. Null clears them all. */
  write(snapshot: WidgetSnapshot | null): Promise<void>;
}

/** Keep in step with `scheme` in app.json and with targets/widget. */
export const TODAY_URL = 'dailyword:///';

async function updateLive(snapshot: WidgetSnapshot | null): Promise<void> {
  const today = snapshot?.faces[0];
  if (!snapshot?.livePrompt || !today?.wordText || today.status === 'completed')
    return wordPresence?.endLive();
  return wordPresence?.showLive({
    word: today.wordText,
    translation: today.translation,
    prompt: snapshot.livePrompt,
    staleText: snapshot.staleText,
    language: snapshot.targetLang,
    endsAt: endOf(today.date),
    url: TODAY_URL,
  });
}

export function createBridge(
  updateWidgets: (snapshot: WidgetSnapshot | null) => Promise<void>,
): WidgetBridge {
  return {
    available: wordPresence !== null,
    async write(snapshot) {
      if (wordPresence) await Promise.all([updateWidgets(snapshot), updateLive(snapshot)]);
    },
  };
}
