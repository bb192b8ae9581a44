import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import type {BillingStatus} from '../../lib/api/generatedApi';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';
import {refetchUser} from '../../lib/services/session';
import {useBilling} from './useBilling';

type BillingAction = 'purchase' | 'restore';

interface PurchaseActionsProps {
  hasCheckout: boolean;
}

const PurchaseActions: React.FC<PurchaseActionsProps> = ({hasCheckout}) => {
  const {t} = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const billing = useBilling();
  const isOnline = useIsOnline();
  const {showToast, showError} = useToast();
  const [pendingAction, setPendingAction] = useState<BillingAction | null>(
    null,
  );

  const runAction = async (
    action: BillingAction,
    statusPromise: Promise<BillingStatus>,
  ) => {
    setPendingAction(action);
    try {
      const {plan} = await statusPromise;
      if (plan === 'active') {
        dispatch(refetchUser());
      } else if (action === 'restore') {
        showToast(t('plan.nothingToRestore'), {isError: true});
      }
    } catch (error) {
      showError(error);
    } finally {
      setPendingAction(null);
    }
  };

  return (
    <>
      {hasCheckout && (
        <Button
          label={t('common:actions.upgrade')}
          isDisabled={!isOnline}
          isLoading={pendingAction === 'purchase'}
          onPress={() =>
            runAction(
              'purchase',
              billing.purchasePlan().then(billing.getStatus),
            )
          }
        />
      )}
      <Button
        variant="link"
        isCompact
        label={t('plan.restore')}
        isDisabled={!isOnline}
        isLoading={pendingAction === 'restore'}
        onPress={() => runAction('restore', billing.restorePurchases())}
      />
    </>
  );
};

export default PurchaseActions;
