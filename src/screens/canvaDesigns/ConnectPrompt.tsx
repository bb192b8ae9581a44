import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import React from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';
import {
  useConnectDesignToolMutation,
  useStartDesignAuthorizationMutation,
  type DesignConnection,
} from '../../lib/api/generatedApi';
import {useAuthorization} from '../../lib/hooks/useAuthorization';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';

interface ConnectPromptProps {
  status: Exclude<DesignConnection['status'], 'connected'>;
}

const ConnectPrompt: React.FC<ConnectPromptProps> = ({status}) => {
  const {t} = useTranslation('media');
  const canWrite = useCanWrite();
  const {showError} = useToast();
  const authorize = useAuthorization();
  const [startAuthorization, {isLoading: isStarting}] =
    useStartDesignAuthorizationMutation();
  const [connectDesignTool, {isLoading: isConnecting}] =
    useConnectDesignToolMutation();

  const handleConnect = async () => {
    try {
      const resultId = await authorize(() => startAuthorization().unwrap());
      if (resultId !== null) {
        await connectDesignTool({
          authorizationResultRequest: {resultId},
        }).unwrap();
      }
    } catch (error) {
      showError(error);
    }
  };
  const action = {
    label: t(status === 'expired' ? 'canva.reconnect' : 'canva.connect'),
    isDisabled: !canWrite,
    isLoading: isStarting || isConnecting,
    onPress: handleConnect,
  };

  return (
    <EmptyState
      icon={faPalette}
      tone={status === 'expired' ? 'warning' : 'primary'}
      title={t(`canva.${status}.title`)}
      message={t(`canva.${status}.message`)}
      action={status === 'unavailable' ? undefined : action}
    />
  );
};

export default ConnectPrompt;
