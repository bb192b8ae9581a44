import type {CoreDevice} from '../../src/types/device/core';
import type {DeviceControls} from './DeviceControls';

/** Pays at the checkout stand-in without opening a browser; the plan still changes by webhook. */
export const createFakeBillingFactory = (
  controls: DeviceControls,
): CoreDevice['createBilling'] => {
  const outcome = controls.addSelect('purchaseOutcome', 'Purchase outcome', [
    'paid',
    'cancelled',
    'failed',
  ]);

  return fetchStatus => ({
    getStatus: fetchStatus,
    restorePurchases: fetchStatus,
    purchasePlan: async () => {
      const {checkoutUrl} = await fetchStatus();
      if (checkoutUrl === null || outcome.getValue() === 'failed') {
        throw new Error(`purchase failed for checkoutUrl=${checkoutUrl}`);
      }
      if (outcome.getValue() === 'paid') {
        await fetch(checkoutUrl, {method: 'POST', mode: 'no-cors'});
      }
    },
  });
};
