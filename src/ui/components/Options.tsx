/** One choice from a few: as full rows with a tick, or as a compact line of chips. */

import type { JSX } from 'react';
import { View } from 'react-native';
import type { Language } from '../../core/word';
import { themedStyles } from '../look';
import { radius, size, space } from '../tokens';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
  /** The label's language, where it is not the interface's. */
  language?: Language;
  /** What a screen reader says, where the label alone is too short. */
  spoken?: string;
}

interface OptionsProps<T> {
  label: string;
  options: Option<T>[];
  chosen: T | undefined;
  onChoose: (value: T) => void;
  /** Each option's testID is this, a hyphen and its value. */
  name?: string;
  compact?: boolean;
}

export function Options<T extends string | number>({
  label,
  options,
  chosen,
  onChoose,
  name = 'choice',
  compact,
}: OptionsProps<T>): JSX.Element {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={compact ? styles.chips : layout.stack}>
      {options.map((option) => {
        const checked = option.value === chosen;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={checked}
            aria-label={option.spoken}
            testID={`${name}-${option.value}`}
            onPress={() => onChoose(option.value)}
            style={[styles.option, compact ? styles.chip : styles.row, checked && styles.checked]}
          >
            <View style={!compact && layout.fill}>
              <Text
                variant={compact ? 'button' : 'heading'}
                language={option.language}
                tone={compact && !checked ? 'soft' : 'ink'}
                centered={compact}
              >
                {option.label}
              </Text>
              {option.detail && (
                <Text variant="small" tone="soft">
                  {option.detail}
                </Text>
              )}
            </View>
            {checked && !compact && <Icon name="check" />}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  option: {
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  checked: { borderColor: palette.ink },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.option,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: size.edge,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  chip: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm },
}));
