/** A text field. It uses the system's font, because a learner may type any character. */

import type { JSX, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { themedStyles, usePalette } from '../look';
import { radius, size, space } from '../tokens';
import { typeStyle } from '../typeStyle';

export function Field({
  label,
  style,
  ...rest
}: TextInputProps & { label: string; ref?: Ref<TextInput> }): JSX.Element {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.soft}
      cursorColor={palette.ink}
      selectionColor={palette.faint}
      keyboardAppearance={palette.scheme}
      {...rest}
      style={[typeStyle(undefined, 16, rest.multiline ? 1.6 : 1.3), useStyles().field, style]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  field: {
    minHeight: space.xxxl,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: palette.edge,
    backgroundColor: palette.card,
    color: palette.ink,
  },
}));
