import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from './DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker() {
  const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };
  render(
    <DeviceDatePicker date="2027-01-14" minDate="2027-01-11" maxDate="2027-03-11" {...callbacks} />,
  );
  return callbacks;
}

function getNativeProps() {
  return DateTimePicker.mock.lastCall[0];
}

function pickDate(date) {
  act(() => getNativeProps().onValueChange({}, date));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

function dismissPicker() {
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else getNativeProps().onDismiss();
}

it('opens on the given day in the phone’s time zone', () => {
  renderPicker();

  expect(getNativeProps().value).toEqual(new Date(2027, 0, 14));
});

it('allows the whole of the first and the last day', () => {
  renderPicker();

  expect(getNativeProps()).toMatchObject({
    minimumDate: new Date(2027, 0, 11),
    maximumDate: new Date(2027, 2, 11, 23, 59, 59, 999),
  });
});

it.each([0, 23])('returns the calendar day picked at local hour %d', (hour) => {
  const { onSelect } = renderPicker();

  pickDate(new Date(2027, 0, 20, hour));

  expect(onSelect.mock.calls).toEqual([['2027-01-20']]);
});

it('closes without a date when dismissed', () => {
  const { onSelect, onClose } = renderPicker();

  dismissPicker();

  expect(onClose).toHaveBeenCalled();
  expect(onSelect).not.toHaveBeenCalled();
});
