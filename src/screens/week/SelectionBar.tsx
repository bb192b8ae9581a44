import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import BulkActionBar from '../../components/approval/BulkActionBar';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import type {PostSummary} from '../../lib/api/generatedApi';
import type {PostSelection} from './usePostSelection';

interface SelectionBarProps {
  /** A selected post that a filter hides is not among these, so no action applies to it. */
  visiblePosts: readonly PostSummary[];
  selection: PostSelection;
}

const SelectionBar: React.FC<SelectionBarProps> = ({
  visiblePosts,
  selection: {selectedIds, selectPosts, endSelection},
}) => {
  const {t} = useTranslation(['week', 'common']);
  const selectedPosts = visiblePosts.filter(post =>
    selectedIds?.includes(post.id),
  );
  return (
    <View className="border-t border-border bg-surface px-4 pb-3">
      <View className="flex-row items-center gap-4">
        <AppText variant="bodyStrong" aria-live="polite" className="flex-1">
          {t('selection.count', {postCount: selectedPosts.length})}
        </AppText>
        <Button
          variant="link"
          isCompact
          label={t('selection.selectAll')}
          onPress={() => selectPosts(visiblePosts.map(post => post.id))}
        />
        <Button
          variant="link"
          isCompact
          label={t('common:actions.cancel')}
          onPress={endSelection}
        />
      </View>
      <BulkActionBar posts={selectedPosts} onDone={endSelection} />
    </View>
  );
};

export default SelectionBar;
