/** An icon alone, with its label for screen readers. */

import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, label, style, ...rest }: IconButtonProps): JSX.Element {
  return (
    <Tappable {...rest} aria-label={label} style={[styles.round, rest.disabled && styles.disabled, style]}>
      <Icon name={icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', borderRadius: radius.round },
  disabled: { opacity: 0.25 },
});
