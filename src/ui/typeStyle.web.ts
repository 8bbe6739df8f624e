/** In a browser, sizes are in rem so that they follow its text size, and a font is fetched when first used. */

import { Asset } from 'expo-asset';
import type { TextStyle } from 'react-native';
import { typefaceFor } from '../core/typesetting';
import type { Language } from '../core/word';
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

/** Fetches Today's fonts ahead, so that the word is never first drawn in another language's glyphs. */
export async function loadTypefaces(target: Language, reference: Language): Promise<void> {
  const families = [
    ...(['word', 'text', 'strong', 'phonetic'] as const).map((role) => typefaceFor(target, role)),
    ...(['heading', 'text', 'strong'] as const).map((role) => typefaceFor(reference, role)),
  ];
  await Promise.all(
    [...document.fonts].filter(({ family }) => families.includes(family)).map((face) => face.load()),
  );
}
