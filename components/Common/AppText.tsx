import type {ReactElement} from 'react';
import {Text} from 'react-native';
import type {TextProps} from 'react-native';
import {useTheme} from '../../lib/Hooks/useTheme';
import {TYPOGRAPHY} from '../../styles/theme';
import type {ColorName, TextVariant} from '../../styles/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[TYPOGRAPHY[variant], {color: colors[color]}, style]}
    />
  );
}
