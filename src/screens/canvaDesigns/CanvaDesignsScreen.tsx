import React from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import QueryView from '../../components/ui/QueryView';
import {
  useGetDesignConnectionQuery,
  type Media,
} from '../../lib/api/generatedApi';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {designChosen} from '../../lib/services/designImport';
import type {StackRouteProps} from '../../types/navigation';
import ConnectPrompt from './ConnectPrompt';
import DesignBrowser from './DesignBrowser';
import DisconnectButton from './DisconnectButton';

/** Without a `requesterId` there is no post to add a design to, so the list is for viewing only. */
const CanvaDesignsScreen: React.FC<StackRouteProps<'CanvaDesigns'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation('media');
  const dispatch = useAppDispatch();
  const connectionQuery = useGetDesignConnectionQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const currentStatus = connectionQuery.data?.status;
  const hasConnection =
    currentStatus === 'connected' || currentStatus === 'expired';
  const requesterId = route.params?.requesterId;

  const handleImported = requesterId
    ? (media: Media) => {
        dispatch(designChosen({requesterId, media}));
        navigation.goBack();
      }
    : undefined;

  return (
    <StackScreen
      title={t('canva.title')}
      isScrollable={currentStatus !== 'connected'}
      headerRight={hasConnection && <DisconnectButton />}>
      <QueryView query={connectionQuery}>
        {({status}) =>
          status === 'connected' ? (
            <DesignBrowser onImported={handleImported} />
          ) : (
            <ConnectPrompt status={status} />
          )
        }
      </QueryView>
    </StackScreen>
  );
};

export default CanvaDesignsScreen;
