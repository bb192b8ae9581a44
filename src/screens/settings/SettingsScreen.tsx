import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBriefcase} from '@fortawesome/free-solid-svg-icons/faBriefcase';
import {faCreditCard} from '@fortawesome/free-solid-svg-icons/faCreditCard';
import {faFeather} from '@fortawesome/free-solid-svg-icons/faFeather';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import {faPlug} from '@fortawesome/free-solid-svg-icons/faPlug';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faTags} from '@fortawesome/free-solid-svg-icons/faTags';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import React from 'react';
import {useTranslation} from 'react-i18next';
import ReceivedInvitations from '../../components/approval/ReceivedInvitations';
import StackScreen from '../../components/layout/StackScreen';
import AppText from '../../components/ui/AppText';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import {countTrialDaysLeft} from '../../lib/helpers/trial';
import {useBrands} from '../../lib/hooks/useBrands';
import {useChannels} from '../../lib/hooks/useChannels';
import {useDevice} from '../../lib/hooks/useDevice';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import type {StackRouteProps} from '../../types/navigation';
import LanguageSection from './LanguageSection';
import ProfileSection from './ProfileSection';
import SignOutRow from './SignOutRow';

const SettingsScreen: React.FC<StackRouteProps<'Settings'>> = ({
  navigation: {navigate},
}) => {
  const {t} = useTranslation(['account', 'common']);
  const {info} = useDevice();
  const {brands} = useBrands();
  const {channels} = useChannels();
  const {workspace, canApprove, canManage} = useWorkspace();
  const brokenChannelCount = channels.filter(
    ({status}) => status === 'expired' || status === 'error',
  ).length;

  return (
    <StackScreen title={t('common:navigation.settings')}>
      <ReceivedInvitations />
      <ProfileSection />
      <ListSection title={t('settings.sections.posts')}>
        <ListRow
          icon={faTags}
          title={t('settings.brands')}
          subtitle={t('settings.brandCount', {count: brands.length})}
          onPress={() => navigate('Brands')}
        />
        <ListRow
          icon={faFeather}
          title={t('settings.voice')}
          subtitle={t('settings.voiceHint')}
          onPress={() => navigate('Voice')}
        />
        <ListRow
          icon={faPlug}
          title={t('settings.connections')}
          subtitle={
            brokenChannelCount > 0
              ? t('settings.brokenChannelCount', {count: brokenChannelCount})
              : t('settings.connectionsHint')
          }
          subtitleColor={brokenChannelCount > 0 ? 'danger' : 'textMuted'}
          onPress={() => navigate('Connections')}
        />
        <ListRow
          icon={faImages}
          title={t('settings.designs')}
          subtitle={t('settings.designsHint')}
          onPress={() => navigate('CanvaDesigns')}
        />
        <ListRow
          icon={faLocationDot}
          title={t('settings.location')}
          subtitle={t('settings.locationHint')}
          onPress={() => navigate('Location')}
        />
        <ListRow
          icon={faShieldHalved}
          title={t('settings.privacy')}
          subtitle={t('settings.privacyHint')}
          onPress={() => navigate('Privacy')}
        />
      </ListSection>
      <ListSection title={t('settings.sections.workspace')}>
        <ListRow
          icon={faBriefcase}
          title={t('settings.workspaces')}
          subtitle={workspace.name}
          onPress={() => navigate('Workspaces')}
        />
        <ListRow
          icon={faUserGroup}
          title={t('settings.team')}
          onPress={() => navigate('Team')}
        />
        {canApprove && (
          <ListRow
            icon={faLink}
            title={t('settings.reviewLinks')}
            onPress={() => navigate('ReviewLinks')}
          />
        )}
        {canManage && (
          <ListRow
            icon={faPalette}
            title={t('settings.branding')}
            onPress={() => navigate('Branding')}
          />
        )}
        {canApprove && (
          <ListRow
            icon={faFileLines}
            title={t('settings.reports')}
            onPress={() => navigate('Reports')}
          />
        )}
        <ListRow
          icon={faCreditCard}
          title={t('plan.title')}
          subtitle={
            workspace.plan === 'trial'
              ? t('plan.trialSummary', {count: countTrialDaysLeft(workspace)})
              : t(`plan.status.${workspace.plan}`)
          }
          onPress={() => navigate('Plan')}
        />
      </ListSection>
      <LanguageSection />
      <ListSection>
        <ListRow
          icon={faBell}
          title={t('settings.phone')}
          subtitle={t('settings.phoneHint')}
          onPress={() => navigate('PhoneSettings')}
        />
        <ListRow
          icon={faUser}
          title={t('account.title')}
          onPress={() => navigate('Account')}
        />
        <SignOutRow />
      </ListSection>
      <AppText variant="caption" color="textMuted" className="text-center">
        {t('settings.version', {version: info.getAppVersion()})}
      </AppText>
    </StackScreen>
  );
};

export default SettingsScreen;
