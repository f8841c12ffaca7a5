import {TextInput} from 'react-native';

export const PICKER_TEST_ID = 'date-time-picker';

/** Confirms whatever value a test types into it. */
export function FakeDateTimePicker({initialValue, onConfirm}) {
  return (
    <TextInput
      testID={PICKER_TEST_ID}
      value={initialValue}
      onChangeText={onConfirm}
    />
  );
}
