/** Arrangements that many screens share. */

import { StyleSheet } from 'react-native';
import { size, space } from '../tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  /** Its children move to a new line when large text leaves no room. */
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  grow: { flexGrow: 1 },
  between: { justifyContent: 'space-between' },
  stack: { gap: space.sm },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.xl },
});
