import {useMemo} from 'react';
import {useLazyGetBillingStatusQuery} from '../../lib/api/generatedApi';
import {useDevice} from '../../lib/hooks/useDevice';
import type {Billing} from '../../types/device/core';

export const useBilling = (): Billing => {
  const {createBilling} = useDevice();
  const [fetchStatus] = useLazyGetBillingStatusQuery();
  return useMemo(
    () => createBilling(() => fetchStatus().unwrap()),
    [createBilling, fetchStatus],
  );
};
