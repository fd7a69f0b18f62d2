import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacity } from '../../theme';
import { countsAsTap } from './doubleTap';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress?: () => void;
  /** For paging and counting, where quick taps in a row are meant. Elsewhere a double tap is one tap. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: a button unless `role` says otherwise, which dims while pressed. */
export function Touchable({ style, role = 'button', onPress, repeats, disabled, ...rest }: Props) {
  // react-native-web answers the space bar on buttons only.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={role}
      disabled={disabled}
      onPress={(event) => (repeats || countsAsTap(event)) && onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
