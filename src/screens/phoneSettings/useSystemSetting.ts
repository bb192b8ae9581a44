import {useCallback, useEffect, useState} from 'react';
import {useAppSelector} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';

interface SystemSetting<Value> {
  /** Undefined until the first read has finished. */
  value: Value | undefined;
  reloadValue: () => Promise<void>;
}

/** Calls the stable `readValue` again on each return from the phone's settings. */
export const useSystemSetting = <Value>(
  readValue: () => Promise<Value>,
): SystemSetting<Value> => {
  const isForeground = useAppSelector(state => state.connectivity.isForeground);
  const {showError} = useToast();
  const [value, setValue] = useState<Value>();
  const reloadValue = useCallback(
    () => readValue().then(setValue, showError),
    [readValue, showError],
  );

  useEffect(() => {
    if (isForeground) {
      reloadValue();
    }
  }, [isForeground, reloadValue]);

  return {value, reloadValue};
};
