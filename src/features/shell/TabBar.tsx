/** The bar that leads to the four tabs. */

import type { JSX } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/components/Icon';
import { layout } from '../../ui/components/layout';
import { Tappable } from '../../ui/components/Tappable';
import { Text } from '../../ui/components/Text';
import { themedStyles, useStrings } from '../../ui/look';
import { radius, size, space } from '../../ui/tokens';

const TABS = [
  { route: 'index', name: 'today', icon: 'sun' },
  { route: 'calendar', name: 'calendar', icon: 'calendar' },
  { route: 'words', name: 'words', icon: 'list' },
  { route: 'settings', name: 'settings', icon: 'sliders' },
] as const;

export function TabBar({
  route: current,
  onChoose,
}: {
  route?: string;
  onChoose: (route: string) => void;
}): JSX.Element {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const strings = useStrings();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {TABS.map(({ route, name, icon }) => {
          const selected = route === current;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              testID={`tab-${name}`}
              onPress={() => onChoose(route)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && styles.selected]}>
                <Icon name={icon} tone={selected ? 'ink' : 'soft'} />
              </View>
              <Text variant="label" size={12} maxScale={1} tone={selected ? 'ink' : 'soft'} centered>
                {strings.tabs[name]}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: size.border, borderColor: palette.border, backgroundColor: palette.card },
  tabs: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: space.xs },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.round },
  selected: { backgroundColor: palette.wash },
}));
