import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../lib/api/apiError';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import type {ButtonProps} from './Button';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  secondaryAction?: ButtonProps;
}

const ErrorState: React.FC<ErrorStateProps> = ({
  error,
  onRetry,
  isRetrying,
  secondaryAction,
}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon={
        hasErrorCode(error, 'network_error') ? faWifi : faTriangleExclamation
      }
      tone="warning"
      title={t('states.loadFailed')}
      message={getErrorMessage(error)}
      action={{
        label: t('actions.retry'),
        isLoading: isRetrying,
        onPress: onRetry,
      }}
      secondaryAction={secondaryAction}
    />
  );
};

export default ErrorState;
