import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {useState} from 'react';
import {renderScreen} from '../../../dev/testing/renderScreen';
import Button from '../../components/ui/Button';
import {useDateTimePicker} from './useDateTimePicker';
import {useFormatters} from './useFormatters';

const BRAND_TIME_ZONE = 'Europe/Budapest';

const TimeButton = ({onSave}: {onSave: (instant: string | null) => void}) => {
  const [value, setValue] = useState('2027-06-01T07:00:00Z');
  const {pickDateTime} = useDateTimePicker();
  const {formatDateTime} = useFormatters();
  const handlePress = async () => {
    const instant = await pickDateTime({value, timeZone: BRAND_TIME_ZONE});
    onSave(instant);
    setValue(instant ?? value);
  };
  return (
    <Button
      label={formatDateTime(value, BRAND_TIME_ZONE)}
      accessibilityLabel="Time"
      onPress={handlePress}
    />
  );
};

const pressButton = (name: string) =>
  userEvent.press(screen.getByRole('button', {name}));

const pickTimeInNewYork = async (text: string) => {
  const onSave = jest.fn();
  await renderScreen(<TimeButton onSave={onSave} />, {
    deviceTimeZone: 'America/New_York',
  });
  await pressButton('Time');
  fireEvent.changeText(screen.getByLabelText('Picker value'), text);
  await pressButton('Confirm picker');
  return onSave;
};

it("reads the picked time in the brand's zone, not the device's", async () => {
  const onSave = await pickTimeInNewYork('2027-06-08 10:15');

  expect(onSave).toHaveBeenCalledWith('2027-06-08T08:15:00.000Z');
  expect(screen.getByText('Tue, 8 Jun · 10:15 (Budapest)')).toBeOnTheScreen();
});

it('keeps the instant when the picker is reopened and confirmed twice', async () => {
  const onSave = await pickTimeInNewYork('2027-06-08 10:15');

  for (let count = 0; count < 2; count++) {
    await pressButton('Time');
    expect(screen.getByLabelText('Picker value')).toHaveDisplayValue(
      '2027-06-08 10:15',
    );
    await pressButton('Confirm picker');
  }

  expect(onSave).toHaveBeenNthCalledWith(3, '2027-06-08T08:15:00.000Z');
});

it('resolves to null when the picker is dismissed', async () => {
  const onSave = jest.fn();
  await renderScreen(<TimeButton onSave={onSave} />);

  await pressButton('Time');
  await pressButton('Dismiss picker');

  expect(onSave).toHaveBeenCalledWith(null);
});
