import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from './NativeDateTimePicker';

/** The options of Android's dialog, or the props of the iOS view. */
function getPickerProps() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.calls[0]?.[0]
    : screen.getByTestId('date-time-picker').props;
}

function pickDate(date: Date) {
  if (Platform.OS === 'android') return getPickerProps()?.onValueChange({}, date);
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

function renderPicker(mode: 'date' | 'time', value: string) {
  const onConfirm = jest.fn();
  render(
    <NativeDateTimePicker
      mode={mode}
      title="Start"
      value={value}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />,
  );
  return onConfirm;
}

it('opens at the given time of day', () => {
  renderPicker('time', '07:30');

  expect(getPickerProps()?.value.toTimeString()).toMatch(/^07:30/);
});

it.each([
  ['time', '07:30', '23:45'],
  ['date', '2027-03-01', '2027-03-14'],
] as const)('confirms a picked %s as a local value', (mode, value, expectedValue) => {
  const onConfirm = renderPicker(mode, value);

  pickDate(new Date(2027, 2, 14, 23, 45));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});
