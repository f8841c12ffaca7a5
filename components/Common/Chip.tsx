import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles, useTheme} from '../../lib/Hooks/useTheme';
import {CHIP_RADIUS} from '../../styles/theme';
import type {ColorName} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconDefinition} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  dotColor?: ColorName;
  trailingIcon?: IconDefinition;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  dotColor,
  trailingIcon,
}: ChipProps): ReactElement {
  const {colors, tones} = useTheme();
  const styles = useStyles();
  const color = isSelected ? tones.primary.foreground : colors.text;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotColor && (
          <View style={[styles.dot, {backgroundColor: colors[dotColor]}]} />
        )}
        <AppText
          variant="label"
          numberOfLines={1}
          style={[styles.label, {color}]}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={10} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, tones}) =>
  StyleSheet.create({
    target: {justifyContent: 'center', maxWidth: '100%', paddingVertical: 4},
    chip: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.controlBorder,
      borderRadius: CHIP_RADIUS,
      borderWidth: 1,
      flexDirection: 'row',
      gap: 6,
      justifyContent: 'center',
      minHeight: 36,
      paddingHorizontal: 12,
    },
    // The thicker border marks the selection without relying on colour.
    selected: {
      backgroundColor: tones.primary.background,
      borderColor: colors.primaryBorder,
      borderWidth: 2,
      paddingHorizontal: 11,
    },
    dot: {borderRadius: 3, height: 6, width: 6},
    label: {flexShrink: 1},
  }),
);
