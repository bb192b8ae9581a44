import React from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../lib/hooks/useStore';
import Notice from '../ui/Notice';

const StorageErrorBanner: React.FC = () => {
  const {t} = useTranslation('offline');
  return useAppSelector(state => state.offline.hasStorageError) ? (
    <Notice tone="danger" message={t('storageError')} className="mx-4 mb-2" />
  ) : null;
};

export default StorageErrorBanner;
