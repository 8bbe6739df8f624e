/** The calendar tab: the totals, and a month or a year of marks. */

import { useMemo, useState, type JSX } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { historyOf, type Mark } from '../../core/calendar';
import { addMonths, monthOf, type Month } from '../../core/dates';
import { firstWeekday } from '../../device/week';
import { Card } from '../../ui/components/Card';
import { DayMark } from '../../ui/components/DayMark';
import { Icon } from '../../ui/components/Icon';
import { IconButton } from '../../ui/components/IconButton';
import { layout } from '../../ui/components/layout';
import { Screen } from '../../ui/components/Screen';
import { Tappable } from '../../ui/components/Tappable';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { monthTitle } from '../../ui/strings/dates';
import { size, space } from '../../ui/tokens';
import { useLearner, useNow } from '../learner/store';
import { MonthGrid } from './MonthGrid';
import { Totals } from './Totals';
import { YearGrid } from './YearGrid';

const LEGEND: Mark[] = ['completed', 'late', 'viewed', 'missed'];
const NARROWEST_CARD = 7 * size.touch + 2 * size.border;

export function CalendarScreen(): JSX.Element {
  const strings = useStrings();
  const now = useNow();
  const days = useLearner((learner) => learner.days);
  const history = useMemo(() => historyOf(days, now), [days, now]);
  // Null follows the present month across midnight.
  const [chosen, setChosen] = useState<Month | null>(null);
  const [showingYear, setShowingYear] = useState(false);
  const [first, last] = [monthOf(history.start), monthOf(now.date)];
  const month = chosen && chosen >= first && chosen < last ? chosen : last;
  const grid = { month, history, firstWeekday: firstWeekday() };
  // On a narrow phone the card takes from the page's padding, so that each day stays large enough to tap.
  const marginHorizontal = Math.min(0, (useWindowDimensions().width - NARROWEST_CARD) / 2 - space.xl);

  function show(target: Month): void {
    if (target >= first) setChosen(target < last ? target : null);
    setShowingYear(false);
  }
  const turn = (by: 1 | -1): void => show(addMonths(month, by));

  return (
    <Screen aboveTabs title={strings.tabs.calendar}>
      <Totals />
      <Card style={[styles.card, { marginHorizontal }]}>
        <View style={styles.controls}>
          {!showingYear && (
            <IconButton
              testID="month-previous"
              icon="back"
              label={strings.calendar.previous}
              disabled={month <= first}
              onPress={() => turn(-1)}
            />
          )}
          <Tappable
            testID="month-title"
            aria-expanded={showingYear}
            onPress={() => setShowingYear(!showingYear)}
            style={[layout.fill, layout.row]}
          >
            <Text variant="heading" maxScale={1.2} centered style={styles.title}>
              {showingYear ? strings.calendar.year : monthTitle(strings, month)}
            </Text>
            <Icon name={showingYear ? 'up' : 'down'} tone="soft" size={18} />
          </Tappable>
          {!showingYear && (
            <IconButton
              testID="month-next"
              icon="forward"
              label={strings.calendar.next}
              disabled={month >= last}
              onPress={() => turn(1)}
            />
          )}
        </View>
        {showingYear ? <YearGrid {...grid} onChoose={show} /> : <MonthGrid {...grid} onTurn={turn} />}
      </Card>
      <View style={[layout.wrap, styles.legend]}>
        {LEGEND.map((mark) => (
          <View key={mark} style={styles.key}>
            <DayMark mark={mark} diameter={14} />
            <Text variant="small" tone="soft" style={styles.title}>
              {strings.calendar.marks[mark]}
            </Text>
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: 0, paddingVertical: space.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
  legend: { paddingHorizontal: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6, minWidth: '45%', maxWidth: '100%' },
});
