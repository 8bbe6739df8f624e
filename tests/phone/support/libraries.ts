/** Stands in for native code, and only for that: the app's own adapters run as they would on a phone. */
import { NativeModules } from 'react-native';

import { system as mockSystem } from './system';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('../../../app.json').expo },
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ identifier: 'mexican', language: 'es-MX' }],
  speak: jest.fn((_, { onDone }) => onDone()),
  stop: async () => {},
}));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => {}), RecordingPresets: {} }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (path) => ({
      async downloadAsync() {
        const { File, Paths } = jest.requireActual('expo-file-system');
        const copy = new File(Paths.cache, path.split('/').at(-1));
        copy.write(jest.requireActual('node:fs').readFileSync(path, 'utf8'));
        return { localUri: copy.uri };
      },
    }),
  },
}));
jest.mock('expo-notifications', () => {
  const permission = async () => ({ granted: mockSystem.notificationsAllowed });
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    setNotificationChannelAsync: async () => {},
    cancelAllScheduledNotificationsAsync: async () => mockSystem.pending.clear(),
    async scheduleNotificationAsync(request) {
      // The library's own parser refuses a malformed trigger. Android's native half refuses a calendar one.
      jest.requireActual('expo-notifications/build/scheduleNotificationAsync').parseTrigger(request.trigger);
      const unsupported = process.env.EXPO_OS === 'android' && request.trigger.type === 'calendar';
      if (unsupported || mockSystem.schedulingFails) throw new Error('Could not schedule');
      mockSystem.pending.set(request.identifier, request);
    },
    addNotificationResponseReceivedListener(listener) {
      mockSystem.tapListeners.add(listener);
      return { remove: () => mockSystem.tapListeners.delete(listener) };
    },
  };
});

Object.assign(globalThis.expo.modules, {
  WordPresence: {
    utcOffsetMinutes: () => mockSystem.utcOffset,
    showLive: async (content) => void (mockSystem.live = content),
    endLive: async () => void (mockSystem.live = null),
    redrawWidgetsAt: async (epochMs) => void (mockSystem.widgetAlarm = epochMs),
  },
  ExtensionStorage: {
    setString: (key, value, group) => mockSystem.sharedDefaults.set(`${group}/${key}`, value),
    remove: (key, group) => mockSystem.sharedDefaults.delete(`${group}/${key}`),
    reloadWidget: () => (mockSystem.widgetReloads += 1),
  },
});

NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 160, height: 160 }],
  drawWidgetById: (trees, widgetName) => (mockSystem.widgetTrees[widgetName] = trees),
};

for (const name of ['RNCDatePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  NativeModules[name] = {};
NativeModules.RNCTimePicker = {
  open: async () => ({ action: 'timeSetAction', timestamp: mockSystem.pickedTime, utcOffset: 0 }),
};
