/** Local notifications through expo-notifications. No push token is ever asked for. */

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { dateParts, timeParts } from '../../core/dates';
import type { Reminder } from '../../core/reminders';
import { instantOf } from '../clock';
import type { Notifier, ReminderText } from './scheduler';

const channelId = 'reminders';

function triggerFor({ time, date }: Reminder): Notifications.NotificationTriggerInput {
  const { DAILY, DATE, CALENDAR } = Notifications.SchedulableTriggerInputTypes;
  if (!date) return { type: DAILY, channelId, ...timeParts(time) };
  // Android has no calendar trigger. On iOS only that one follows the wall clock into another zone.
  if (Platform.OS === 'android') return { type: DATE, channelId, date: instantOf(date, time) };
  return { type: CALENDAR, repeats: false, ...dateParts(date), ...timeParts(time) };
}

/** Android 13 shows the permission question only once a channel exists. */
async function nameChannel({ channel }: ReminderText): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: channel,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const expoNotifier: Notifier = {
  async permission(ask) {
    if (ask) await nameChannel(ask);
    const { granted } = await (ask
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    return granted ? 'granted' : 'denied';
  },
  async replace(reminders, text) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (reminders.length > 0) await nameChannel(text);
    for (const reminder of reminders) {
      await Notifications.scheduleNotificationAsync({
        identifier: `reminder-${reminder.date ?? 'daily'}`,
        content: { title: text.message, sound: 'default' },
        trigger: triggerFor(reminder),
      });
    }
  },
  onTap(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
