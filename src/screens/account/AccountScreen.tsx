import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import React from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import Icon from '../../components/ui/Icon';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import {useCreateExportLinkMutation} from '../../lib/api/generatedApi';
import {useIsOnline} from '../../lib/hooks/useConnectivity';
import {useCurrentUser} from '../../lib/hooks/useCurrentUser';
import {useDevice} from '../../lib/hooks/useDevice';
import {useOpenLegalPage} from '../../lib/hooks/useOpenLegalPage';
import {useToast} from '../../lib/hooks/useToast';
import DeleteAccountSection from './DeleteAccountSection';

const LEGAL_PAGES = ['privacy', 'terms', 'deletion'] as const;

const AccountScreen: React.FC = () => {
  const {t} = useTranslation('account');
  const {email} = useCurrentUser();
  const {links} = useDevice();
  const isOnline = useIsOnline();
  const openLegalPage = useOpenLegalPage();
  const {showError} = useToast();
  const [createExportLink, {isLoading}] = useCreateExportLinkMutation();

  const handleExport = () =>
    createExportLink()
      .unwrap()
      .then(({url}) => links.openUrl(url))
      .catch(showError);

  return (
    <StackScreen title={t('account.title')} hasReadOnlyBanner={false}>
      <ListSection title={t('account.data')}>
        <ListRow icon={faEnvelope} title={t('signIn.email')} subtitle={email} />
        <ListRow
          icon={faDownload}
          title={t('account.export')}
          subtitle={t('account.exportHint')}
          isDisabled={!isOnline || isLoading}
          onPress={handleExport}
        />
      </ListSection>
      <ListSection title={t('legal.title')}>
        {LEGAL_PAGES.map(page => (
          <ListRow
            key={page}
            title={t(`legal.${page}`)}
            trailing={
              <Icon
                icon={faArrowUpRightFromSquare}
                size={12}
                color="textMuted"
              />
            }
            onPress={() => openLegalPage(page)}
          />
        ))}
      </ListSection>
      <DeleteAccountSection />
    </StackScreen>
  );
};

export default AccountScreen;
