import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from '@/lib/services/device/DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const SELECTED_DATE = new Date(2027, 0, 15);

async function selectDate() {
  const listeners = { onSelect: jest.fn(), onClose: jest.fn() };
  await render(<DeviceDatePicker label="First day" value={new Date(2027, 0, 1)} {...listeners} />);
  const [{ onValueChange }] = jest.mocked(DateTimePicker).mock.lastCall;
  onValueChange({}, SELECTED_DATE);
  return listeners;
}

it('reports the selected date', async () => {
  const { onSelect } = await selectDate();
  expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
});

it('closes after a selection only on Android, where it is a dialog', async () => {
  const { onClose } = await selectDate();
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
