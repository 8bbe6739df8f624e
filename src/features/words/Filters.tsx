/** The word list's filters by status and level. */

import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayEntry } from '../../core/records';
import { LEVELS, type Level } from '../../core/word';
import { layout } from '../../ui/components/layout';
import { Options } from '../../ui/components/Options';
import { Text } from '../../ui/components/Text';
import { useStrings } from '../../ui/look';
import { space } from '../../ui/tokens';

export interface Filter {
  status: 'all' | 'learned' | 'open';
  level: Level | 'all';
}

export function passes(entry: DayEntry, { status, level }: Filter): boolean {
  if (level !== 'all' && entry.level !== level) return false;
  return status === 'all' || (entry.status === 'completed') === (status === 'learned');
}

export const Filters = memo(function Filters({
  filter,
  onChange,
}: {
  filter: Filter;
  onChange: (filter: Filter) => void;
}): JSX.Element {
  const strings = useStrings();
  const all = { value: 'all', label: strings.list.all } as const;
  return (
    <View style={[layout.stack, styles.filters]}>
      <Options
        compact
        name="status"
        label={strings.list.status}
        chosen={filter.status}
        onChoose={(status) => onChange({ ...filter, status })}
        options={[
          all,
          { value: 'learned', label: strings.word.learned },
          { value: 'open', label: strings.list.notYet },
        ]}
      />
      <Text variant="label" tone="soft">
        {strings.list.level}
      </Text>
      <Options
        compact
        name="level"
        label={strings.list.level}
        chosen={filter.level}
        onChoose={(level) => onChange({ ...filter, level })}
        options={[
          all,
          ...LEVELS.map((value) => ({ value, label: String(value), spoken: strings.level(value) })),
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  filters: { paddingBottom: space.lg },
});
