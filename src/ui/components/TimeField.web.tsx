/** The browser's own time input, since the phone's picker draws nothing here. */

import type { JSX } from 'react';
import { usePalette } from '../look';
import { radius, size, space } from '../tokens';
import type { TimeFieldProps } from './TimeField';

export function TimeField({ label, time, onChange }: TimeFieldProps): JSX.Element {
  const palette = usePalette();
  return (
    <input
      type="time"
      data-testid="reminder-time"
      aria-label={label}
      defaultValue={time}
      // A half-typed time arrives as an empty value.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        boxSizing: 'border-box',
        maxWidth: '100%',
        minHeight: size.touch,
        padding: `0 ${space.md}px`,
        border: `${size.border}px solid ${palette.edge}`,
        borderRadius: radius.md,
        background: palette.card,
        color: palette.ink,
        font: '1rem Fredoka-SemiBold, sans-serif',
      }}
    />
  );
}
