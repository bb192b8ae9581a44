import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import React from 'react';
import {useTranslation} from 'react-i18next';
import Footnote from '../../components/ui/Footnote';
import Notice from '../../components/ui/Notice';
import SegmentedControl from '../../components/ui/SegmentedControl';
import {LANGUAGE_OPTIONS} from '../../lib/helpers/languages';
import {useDevice} from '../../lib/hooks/useDevice';
import type {Language} from '../../types/domain';
import type {DictationStatus} from './useDictation';

interface DictationPanelProps {
  status: DictationStatus;
  language: Language;
  onChangeLanguage: (language: Language) => void;
}

const DictationPanel: React.FC<DictationPanelProps> = ({
  status,
  language,
  onChangeLanguage,
}) => {
  const {t} = useTranslation(['ideas', 'common']);
  const {links} = useDevice();

  switch (status) {
    case 'idle':
      return null;
    case 'denied':
      return (
        <Notice
          tone="warning"
          message={t('dictation.denied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: links.openAppSettings,
          }}
        />
      );
    case 'unavailable':
      return <Notice message={t('dictation.unavailable')} />;
    default:
      return (
        <>
          {(status === 'failed' || status === 'no_speech') && (
            <Notice tone="warning" message={t(`dictation.${status}`)} />
          )}
          <SegmentedControl
            label={t('dictation.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={onChangeLanguage}
          />
          <Footnote icon={faShieldHalved}>{t('dictation.privacy')}</Footnote>
        </>
      );
  }
};

export default DictationPanel;
