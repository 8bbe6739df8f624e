/** Touch feedback. A device without it loses nothing. */

import * as Haptics from 'expo-haptics';
import { logFailure } from './log';

export function feelSuccess(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logFailure);
}

export function feelStart(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(logFailure);
}
