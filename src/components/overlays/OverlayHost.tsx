import React, {useContext, useEffect, useId} from 'react';
import {useDevice} from '../../lib/hooks/useDevice';
import {useOverlayActions} from '../../lib/hooks/useOverlayActions';
import {OverlayStateContext} from './OverlayProvider';
import Toast from './Toast';

/**
 * Renders the toast and the date-time picker. A native modal covers everything outside it, so
 * the app and each open modal have a host, and only the most recently mounted one renders.
 */
const OverlayHost: React.FC = () => {
  const hostId = useId();
  const {DateTimePicker} = useDevice();
  const {registerHost, hideToast} = useOverlayActions();
  const {toast, picker, topHostId} = useContext(OverlayStateContext);

  useEffect(() => registerHost(hostId), [hostId, registerHost]);

  if (hostId !== topHostId) {
    return null;
  }
  return (
    <>
      {toast && <Toast toast={toast} onHide={hideToast} />}
      {picker && <DateTimePicker {...picker} />}
    </>
  );
};

export default OverlayHost;
