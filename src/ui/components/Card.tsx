/** A flat surface with a thicker bottom border. */

import type { JSX } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../look';
import { radius, size, space } from '../tokens';

export function Card({ style, ...rest }: ViewProps): JSX.Element {
  return <View {...rest} style={[useStyles().card, style]} />;
}

export function Divider(): JSX.Element {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: size.border,
    borderBottomWidth: size.edge,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  divider: {
    alignSelf: 'stretch',
    height: size.border,
    borderRadius: radius.round,
    backgroundColor: palette.border,
  },
}));
