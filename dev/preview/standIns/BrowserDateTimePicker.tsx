import {useState} from 'react';
import type {ReactElement} from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  Text,
  useColorScheme,
  View,
} from 'react-native';
import {
  isLocalDate,
  isLocalTime,
  MAX_DATE,
  MIN_DATE,
} from '../../../lib/Domain/dates';
import {
  CARD_RADIUS,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  THEMES,
  TYPOGRAPHY,
} from '../../../styles/theme';
import type {DateTimePickerProps} from '../../../types/gateways';

export function BrowserDateTimePicker({
  mode,
  initialValue,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const {colors} = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const [value, setValue] = useState(initialValue);
  const isValid = mode === 'date' ? isLocalDate(value) : isLocalTime(value);
  const bounds = mode === 'date' ? {min: MIN_DATE, max: MAX_DATE} : {};
  const confirmColor = isValid ? colors.primary : colors.placeholder;

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <View style={[styles.scrim, {backgroundColor: colors.scrim}]}>
        <View
          testID="date-time-picker"
          style={[styles.dialog, {backgroundColor: colors.surface}]}>
          <Text style={[TYPOGRAPHY.heading, {color: colors.text}]}>
            {title}
          </Text>
          <input
            {...bounds}
            aria-label={title}
            className="picker-input"
            type={mode}
            value={value}
            onChange={event => setValue(event.target.value)}
          />
          <View style={styles.actions}>
            <Pressable role="button" style={styles.button} onPress={onCancel}>
              <Text style={[TYPOGRAPHY.bodyStrong, {color: colors.text}]}>
                {cancelLabel}
              </Text>
            </Pressable>
            <Pressable
              role="button"
              disabled={!isValid}
              style={styles.button}
              onPress={() => onConfirm(value)}>
              <Text style={[TYPOGRAPHY.bodyStrong, {color: confirmColor}]}>
                {confirmLabel}
              </Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, justifyContent: 'center', padding: 2 * SCREEN_MARGIN},
  dialog: {borderRadius: CARD_RADIUS, gap: 12, padding: SCREEN_MARGIN},
  actions: {flexDirection: 'row', justifyContent: 'flex-end'},
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
