import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import Footnote from '../ui/Footnote';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';
import ImportNotice from './ImportNotice';
import PasteSheet from './PasteSheet';
import {useVoiceImport} from './useVoiceImport';

interface VoiceImportProps {
  brandId: string;
}

/** The ways to import past posts, as a list. */
const VoiceImport: React.FC<VoiceImportProps> = ({brandId}) => {
  const {t} = useTranslation('voice');
  const canWrite = useCanWrite();
  const {actions, state, pasteSheetProps} = useVoiceImport(brandId);

  return (
    <View className="gap-3">
      <ImportNotice state={state} />
      <ListSection>
        {actions.map(({label, description, ...rowProps}, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={description}
            isDisabled={!canWrite || state.status === 'importing'}
            {...rowProps}
          />
        ))}
      </ListSection>
      <Footnote icon={faShieldHalved}>{t('import.privacy')}</Footnote>
      <PasteSheet {...pasteSheetProps} />
    </View>
  );
};

export default VoiceImport;
