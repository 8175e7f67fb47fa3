import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { set } from 'date-fns/set';

import { AndroidDateTimePicker } from '../../src/adapters/native/AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getLocales: () => [], getCalendars: () => [{ uses24hourClock: true }] }));

const PROPS = {
  value: new Date('2027-01-09T12:00'),
  minimumDate: new Date('2026-10-11T12:00'),
  maximumDate: new Date('2027-01-09T12:00'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

/** A native dialog replaces only its own fields of the value that it was opened with. */
function confirmDialog(fields) {
  const { value, onValueChange } = getOpenDialog();
  act(() => onValueChange({}, set(value, fields)));
}

beforeEach(() => render(<AndroidDateTimePicker {...PROPS} />));

test("a time dialog with the phone's clock format follows the date dialog", () => {
  expect(getOpenDialog()).toMatchObject({
    mode: 'date',
    minimumDate: PROPS.minimumDate,
    maximumDate: PROPS.maximumDate,
  });

  confirmDialog({ date: 6 });

  expect(getOpenDialog()).toMatchObject({ mode: 'time', is24Hour: true });
});

test('confirms the combination of both dialogs', () => {
  confirmDialog({ date: 6 });
  confirmDialog({ hours: 17, minutes: 42 });

  expect(PROPS.onConfirm.mock.calls).toEqual([[new Date('2027-01-06T17:42')]]);
});

test('dismissing the time dialog discards the selected date', () => {
  confirmDialog({ date: 6 });

  getOpenDialog().onDismiss();

  expect(PROPS.onCancel).toHaveBeenCalled();
  expect(PROPS.onConfirm).not.toHaveBeenCalled();
});

test('new props do not reopen the dialog', () => {
  screen.rerender(<AndroidDateTimePicker {...PROPS} maximumDate={new Date('2027-01-09T12:01')} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('unmounting closes the open dialog', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
