import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import Notice from '../ui/Notice';

const ReadOnlyBanner: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isReadOnly, role} = useWorkspace();

  if (!isReadOnly) {
    return null;
  }
  const isOwner = role === 'owner';
  return (
    <Notice
      tone="warning"
      icon={faLock}
      message={t(isOwner ? 'banners.readOnlyOwner' : 'banners.readOnlyMember')}
      action={
        isOwner
          ? {
              label: t('actions.upgrade'),
              onPress: () => navigation.navigate('Plan'),
            }
          : undefined
      }
      className="mx-4 mb-2"
    />
  );
};

export default ReadOnlyBanner;
