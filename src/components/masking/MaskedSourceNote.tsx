import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import type {Post} from '../../lib/api/generatedApi';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import AppText from '../ui/AppText';
import Footnote from '../ui/Footnote';
import {useHiddenSummary} from './useHiddenSummary';

interface MaskedSourceNoteProps {
  post: Pick<Post, 'id' | 'hiddenCounts'>;
}

/** Shows nothing for a post that never involved the AI. */
const MaskedSourceNote: React.FC<MaskedSourceNoteProps> = ({post}) => {
  const {t} = useTranslation('masking');
  const navigation = useAppNavigation();
  const summary = useHiddenSummary(post.hiddenCounts ?? []);

  if (!post.hiddenCounts) {
    return null;
  }
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('SentText', {postId: post.id})}
      className="min-h-11 justify-center active:opacity-70">
      <Footnote icon={faShieldHalved}>
        {summary}{' '}
        <AppText variant="captionStrong" color="primary">
          {t('sentText.open')}
        </AppText>
      </Footnote>
    </Pressable>
  );
};

export default MaskedSourceNote;
