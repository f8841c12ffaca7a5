import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../styles/theme';

interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a thumb-sized target that dims while pressed. */
export function Touchable({style, ...props}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.55},
});
