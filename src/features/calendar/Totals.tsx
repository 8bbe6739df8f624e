/** The current streak, the longest, and the words learned. */

import { useMemo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { countLearned } from '../../core/day';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { space } from '../../ui/tokens';
import { useLearner } from '../learner/store';

export function Totals(): JSX.Element {
  const { calendar: strings } = useStrings();
  const { current, longest } = useLearner((learner) => learner.streak);
  const days = useLearner((learner) => learner.days);
  const learned = useMemo(() => countLearned(days), [days]);
  const totals = [
    { testID: 'streak-current', label: strings.current, value: current },
    { testID: 'streak-longest', label: strings.longest, value: longest },
    { testID: 'learned-total', label: strings.total, value: learned },
  ];
  return (
    <Card style={styles.totals}>
      {totals.map(({ testID, label, value }) => (
        <View key={testID} accessible style={styles.total}>
          <Text testID={testID} variant="display" size={28} maxScale={1.1} language="en" centered>
            {value}
          </Text>
          <Text variant="small" tone="soft" maxScale={1.2} centered>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.md },
  total: { flex: 1 },
});
