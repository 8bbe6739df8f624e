/** On a phone, "downloading" a bundled asset only finds it, or unpacks it from the APK. */

import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function assetText(module: number): Promise<string> {
  const asset = await Asset.fromModule(module).downloadAsync();
  return new File(asset.localUri!).text();
}
