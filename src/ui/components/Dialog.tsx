/** A question over the page. The system's alert does nothing in a browser and cannot hold a field. */

import type { JSX, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useStrings } from '../look';
import { SCRIM, radius, size, space } from '../tokens';
import { Button } from './Button';
import { layout } from './layout';
import { Text } from './Text';

interface DialogProps {
  title: string;
  text?: string;
  confirm?: { label: string; onPress: () => void; disabled?: boolean };
  /** Names the way back, and makes it the main action. */
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog({ title, text, confirm, cancelLabel, onCancel, children }: DialogProps): JSX.Element {
  const styles = useStyles();
  const strings = useStrings();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.sheet, { marginTop: top + space.lg, marginBottom: bottom + space.lg }]}>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text variant="title" rank={1}>
              {title}
            </Text>
            {text && <Text tone="soft">{text}</Text>}
            {children}
          </ScrollView>
          <View style={[layout.stack, styles.actions]}>
            {confirm && <Button primary={!cancelLabel} testID="confirm" {...confirm} />}
            <Button
              primary={!!cancelLabel}
              testID="cancel"
              label={cancelLabel ?? strings.cancel}
              onPress={onCancel}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: SCRIM,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderWidth: size.border,
    borderColor: palette.edge,
    backgroundColor: palette.page,
  },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.sm },
  actions: { padding: space.xl, paddingTop: space.md },
}));
