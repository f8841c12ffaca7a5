import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useTheme} from '../../lib/Hooks/useTheme';
import {CARD_RADIUS, MIN_TOUCH_SIZE} from '../../styles/theme';
import type {Theme} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconDefinition} from './Icon';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'tint' | 'outline' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconDefinition;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  foreground: string;
  background: string;
  border?: string;
}

function getButtonColors(
  variant: ButtonVariant,
  {colors, tones}: Theme,
): ButtonColors {
  switch (variant) {
    case 'primary':
      return {foreground: colors.onPrimary, background: colors.primary};
    case 'tint':
      return tones.primary;
    case 'danger':
      return tones.danger;
    case 'text':
      return {foreground: colors.primary, background: 'transparent'};
    case 'outline':
      return {
        foreground: colors.text,
        background: colors.surface,
        border: colors.controlBorder,
      };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const {foreground, background, border} = getButtonColors(variant, useTheme());
  return (
    <Touchable
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor: background, borderColor: border ?? background},
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !isLoading && (
        <Icon icon={icon} color={foreground} size={isCompact ? 14 : 18} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'subheading'}
        style={[styles.label, {color: foreground}]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  compact: {
    borderRadius: 10,
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  disabled: {opacity: 0.4},
  label: {flexShrink: 1, textAlign: 'center'},
});
