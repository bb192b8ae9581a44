import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {renderScreen} from '../../../dev/testing/renderScreen';
import NativeDateTimePicker from './NativeDateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

const renderPicker = async () => {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  await renderScreen(
    <NativeDateTimePicker
      mode="datetime"
      value="2027-01-11T09:00"
      {...handlers}
    />,
  );
  const [modalProps] = jest.mocked(DateTimePickerModal).mock.lastCall!;
  return {modalProps, ...handlers};
};

it("shows the value unchanged in the device's time zone", async () => {
  const {modalProps} = await renderPicker();

  expect(modalProps.date).toEqual(new Date(2027, 0, 11, 9, 0));
});

it('confirms the picked time without a time zone', async () => {
  const {modalProps, onConfirm} = await renderPicker();

  modalProps.onConfirm(new Date(2027, 0, 12, 17, 30));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-12T17:30');
});

it('reports a cancellation', async () => {
  const {modalProps, onCancel} = await renderPicker();

  modalProps.onCancel();

  expect(onCancel).toHaveBeenCalled();
});
