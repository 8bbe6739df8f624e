/** Keeps everything outside the app true to what is saved: the reminder, the widgets and the live activity. */

import { router } from 'expo-router';
import { useEffect } from 'react';
import { createQueue } from '../../core/queue';
import { logFailure } from '../../device/log';
import { notifier } from '../../device/reminders/notifier';
import { widgetBridge } from '../../device/widgets/widgetBridge';
import { words } from '../../storage/packAssets';
import { useLearnerStore } from '../learner/store';
import { syncReminder } from './reminders';
import { buildSnapshot } from './snapshot';

const enqueue = createQueue();
let synced: ReturnType<typeof useLearnerStore.getState> | undefined;

// Each turn reads the newest state, so a burst of changes is written once and never out of order.
async function sync(): Promise<void> {
  const state = useLearnerStore.getState();
  const { phase, learner, now, opens } = state;
  if (phase !== 'ready' || state === synced) return;
  const reopened = opens !== synced?.opens;
  synced = state;

  const syncWidgets = async (): Promise<void> =>
    widgetBridge.write(learner && (await buildSnapshot(learner, now.date, words)));
  await Promise.all([
    syncReminder(learner, reopened),
    widgetBridge.available && syncWidgets().catch(logFailure),
  ]);
}

function showToday(): void {
  if (!useLearnerStore.getState().learner) return;
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

export function useOutside(): void {
  useEffect(() => {
    // The timer lets the screen be drawn first.
    const syncSoon = (): void => void setTimeout(() => enqueue(sync));
    syncSoon();
    return useLearnerStore.subscribe(syncSoon);
  }, []);
  useEffect(() => notifier.onTap(showToday), []);
}
