import { fireEvent, render, screen } from '@testing-library/react-native';

import { DeviceTimePicker } from './DeviceTimePicker';

/** Returns the native view that the library renders. */
function renderPicker(onChange = jest.fn()) {
  render(<DeviceTimePicker label="Time" value={{ hour: 2, minute: 30 }} onChange={onChange} />);
  return screen.getByLabelText('Time');
}

test('shows the time on wheels in UTC, whatever the local time zone', () => {
  expect(renderPicker().props).toMatchObject({
    mode: 'time',
    displayIOS: 'spinner',
    timeZoneName: 'UTC',
    date: Date.parse('2001-01-01T02:30:00Z'),
  });
});

test('sets no locale, which would override the 24-Hour Time switch', () => {
  expect(renderPicker().props.locale).toBeUndefined();
});

test('reports the UTC time of a native change event', () => {
  const onChange = jest.fn();
  const nativeEvent = { timestamp: Date.parse('2001-01-01T23:45:00Z') };

  fireEvent(renderPicker(onChange), 'change', { nativeEvent });

  expect(onChange.mock.calls).toEqual([[{ hour: 23, minute: 45 }]]);
});
