/** Shows the current notice until it is closed. */

import { useEffect, type JSX } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { layout } from '../../ui/components/layout';
import { Text } from '../../ui/components/Text';
import { themedStyles, useStrings } from '../../ui/look';
import { space } from '../../ui/tokens';
import { notify, useNotice } from './notices';

export function NoticeBar(): JSX.Element | null {
  const styles = useStyles();
  const strings = useStrings();
  const { top } = useSafeAreaInsets();
  const notice = useNotice((state) => state.notice);
  const text = notice && strings.notices[notice];

  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) return null;
  // It pushes the screen down rather than covering its back button, and takes over the screen's top inset.
  return (
    <View style={[layout.column, styles.bar, { paddingTop: top + space.sm, marginBottom: -top }]}>
      <Card role="alert" testID="notice" style={[layout.row, styles.card]}>
        <Text font="strong" size={14} maxScale={1.3} style={layout.fill}>
          {text}
        </Text>
        <IconButton icon="close" label={strings.close} testID="notice-close" onPress={() => notify(null)} />
      </Card>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { zIndex: 1, paddingHorizontal: space.md },
  card: { paddingVertical: space.sm, paddingRight: space.xs, borderColor: palette.ink },
}));
