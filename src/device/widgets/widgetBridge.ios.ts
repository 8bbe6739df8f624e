/** Hands the snapshot to the widget extension through the App Group's shared defaults. */

import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';
import { createBridge } from './bridge';

export const widgetBridge = createBridge(async (snapshot) => {
  const storage = new ExtensionStorage(`group.${Constants.expoConfig?.ios?.bundleIdentifier}`);
  if (snapshot) storage.set('snapshot', JSON.stringify(snapshot));
  else storage.remove('snapshot');
  ExtensionStorage.reloadWidget();
});
