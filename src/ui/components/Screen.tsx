/** A page: clear of the system bars and the keyboard, scrolling, with its main action pinned below. */

import type { JSX, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useStrings } from '../look';
import { space } from '../tokens';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';

interface ScreenProps {
  title?: string;
  /** Stands beside the back button, in place of a title. */
  header?: ReactNode;
  onBack?: () => void;
  footer?: ReactNode;
  /** The tab bar already clears the home bar. */
  aboveTabs?: boolean;
  /** For content that scrolls by itself. */
  fixed?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  header,
  onBack,
  footer,
  aboveTabs,
  fixed,
  children,
}: ScreenProps): JSX.Element {
  const styles = useStyles();
  const strings = useStrings();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      {(title ?? header) && (
        <View style={[layout.column, layout.row, styles.header]}>
          {onBack && (
            <IconButton icon="back" label={strings.back} testID="back" onPress={onBack} style={styles.back} />
          )}
          {header ?? (
            <Text variant={onBack ? 'heading' : 'title'} rank={1} style={layout.fill}>
              {title}
            </Text>
          )}
        </View>
      )}
      {fixed ? (
        children
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.column, styles.content]}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={[layout.column, styles.footer]}>{footer}</View>}
      {!aboveTabs && <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: { minHeight: 60, paddingTop: space.sm },
  back: { marginLeft: -space.md },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.sm, paddingBottom: space.lg },
  footer: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
}));
