/** Android draws widgets from JavaScript, also with the app closed, so the snapshot waits in storage. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';
import type { WidgetSnapshot } from '../../core/snapshot';
import { endOf, readClock } from '../clock';
import { wordPresence } from '../nativeModule';
import { WIDGET_NAMES, drawWidget } from './androidWidget';
import { createBridge } from './bridge';

const SNAPSHOT_KEY = 'dailyword.widget';

async function draw(info: WidgetInfo): Promise<ReturnType<typeof drawWidget>> {
  const snapshot = await AsyncStorage.getItem(SNAPSHOT_KEY)
    .then((raw): WidgetSnapshot | null => JSON.parse(raw ?? 'null'))
    .catch(() => null);
  const { date } = readClock();
  // Widgets have no midnight trigger of their own, and alarms do not survive a restart: each drawing sets the next.
  await wordPresence?.redrawWidgetsAt(endOf(date));
  return drawWidget(info, snapshot, date);
}

registerWidgetTaskHandler(async ({ widgetInfo, widgetAction, renderWidget }) => {
  if (widgetAction !== 'WIDGET_DELETED') renderWidget(await draw(widgetInfo));
});

export const widgetBridge = createBridge(async (snapshot) => {
  await (snapshot
    ? AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot))
    : AsyncStorage.removeItem(SNAPSHOT_KEY));
  await Promise.all(
    WIDGET_NAMES.map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget: draw })),
  );
});
