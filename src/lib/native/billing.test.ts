import {Linking} from 'react-native';
import type {BillingStatus} from '../api/generatedApi';
import {createCheckoutBilling} from './billing';

const createBilling = (overrides: Partial<BillingStatus>) =>
  createCheckoutBilling(async () => ({
    plan: 'expired',
    trialEndsAt: '2027-01-01T00:00:00Z',
    paidUntil: null,
    checkoutUrl: null,
    ...overrides,
  }));

it("opens the server's checkout URL", async () => {
  await createBilling({
    checkoutUrl: 'https://pay.example/?userId=1',
  }).purchasePlan();

  expect(Linking.openURL).toHaveBeenCalledWith('https://pay.example/?userId=1');
});

it('rejects a purchase when the server has no checkout', async () => {
  await expect(createBilling({}).purchasePlan()).rejects.toThrow(
    'BILLING_CHECKOUT_URL',
  );
});

it("restores by reading the server's plan", async () => {
  expect(
    await createBilling({plan: 'active'}).restorePurchases(),
  ).toMatchObject({plan: 'active'});
});
