import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import ListRow from '../../components/ui/ListRow';
import {useAppDispatch, useAppSelector} from '../../lib/hooks/useStore';
import {signOut} from '../../lib/services/session';
import {selectQueueItems} from '../../lib/store/offlineSlice';

const SignOutRow: React.FC = () => {
  const {t} = useTranslation(['account', 'offline']);
  const dispatch = useAppDispatch();
  const unsyncedCount = useAppSelector(selectQueueItems).length;
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  const handleConfirm = () => {
    setIsSigningOut(true);
    dispatch(signOut());
  };

  return (
    <>
      <ListRow
        icon={faRightFromBracket}
        title={t('signOut.action')}
        trailing={null}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={
          unsyncedCount > 0
            ? t('offline:signOutWarning', {count: unsyncedCount})
            : t('signOut.message')
        }
        confirmLabel={t('signOut.action')}
        isDestructive
        isLoading={isSigningOut}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default SignOutRow;
