import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Common/Button';
import {ScrollBody} from '../../../components/Common/ScrollBody';
import {Sheet} from '../../../components/Modals/Sheet';
import {layout} from '../../../styles/layout';
import type {DateTimePickerProps} from '../../../types/gateways';
import {useTheme} from '../../Hooks/useTheme';
import {
  formatPickerValue,
  getPickerBounds,
  parsePickerValue,
} from './pickerValue';

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const {mode, onCancel, onConfirm} = props;
  const {colors, isDark} = useTheme();
  const [selection, setSelection] = useState(() =>
    parsePickerValue(mode, props.initialValue),
  );
  return (
    <Sheet title={props.title} onClose={onCancel}>
      <ScrollBody gap={12}>
        <NativeDateTimePicker
          {...getPickerBounds(mode)}
          accentColor={colors.primary}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={props.language}
          mode={mode}
          onValueChange={(_event, systemDate) => setSelection(systemDate)}
          style={styles.picker}
          themeVariant={isDark ? 'dark' : 'light'}
          value={selection}
        />
        <View style={layout.buttonRow}>
          <Button
            label={props.cancelLabel}
            onPress={onCancel}
            style={layout.grow}
            variant="outline"
          />
          <Button
            label={props.confirmLabel}
            onPress={() => onConfirm(formatPickerValue(mode, selection))}
            style={layout.grow}
          />
        </View>
      </ScrollBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
