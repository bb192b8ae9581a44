import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import ListRow from '../../components/ui/ListRow';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {signOut} from '../../lib/services/session';

const SignOutRow: React.FC = () => {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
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
        message={t('signOut.message')}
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
