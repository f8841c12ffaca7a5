import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useRef} from 'react';
import type {DateTimePickerProps} from '../../../types/gateways';
import {logger} from '../logger';
import {
  formatPickerValue,
  getPickerBounds,
  parsePickerValue,
} from './pickerValue';

/** Uses the imperative API: the library's component resets the open dialog on every render. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const {mode} = props;
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    const {initialValue, confirmLabel, cancelLabel} = latestProps.current;
    let isOpen = true;

    function reportResult(systemDate: Date | null): void {
      if (!isOpen) {
        return;
      }
      isOpen = false;
      if (systemDate === null) {
        latestProps.current.onCancel();
      } else {
        latestProps.current.onConfirm(formatPickerValue(mode, systemDate));
      }
    }

    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, initialValue),
      ...getPickerBounds(mode),
      positiveButton: {label: confirmLabel},
      negativeButton: {label: cancelLabel},
      onValueChange: (_event, systemDate) => reportResult(systemDate),
      onDismiss: () => reportResult(null),
      onError(error) {
        logger.logError(`Failed to open the ${mode} picker`, error);
        reportResult(null);
      },
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode).catch(error =>
          logger.logError(`Failed to dismiss the ${mode} picker`, error),
        );
      }
    };
  }, [mode]);

  return null;
}
