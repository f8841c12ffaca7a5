import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useTheme} from '../../lib/Hooks/useTheme';
import type {ColorName} from '../../styles/theme';
import {Icon} from './Icon';
import type {IconDefinition} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconDefinition;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'secondaryText',
  size = 18,
  style,
}: IconButtonProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      <Icon icon={icon} color={colors[color]} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
