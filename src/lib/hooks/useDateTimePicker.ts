import {useMemo} from 'react';
import {convertToInstant, convertToLocalDateTime} from '../helpers/dates';
import {useOverlayActions} from './useOverlayActions';

// The time picker needs a date; no zone changes its clocks on this one.
const TIME_PICKER_DATE = '2027-01-15';

/** Each function resolves to null when the user cancels. */
interface DateTimePicker {
  /** Shows the instant `value` as a time in `timeZone`, and resolves to the picked instant. */
  pickDateTime: (request: {
    value: string;
    timeZone: string;
    minimumValue?: string;
  }) => Promise<string | null>;
  /** Takes and resolves to `YYYY-MM-DD`. */
  pickDate: (request: {
    value: string;
    minimumValue?: string;
  }) => Promise<string | null>;
  /** Takes and resolves to `HH:mm`. */
  pickTime: (request: {value: string}) => Promise<string | null>;
}

export const useDateTimePicker = (): DateTimePicker => {
  const {openPicker} = useOverlayActions();
  return useMemo(
    () => ({
      pickDateTime: async ({value, timeZone, minimumValue}) => {
        const pickedValue = await openPicker({
          mode: 'datetime',
          value: convertToLocalDateTime(value, timeZone),
          minimumValue:
            minimumValue && convertToLocalDateTime(minimumValue, timeZone),
        });
        return pickedValue && convertToInstant(pickedValue, timeZone);
      },
      pickDate: async ({value, minimumValue}) => {
        const pickedValue = await openPicker({
          mode: 'date',
          value: `${value}T12:00`,
          minimumValue: minimumValue && `${minimumValue}T00:00`,
        });
        return pickedValue && pickedValue.split('T')[0];
      },
      pickTime: async ({value}) => {
        const pickedValue = await openPicker({
          mode: 'time',
          value: `${TIME_PICKER_DATE}T${value}`,
        });
        return pickedValue && pickedValue.split('T')[1];
      },
    }),
    [openPicker],
  );
};
