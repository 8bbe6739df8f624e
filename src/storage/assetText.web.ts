/** In a browser, an asset comes from the app's own origin. */

import { Asset } from 'expo-asset';

export async function assetText(module: number): Promise<string> {
  return (await fetch(Asset.fromModule(module).uri)).text();
}
