import React from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/ui/Notice';
import {useDevice} from '../../lib/hooks/useDevice';
import {useToast} from '../../lib/hooks/useToast';

interface UnconfirmedNoticeProps {
  postUrl: string;
}

const UnconfirmedNotice: React.FC<UnconfirmedNoticeProps> = ({postUrl}) => {
  const {t} = useTranslation('inbox');
  const {links} = useDevice();
  const {showError} = useToast();
  const action = {
    label: t('checkPost'),
    onPress: () => links.openUrl(postUrl).catch(showError),
  };

  return (
    <Notice
      tone="warning"
      message={t('errors.reply_outcome_unknown')}
      action={postUrl ? action : undefined}
    />
  );
};

export default UnconfirmedNotice;
