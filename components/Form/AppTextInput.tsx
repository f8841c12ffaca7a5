import {useState} from 'react';
import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import type {TextInputProps} from 'react-native';
import {useTheme} from '../../lib/Hooks/useTheme';
import {FONTS} from '../../styles/theme';
import {InputFrame} from './Field';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function AppTextInput({
  isInvalid,
  leading,
  trailing,
  onBlur,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid}>
      {leading}
      <TextInput
        placeholderTextColor={colors.placeholder}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          {color: colors.text},
          inputProps.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    fontFamily: FONTS.regular,
    fontSize: 16,
    minHeight: 46,
    minWidth: 0,
    // InputFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  multiline: {maxHeight: 220, minHeight: 96, textAlignVertical: 'top'},
});
