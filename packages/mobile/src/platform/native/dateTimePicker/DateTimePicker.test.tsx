import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: props => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const props = {
  mode: 'time',
  value: '07:30',
  title: 'Earliest',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  language: 'es',
  colorScheme: 'light',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('shows the wall-clock time in the time zone of the device', () => {
    render(<DateTimePicker {...props} />);
    const { value } = screen.getByTestId('picker').props;
    expect([value.getHours(), value.getMinutes()]).toEqual([7, 30]);
  });

  it('confirms the initial value when the user changes nothing', () => {
    render(<DateTimePicker {...props} mode="date" value="2027-03-14" />);
    fireEvent.press(screen.getByText('Done'));
    expect(props.onConfirm).toHaveBeenCalledWith('2027-03-14');
  });

  it('confirms the selected time', () => {
    render(<DateTimePicker {...props} />);
    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, new Date(2025, 0, 15, 23, 45));
    fireEvent.press(screen.getByText('Done'));
    expect(props.onConfirm).toHaveBeenCalledWith('23:45');
  });

  it('confirms nothing when the user cancels', () => {
    render(<DateTimePicker {...props} />);
    fireEvent.press(screen.getByText('Cancel'));
    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.calls[0][0];

  it('includes the whole of the first and last dates', () => {
    const bounds = { minimumDate: '2027-01-11', maximumDate: '2027-04-11' };
    render(<DateTimePicker {...props} {...bounds} mode="date" value="2027-01-11" />);
    expect(getDialogOptions()).toMatchObject({
      minimumDate: new Date(2027, 0, 11),
      maximumDate: new Date(2027, 3, 11, 23, 59, 59, 999),
    });
  });

  it('confirms the selected date', () => {
    render(<DateTimePicker {...props} mode="date" value="2027-01-11" />);
    getDialogOptions().onValueChange({}, new Date(2027, 1, 1, 23, 30));
    expect(props.onConfirm).toHaveBeenCalledWith('2027-02-01');
  });

  it.each(['onDismiss', 'onError'])('cancels on %s', callbackName => {
    render(<DateTimePicker {...props} />);
    getDialogOptions()[callbackName]();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when its parent renders', () => {
    render(<DateTimePicker {...props} />);
    screen.rerender(<DateTimePicker {...props} onConfirm={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    render(<DateTimePicker {...props} />).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
