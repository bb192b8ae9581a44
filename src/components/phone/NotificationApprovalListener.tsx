import React, {useEffect, useEffectEvent} from 'react';
import {useAppDispatch, useAppSelector} from '../../lib/hooks/useStore';
import {approvalStarted} from '../../lib/store/phoneSlice';
import type {RootState} from '../../lib/store/store';
import {useBiometricApproval} from './useBiometricApproval';

// The prompt needs the foreground, and the notification's link may first switch the workspace.
const selectReadyApproval = ({phone, session, connectivity}: RootState) =>
  connectivity.isForeground && session.pendingUrl === null
    ? phone.pendingApproval
    : null;

/** Carries out a notification's Approve button once its post is open. */
const NotificationApprovalListener: React.FC = () => {
  const dispatch = useAppDispatch();
  const approval = useAppSelector(selectReadyApproval);
  const approveWithBiometrics = useEffectEvent(useBiometricApproval());

  useEffect(() => {
    if (approval !== null) {
      dispatch(approvalStarted());
      approveWithBiometrics(approval);
    }
  }, [approval, dispatch]);

  return null;
};

export default NotificationApprovalListener;
