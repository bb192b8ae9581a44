import React, {useEffect} from 'react';
import {useAppSelector} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';
import {
  EXPIRED_CONSENT_ERROR,
  isUnexpectedReturnUrl,
} from '../../lib/services/browserConsent';

/** Says that nothing was connected when a consent ends after its screen has stopped waiting. */
const LateConsentListener: React.FC = () => {
  const {showError} = useToast();
  const pendingUrl = useAppSelector(state => state.session.pendingUrl);

  useEffect(() => {
    if (pendingUrl !== null && isUnexpectedReturnUrl(pendingUrl)) {
      showError(EXPIRED_CONSENT_ERROR);
    }
  }, [pendingUrl, showError]);

  return null;
};

export default LateConsentListener;
