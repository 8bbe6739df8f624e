/** In a browser, sizes are in rem so that they follow its text size, and a font is fetched when first used. */

import { Asset } from 'expo-asset';
import type { TextStyle } from 'react-native';
import { FONT_FILES } from './fontFiles';

for (const [family, file] of Object.entries(FONT_FILES)) {
  document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: 'swap' }));
}

export function typeStyle(
  fontFamily: string | undefined,
  fontSize: number,
  leading: number,
  maxScale?: number,
): TextStyle {
  const scaled = `${fontSize / 16}rem`;
  return {
    fontFamily: `${fontFamily ?? 'system-ui'}, sans-serif`,
    fontSize: maxScale ? `min(${scaled}, ${fontSize * maxScale}px)` : scaled,
    lineHeight: `${leading}em`,
  } as unknown as TextStyle;
}
