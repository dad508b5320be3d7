import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {opacities} from '../../styles/tokens';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress?(): void;
}

/** The base of every control: it has the button role by default and dims while pressed. */
export function Touchable({style, onPress, ...pressableProps}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={onPress && (() => onPress())}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
});
