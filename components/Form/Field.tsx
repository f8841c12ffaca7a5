import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../lib/Hooks/useTheme';
import {AppText} from '../Common/AppText';

export interface FieldProps {
  label: string;
  hint?: string | null;
  errorMessage?: string | null;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      {children}
      {errorMessage ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface InputFrameProps {
  children: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** The bordered box around an input and its inline buttons. */
export function InputFrame({
  children,
  isFocused = false,
  isInvalid = false,
}: InputFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    field: {gap: 4},
    frame: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.controlBorder,
      borderRadius: 10,
      borderWidth: 1,
      flexDirection: 'row',
      minHeight: 48,
    },
    focused: {borderColor: colors.primary},
    invalid: {borderColor: colors.danger},
  }),
);
