/** All text goes through here, so that each language gets its own font, glyph shapes and line height. */

import type { JSX } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { SCRIPT_FAMILIES, typefaceFor, type TextRole } from '../../core/typesetting';
import { LANGUAGE_TAGS, type Language } from '../../core/word';
import { useLanguage, usePalette } from '../look';
import { typeStyle } from '../typeStyle';

const VARIANTS = {
  display: { font: 'heading', size: 32, leading: 1.2, maxScale: 1.4 },
  title: { font: 'heading', size: 24, leading: 1.25, maxScale: 1.5 },
  heading: { font: 'heading', size: 19, leading: 1.3, maxScale: 1.7 },
  button: { font: 'heading', size: 16, leading: 1.3 },
  label: { font: 'heading', size: 13, leading: 1.35 },
  word: { font: 'word', size: 24, leading: 1.25 },
  lead: { font: 'text', size: 19, leading: 1.45 },
  body: { font: 'text', size: 16, leading: 1.5 },
  small: { font: 'text', size: 13, leading: 1.4 },
  phonetic: { font: 'phonetic', size: 19, leading: 1.5 },
  // What a learner types can hold any character, so it takes the system's font.
  typed: { size: 16, leading: 1.6 },
} satisfies Record<string, Variant>;

interface Variant {
  font?: TextRole;
  size: number;
  leading: number;
  maxScale?: number;
}

export interface TextProps extends NativeTextProps, Partial<Omit<Variant, 'leading'>> {
  variant?: keyof typeof VARIANTS;
  /** The interface language, unless given. */
  language?: Language;
  tone?: 'ink' | 'soft' | 'onSolid';
  centered?: boolean;
  /** Makes it a heading for screen readers. */
  rank?: 1 | 2;
}

/** Thai stacks two marks above a letter and one below. */
function leastLeading(language: Language): number {
  if (language === 'th') return 1.7;
  return SCRIPT_FAMILIES[language] ? 1.45 : 0;
}

export function Text({
  variant = 'body',
  language,
  tone = 'ink',
  centered,
  rank,
  font,
  size,
  maxScale,
  style,
  ...rest
}: TextProps): JSX.Element {
  const palette = usePalette();
  const interfaceLanguage = useLanguage();
  const base: Variant = VARIANTS[variant];
  const shown = language ?? interfaceLanguage;
  const role = font ?? base.font;
  const scale = maxScale ?? base.maxScale;
  const leading = Math.max(base.leading, role === 'phonetic' ? 0 : leastLeading(shown));
  return (
    <NativeText
      {...rest}
      {...(rank && { role: 'heading', 'aria-level': rank })}
      // The page has the interface language already, and react-native-web is slow over each tag.
      {...(shown !== interfaceLanguage && { lang: LANGUAGE_TAGS[shown] })}
      accessibilityLanguage={LANGUAGE_TAGS[shown]}
      maxFontSizeMultiplier={scale}
      style={[
        typeStyle(role && typefaceFor(shown, role), size ?? base.size, leading, scale),
        { color: palette[tone], maxWidth: '100%' },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
