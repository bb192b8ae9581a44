import React from 'react';
import {useTranslation} from 'react-i18next';
import AnalyticsSection from '../../components/integrations/AnalyticsSection';
import NotionExportSection from '../../components/integrations/NotionExportSection';
import StackScreen from '../../components/layout/StackScreen';
import CanvaSection from '../../components/media/CanvaSection';
import ChannelsSection from '../../components/publishing/ChannelsSection';
import SourcesSection from '../../components/sources/SourcesSection';
import {api} from '../../lib/api/generatedApi';
import {useAppDispatch} from '../../lib/hooks/useStore';
import type {StackRouteProps} from '../../types/navigation';

const ConnectionsScreen: React.FC<StackRouteProps<'Connections'>> = ({
  route,
}) => {
  const {t} = useTranslation('connections');
  const dispatch = useAppDispatch();

  const handleRefresh = () => {
    dispatch(
      api.util.invalidateTags([
        'channels',
        'sources',
        'analytics',
        'notionExport',
      ]),
    );
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };

  return (
    <StackScreen title={t('title')} onRefresh={handleRefresh}>
      <ChannelsSection focusedChannelId={route.params?.channelId} />
      <SourcesSection />
      <AnalyticsSection />
      <CanvaSection />
      <NotionExportSection />
    </StackScreen>
  );
};

export default ConnectionsScreen;
