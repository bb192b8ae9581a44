import React from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import Notice from './Notice';

interface ErrorNoticeProps {
  error: unknown;
  onRetry: () => void;
}

/** The error state of one section of a screen. */
const ErrorNotice: React.FC<ErrorNoticeProps> = ({error, onRetry}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Notice
      tone="neutral"
      message={getErrorMessage(error)}
      action={{label: t('actions.retry'), onPress: onRetry}}
    />
  );
};

export default ErrorNotice;
