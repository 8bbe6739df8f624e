/** The streak and the last seven days, quietly above the word. */

import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { historyOf, markOf } from '../../core/calendar';
import { addDays, weekdayOf } from '../../core/dates';
import { DayMark } from '../../ui/components/DayMark';
import { Icon } from '../../ui/components/Icon';
import { layout } from '../../ui/components/layout';
import { Pop } from '../../ui/components/Pop';
import { Tappable } from '../../ui/components/Tappable';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { space } from '../../ui/tokens';
import { useLearner, useNow } from '../learner/store';

export function StreakStrip({ onPress }: { onPress: () => void }): JSX.Element {
  const strings = useStrings();
  const now = useNow();
  const streak = useLearner((learner) => learner.streak.current);
  const history = historyOf(
    useLearner((learner) => learner.days),
    now,
  );
  const done = markOf(now.date, history) === 'completed';
  // Only a day completed while this is on screen gets the small moment.
  const [doneOnArrival] = useState(done && now.date);
  const grew = done && doneOnArrival !== now.date;
  const week = Array.from({ length: 7 }, (_, index) => addDays(now.date, index - 6));

  return (
    <View style={[layout.fill, layout.row]}>
      <Tappable onPress={onPress} style={[layout.fill, styles.streak]}>
        <Pop active={grew}>
          <Icon name="flame" size={26} filled={done} />
        </Pop>
        <View style={layout.fill}>
          <Text testID="streak-today" variant="heading" language="en" maxScale={1.2}>
            {streak}
          </Text>
          <Text variant="small" size={12} tone="soft" maxScale={1.1}>
            {strings.today.streakDays(streak)}
          </Text>
        </View>
      </Tappable>
      {/* The calendar says the same to a screen reader, with dates. */}
      <Tappable aria-hidden tabIndex={-1} onPress={onPress} style={styles.week}>
        {week.map((date) => {
          const mark = markOf(date, history);
          return (
            <View key={date} style={styles.day}>
              <Text variant="label" size={11} maxScale={1} tone={date === now.date ? 'ink' : 'soft'}>
                {strings.dates.weekdays[weekdayOf(date)]}
              </Text>
              <Pop active={grew && date === now.date}>
                <DayMark mark={mark} diameter={16} holdPlace />
              </Pop>
            </View>
          );
        })}
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  streak: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  week: { flexDirection: 'row', alignItems: 'center' },
  day: { alignItems: 'center', gap: space.xs, width: 22 },
});
