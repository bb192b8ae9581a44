import {Linking} from 'react-native';
import type {CoreDevice} from '../../types/device/core';

/** Sells the plan through the operator's checkout page, in the system browser. */
export const createCheckoutBilling: CoreDevice['createBilling'] =
  fetchStatus => ({
    getStatus: fetchStatus,
    restorePurchases: fetchStatus,
    purchasePlan: async () => {
      const {checkoutUrl} = await fetchStatus();
      if (checkoutUrl === null) {
        throw new Error('the server has no BILLING_CHECKOUT_URL');
      }
      await Linking.openURL(checkoutUrl);
    },
  });
