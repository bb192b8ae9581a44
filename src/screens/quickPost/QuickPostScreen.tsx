import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import React from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import EmptyState from '../../components/ui/EmptyState';
import {useChannels} from '../../lib/hooks/useChannels';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import type {StackRouteProps} from '../../types/navigation';
import QuickPostForm from './QuickPostForm';

const QuickPostScreen: React.FC<StackRouteProps<'QuickPost'>> = ({
  navigation,
}) => {
  const {t} = useTranslation('media');
  const {channels} = useChannels();
  const {canManage} = useWorkspace();
  if (channels.length > 0) {
    return <QuickPostForm channels={channels} />;
  }
  const addAction = {
    label: t('quickPost.empty.action'),
    onPress: () => navigation.navigate('Connections'),
  };
  return (
    <StackScreen title={t('quickPost.title')}>
      <EmptyState
        icon={faPaperPlane}
        title={t('quickPost.empty.title')}
        message={t(
          canManage
            ? 'quickPost.empty.message'
            : 'quickPost.empty.memberMessage',
        )}
        action={canManage ? addAction : undefined}
      />
    </StackScreen>
  );
};

export default QuickPostScreen;
