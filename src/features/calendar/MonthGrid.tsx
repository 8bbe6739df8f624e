/** One month of marks. A sideways swipe turns the month. */

import { router } from 'expo-router';
import { useMemo, type JSX } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { markOf, weekdaysFrom, weeksOf, type History } from '../../core/calendar';
import { dateParts, type LocalDate, type Month } from '../../core/dates';
import { DayMark } from '../../ui/components/DayMark';
import { layout } from '../../ui/components/layout';
import { Tappable } from '../../ui/components/Tappable';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { dayTitle } from '../../ui/strings/dates';
import { space } from '../../ui/tokens';

const SWIPE_START = 16;
const SWIPE_DISTANCE = 48;

interface MonthGridProps {
  month: Month;
  history: History;
  firstWeekday: number;
  onTurn: (by: 1 | -1) => void;
}

function Day({ date, history }: { date: LocalDate; history: History }): JSX.Element {
  const strings = useStrings();
  const mark = markOf(date, history);
  return (
    <Tappable
      testID={`day-${date}`}
      aria-label={`${dayTitle(strings, date)}, ${strings.calendar.marks[mark]}`}
      disabled={mark === 'future' || mark === 'beforeStart'}
      onPress={() => router.navigate(`/day/${date}`)}
      style={styles.cell}
    >
      <DayMark mark={mark} diameter={36} day={dateParts(date).day} />
    </Tappable>
  );
}

export function MonthGrid({ month, history, firstWeekday, onTurn }: MonthGridProps): JSX.Element {
  const strings = useStrings();
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(SWIPE_START, 2 * Math.abs(dy)),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_, { dx }) => Math.abs(dx) > SWIPE_DISTANCE && onTurn(dx < 0 ? 1 : -1),
      }),
    [onTurn],
  );
  return (
    <View testID="month-grid" {...swipe.panHandlers} style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdaysFrom(firstWeekday).map((weekday) => (
          <Text key={weekday} variant="label" tone="soft" maxScale={1.3} centered style={layout.fill}>
            {strings.dates.weekdays[weekday]}
          </Text>
        ))}
      </View>
      {weeksOf(month, firstWeekday).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) =>
            date ? (
              <Day key={column} date={date} history={history} />
            ) : (
              <View key={column} style={layout.fill} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.xs, userSelect: 'none' },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
});
