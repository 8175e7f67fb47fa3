import { fireEvent, screen } from '@testing-library/react-native';

import { renderAdapter } from './renderAdapter';
import { IosDateTimePicker } from '../../src/adapters/native/IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return function NativePicker(props) {
    return <View testID="native-picker" {...props} />;
  };
});

const SELECTED_DATE = new Date('2027-01-06T17:42');
const PROPS = {
  value: new Date('2027-01-09T12:00'),
  minimumDate: new Date('2026-10-11T12:00'),
  maximumDate: new Date('2027-01-09T12:00'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => {
  jest.useFakeTimers();
  renderAdapter(<IosDateTimePicker {...PROPS} />);
  fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, SELECTED_DATE);
});

test('turning the wheel does not confirm', () => {
  expect(PROPS.onConfirm).not.toHaveBeenCalled();
});

test('Done confirms the selected time', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(PROPS.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test('Cancel discards the selected time', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(PROPS.onCancel).toHaveBeenCalled();
  expect(PROPS.onConfirm).not.toHaveBeenCalled();
});
