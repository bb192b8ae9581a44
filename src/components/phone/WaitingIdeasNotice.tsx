import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../lib/hooks/useStore';
import Notice from '../ui/Notice';

/** Tells a signed-out user that what they shared into the app is kept. */
const WaitingIdeasNotice: React.FC = () => {
  const {t} = useTranslation('phone');
  const count = useAppSelector(state => state.phone.waitingIdeaCount);
  return count > 0 ? (
    <Notice
      tone="primary"
      icon={faLightbulb}
      message={t('waitingIdeas', {count})}
    />
  ) : null;
};

export default WaitingIdeasNotice;
