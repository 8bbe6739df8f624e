/** A flat face on a darker bottom edge, which it sinks into when pressed. */

import type { JSX } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../look';
import { radius, size, space } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ButtonProps extends Pick<PressableProps, 'disabled' | 'testID' | 'aria-label'> {
  label: string;
  onPress: () => void;
  primary?: boolean;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, primary, icon, style, ...rest }: ButtonProps): JSX.Element {
  const styles = useStyles();
  const solid = primary && !rest.disabled;
  const tone = solid ? 'onSolid' : rest.disabled ? 'soft' : 'ink';
  return (
    <Pressable {...rest} role="button" onPress={() => onPress()} style={[styles.button, style]}>
      {({ pressed }) => (
        <>
          <View style={[styles.edge, solid && styles.solidEdge]} />
          <View
            style={[
              styles.face,
              primary && styles.tall,
              solid && styles.solidFace,
              pressed && styles.sunk,
              rest.disabled && styles.disabled,
            ]}
          >
            {icon && <Icon name={icon} tone={tone} size={20} />}
            <Text variant="button" tone={tone} centered style={styles.label}>
              {label}
            </Text>
          </View>
        </>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { paddingBottom: size.edge, borderRadius: radius.md, maxWidth: '100%' },
  edge: {
    position: 'absolute',
    top: size.edge,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radius.md,
    backgroundColor: palette.edge,
  },
  solidEdge: { backgroundColor: palette.solidEdge },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  tall: { minHeight: 52 },
  solidFace: { borderColor: palette.solid, backgroundColor: palette.solid },
  sunk: { transform: [{ translateY: size.edge }] },
  disabled: {
    transform: [{ translateY: size.edge }],
    borderColor: palette.wash,
    backgroundColor: palette.wash,
  },
  label: { flexShrink: 1 },
}));
