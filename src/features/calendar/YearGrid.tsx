/** A year at a glance. With the years listed above it, any month is at most three taps away. */

import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { markOf, weeksOf, type History, type Mark } from '../../core/calendar';
import { addMonths, dateParts, monthOf, type Month } from '../../core/dates';
import { Options } from '../../ui/components/Options';
import { Tappable } from '../../ui/components/Tappable';
import { Text } from '../../ui/components/Text';
import { usePalette, useStrings } from '../../ui/look';
import { monthName, monthTitle } from '../../ui/strings/dates';
import { space } from '../../ui/tokens';

interface YearGridProps {
  month: Month;
  history: History;
  firstWeekday: number;
  onChoose: (month: Month) => void;
}

/** Each kind of day is one path of round dots, so a year costs a few dozen nodes rather than 365. */
function MiniMonth({ month, history, firstWeekday }: Omit<YearGridProps, 'onChoose'>): JSX.Element {
  const palette = usePalette();
  const days = weeksOf(month, firstWeekday).flatMap((week, row) =>
    week.flatMap((date, column) =>
      date ? { mark: markOf(date, history), dot: `M${column * 10 + 5} ${row * 10 + 5}h0` } : [],
    ),
  );
  const layers: [Mark[], string, number][] = [
    [['future', 'beforeStart'], palette.edge, 2.5],
    [['missed', 'flown'], palette.faint, 3],
    [['late'], palette.faint, 8],
    [['completed', 'viewed', 'open'], palette.solid, 8],
    [['viewed', 'open'], palette.card, 5.5],
  ];
  return (
    <Svg width={77} height={66} viewBox="0 0 70 60" aria-hidden>
      {layers.map(([marks, color, width], index) => {
        const dots = days.filter(({ mark }) => marks.includes(mark)).map(({ dot }) => dot);
        return (
          dots.length > 0 && (
            <Path key={index} d={dots.join('')} stroke={color} strokeWidth={width} strokeLinecap="round" />
          )
        );
      })}
    </Svg>
  );
}

export function YearGrid({ month: shown, history, firstWeekday, onChoose }: YearGridProps): JSX.Element {
  const strings = useStrings();
  const [year, setYear] = useState(dateParts(shown).year);
  const firstYear = dateParts(history.start).year;
  const years = Array.from(
    { length: dateParts(history.now.date).year - firstYear + 1 },
    (_, index) => firstYear + index,
  );
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  return (
    <View style={styles.year}>
      {years.length > 1 && (
        <Options
          compact
          name="year"
          label={strings.calendar.year}
          options={years.map((value) => ({ value, label: String(value) }))}
          chosen={year}
          onChoose={setYear}
        />
      )}
      <View style={styles.months}>
        {months.map((month) => {
          const lived = month >= monthOf(history.start) && month <= monthOf(history.now.date);
          return (
            <Tappable
              key={month}
              testID={`month-${month}`}
              aria-label={monthTitle(strings, month)}
              disabled={!lived}
              onPress={() => onChoose(month)}
              style={styles.month}
            >
              <Text variant="label" tone={lived ? 'ink' : 'soft'} maxScale={1.2}>
                {monthName(strings, month)}
              </Text>
              <MiniMonth month={month} history={history} firstWeekday={firstWeekday} />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  year: { gap: space.sm, paddingHorizontal: space.sm },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '33.33%', alignItems: 'center', gap: 2, paddingVertical: space.xs },
});
