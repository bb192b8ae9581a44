import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useGetDesignConnectionQuery} from '../../lib/api/generatedApi';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import ListRow from '../ui/ListRow';
import ListSection from '../ui/ListSection';

/** Leads to the Canva screen. Renders nothing on a server without a Canva integration. */
const CanvaSection: React.FC = () => {
  const {t} = useTranslation(['media', 'common']);
  const navigation = useAppNavigation();
  const {data} = useGetDesignConnectionQuery();
  if (!data || data.status === 'unavailable') {
    return null;
  }
  return (
    <ListSection title={t('canva.section')}>
      <ListRow
        icon={faPalette}
        title="Canva"
        subtitle={t(`common:channelStatus.${data.status}`)}
        onPress={() => navigation.navigate('CanvaDesigns')}
      />
    </ListSection>
  );
};

export default CanvaSection;
