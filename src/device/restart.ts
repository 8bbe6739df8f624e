/** Starts the JavaScript and the native modules afresh. */

import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

export async function restart(): Promise<void> {
  // Android reloads through the current activity, and has none until it is in front.
  if (AppState.currentState !== 'active') {
    await new Promise<void>((resolve) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') return;
        subscription.remove();
        resolve();
      });
    });
  }
  await reloadAppAsync();
}
