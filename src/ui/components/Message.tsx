/** An empty, finished or failed state: what happened, and what to do next. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../tokens';
import { Text } from './Text';

export function Message({
  title,
  text,
  children,
}: {
  title?: string;
  text: string;
  children?: ReactNode;
}): JSX.Element {
  return (
    <View style={styles.message}>
      {title && (
        <Text variant="title" rank={1} centered>
          {title}
        </Text>
      )}
      <Text tone="soft" centered>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingVertical: space.xl },
});
