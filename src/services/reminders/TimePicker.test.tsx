import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from './TimePicker';

const PICKED_DATE = new Date(2020, 0, 15, 7, 5);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };

it('reports the time picked in the inline iOS control', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onChange = jest.fn();
  render(<TimePicker label="Reminder time" time="20:00" onChange={onChange} />);

  fireEvent(screen.getByLabelText('Reminder time'), 'change', CHANGE_EVENT);

  expect(screen.UNSAFE_getByType(DateTimePicker).props.value.getHours()).toBe(20);
  expect(onChange).toHaveBeenCalledWith('07:05');
});

it('reports the time picked in the Android dialog', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange?.(CHANGE_EVENT, PICKED_DATE));
  const onChange = jest.fn();
  render(<TimePicker label="Reminder time" time="20:00" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Reminder time, 8:00 PM' }));

  expect(onChange).toHaveBeenCalledWith('07:05');
});
