import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {AndroidDateTimePicker} from '../../../lib/Native/DateTimePicker/AndroidDateTimePicker';
import {IosDateTimePicker} from '../../../lib/Native/DateTimePicker/IosDateTimePicker';
import type {DateTimePickerProps} from '../../../types/gateways';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn(async () => true)},
}));
jest.mock('../../../lib/Hooks/useLocalizer', () => ({
  useLocalizer: () => ({t: key => key}),
}));

const SELECTION = new Date(2027, 4, 19, 0, 5);
const MODE_CASES = [
  {mode: 'date', initialValue: '2027-05-12', expectedValue: '2027-05-19'},
  {mode: 'time', initialValue: '18:30', expectedValue: '00:05'},
] as const;

function buildProps(
  fields: Partial<DateTimePickerProps> = {},
): DateTimePickerProps {
  return {
    mode: 'date',
    initialValue: '2027-05-12',
    language: 'ko',
    title: '방문일',
    confirmLabel: '확인',
    cancelLabel: '취소',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...fields,
  };
}

beforeEach(() => jest.clearAllMocks());

describe('Android', () => {
  const getDialog = () =>
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  test('opens on the initial date in local time', () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    expect(getDialog().value).toEqual(new Date(2027, 4, 12, 12));
  });

  test.each(MODE_CASES)('confirms a $mode', ({expectedValue, ...fields}) => {
    const props = buildProps(fields);
    render(<AndroidDateTimePicker {...props} />);

    getDialog().onValueChange({}, SELECTION);

    expect(props.onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  test('does not reopen the dialog on a rerender', () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    screen.rerender(<AndroidDateTimePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports a dismissal to the latest callback', () => {
    const latestProps = buildProps();
    render(<AndroidDateTimePicker {...buildProps()} />);
    screen.rerender(<AndroidDateTimePicker {...latestProps} />);

    getDialog().onDismiss();

    expect(latestProps.onCancel).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog without a callback when unmounted', () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    screen.unmount();
    getDialog().onDismiss();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(props.onCancel).not.toHaveBeenCalled();
  });
});

describe('iOS', () => {
  function selectValue() {
    fireEvent(
      screen.UNSAFE_getByType(NativeDateTimePicker),
      'valueChange',
      {},
      SELECTION,
    );
  }

  test.each(MODE_CASES)('confirms a $mode', ({expectedValue, ...fields}) => {
    const props = buildProps(fields);
    render(<IosDateTimePicker {...props} />);

    selectValue();
    fireEvent.press(screen.getByText('확인'));

    expect(props.onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  test('confirms the initial value when nothing is selected', () => {
    const props = buildProps();
    render(<IosDateTimePicker {...props} />);

    fireEvent.press(screen.getByText('확인'));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-05-12');
  });

  test('discards the selection on cancel', () => {
    const props = buildProps();
    render(<IosDateTimePicker {...props} />);

    selectValue();
    fireEvent.press(screen.getByText('취소'));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
