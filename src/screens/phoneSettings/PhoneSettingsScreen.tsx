import {faMicrophone} from '@fortawesome/free-solid-svg-icons/faMicrophone';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import React from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import {useDevice} from '../../lib/hooks/useDevice';
import type {StackRouteProps} from '../../types/navigation';
import NotificationsSection from './NotificationsSection';
import RemindersSection from './RemindersSection';

const PhoneSettingsScreen: React.FC<StackRouteProps<'PhoneSettings'>> = () => {
  const {t} = useTranslation('phone');
  const {platform, reminders} = useDevice();

  return (
    <StackScreen title={t('settings.title')}>
      <NotificationsSection />
      {reminders && <RemindersSection reminders={reminders} />}
      <ListSection title={t('tips.title')}>
        <ListRow
          icon={faShareNodes}
          title={t('tips.share')}
          subtitle={t('tips.shareHint')}
        />
        <ListRow
          icon={faMicrophone}
          title={t(`tips.${platform}.voice`)}
          subtitle={t(`tips.${platform}.voiceHint`)}
        />
        <ListRow
          icon={faMobileScreen}
          title={t('tips.widget')}
          subtitle={t(`tips.${platform}.widgetHint`)}
        />
      </ListSection>
    </StackScreen>
  );
};

export default PhoneSettingsScreen;
