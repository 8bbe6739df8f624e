/** How a day went, as a shape. A missed day is only a quiet dot. */

import type { JSX } from 'react';
import { View } from 'react-native';
import type { Mark } from '../../core/calendar';
import { themedStyles } from '../look';
import { radius, size, space } from '../tokens';
import { Text } from './Text';

interface DayMarkProps {
  mark: Mark;
  diameter: number;
  /** The day of the month, set inside. */
  day?: number;
  /** Draws a faint disc for a day before the start, so that a row of marks has no holes. */
  holdPlace?: boolean;
}

export function DayMark({ mark, diameter, day, holdPlace }: DayMarkProps): JSX.Element {
  const styles = useStyles();
  const lived = mark === 'late' || mark === 'viewed' || mark === 'open';
  return (
    <View
      style={[
        styles.disc,
        { width: diameter, height: diameter },
        (lived || mark === 'completed') && styles[mark],
        holdPlace && mark === 'beforeStart' && styles.place,
      ]}
    >
      {day && (
        <Text
          variant="button"
          language="en"
          maxScale={1.3}
          tone={mark === 'completed' ? 'onSolid' : lived ? 'ink' : 'soft'}
        >
          {day}
        </Text>
      )}
      {(mark === 'missed' || mark === 'flown') && (
        <View style={[styles[mark], day !== undefined && styles.underNumber]} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  place: { backgroundColor: palette.border },
  completed: { backgroundColor: palette.solid },
  late: { borderWidth: size.border, borderColor: palette.faint, backgroundColor: palette.edge },
  viewed: { borderWidth: size.border, borderColor: palette.ink },
  open: { borderWidth: size.border, borderColor: palette.faint, borderStyle: 'dashed' },
  missed: { width: 5, height: 5, borderRadius: radius.round, backgroundColor: palette.faint },
  flown: { width: space.md, height: size.border, backgroundColor: palette.faint },
  underNumber: { position: 'absolute', bottom: 1 },
}));
