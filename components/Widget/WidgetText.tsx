import type {ReactElement} from 'react';
import {TextWidget} from 'react-native-android-widget';
import type {HexColor, TextWidgetStyle} from 'react-native-android-widget';
import {FONTS} from '../../styles/theme';

interface WidgetTextProps {
  text: string;
  color: string;
  variant: keyof typeof styles;
}

export function WidgetText({
  text,
  color,
  variant,
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      // Rows have a fixed height; only a message has room for larger text.
      allowFontScaling={variant === 'message'}
      maxLines={variant === 'message' ? 3 : 1}
      truncate="END"
      style={{...styles[variant], color: color as HexColor}}
    />
  );
}

const styles = {
  heading: {fontFamily: FONTS.bold, fontSize: 16},
  title: {fontFamily: FONTS.semiBold, fontSize: 14},
  subtitle: {fontFamily: FONTS.regular, fontSize: 12},
  label: {fontFamily: FONTS.semiBold, fontSize: 12},
  message: {fontFamily: FONTS.regular, fontSize: 14, textAlign: 'center'},
} satisfies Record<string, TextWidgetStyle>;
