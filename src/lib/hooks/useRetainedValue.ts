import {useState} from 'react';

/** Returns the last non-null `value`, so that a sheet keeps its content while it slides out. */
export const useRetainedValue = <Value>(value: Value | null): Value | null => {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && value !== retainedValue) {
    setRetainedValue(value);
  }
  return value ?? retainedValue;
};
