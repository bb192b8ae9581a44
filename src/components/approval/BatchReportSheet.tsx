import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Refusal} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useAppNavigation} from '../../lib/hooks/useAppNavigation';
import {useBlockerText} from '../../lib/hooks/useBlockerText';
import {useBrands} from '../../lib/hooks/useBrands';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useFormatters} from '../../lib/hooks/useFormatters';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import SectionHeader from '../ui/SectionHeader';
import BatchReportRow from './BatchReportRow';
import type {BatchPost, BatchReport} from './useBatchReview';
import {useShareReviewLink} from './useShareReviewLink';

interface BatchReportSheetProps {
  report: BatchReport;
  /** Called after the closing animation. */
  onClosed: () => void;
}

/** Lists the posts that a batch refused or moved. It opens when mounted. */
const BatchReportSheet: React.FC<BatchReportSheetProps> = ({
  report: {action, posts, results, refusals, link},
  onClosed,
}) => {
  const {t} = useTranslation(['approval', 'common']);
  const navigation = useAppNavigation();
  const {findBrand} = useBrands();
  const {formatDateTime} = useFormatters();
  const getBlockerText = useBlockerText();
  const getErrorMessage = useErrorMessage();
  const shareReviewLink = useShareReviewLink();
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = () => setIsVisible(false);
  const {closeAndRun, handleHidden} = useActionAfterClose(closeSheet);
  const movedResults = results.filter(result => result.isMoved);

  const describeRefusal = (
    {code, blockers}: Refusal,
    post: BatchPost,
  ): string => {
    if (blockers.length > 0) {
      return blockers
        .map(blocker => getBlockerText(blocker, post.network))
        .join('\n');
    }
    return code === 'revision_conflict'
      ? t('refusals.revision_conflict')
      : getErrorMessage({code, details: {}});
  };

  const renderRow = (
    postId: string,
    color: 'warning' | 'info',
    describePost: (post: BatchPost) => string,
  ) => {
    const post = posts.find(({id}) => id === postId);
    return (
      post && (
        <BatchReportRow
          key={postId}
          post={post}
          detail={describePost(post)}
          detailColor={color}
          onPress={() =>
            closeAndRun(() => navigation.navigate('PostEditor', {postId}))
          }
        />
      )
    );
  };

  const footer = link ? (
    <Button
      label={t('batch.sendLink', {count: results.length})}
      onPress={() =>
        closeAndRun(() =>
          shareReviewLink({
            url: link.url,
            brandId: posts[0].brandId,
            postCount: results.length,
          }),
        )
      }
    />
  ) : (
    <Button label={t('common:actions.done')} onPress={closeSheet} />
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`batch.done.${action}`, {count: results.length})}
      footer={footer}
      onClose={closeSheet}
      onHidden={() => {
        handleHidden();
        onClosed();
      }}>
      {refusals.length > 0 && (
        <SectionHeader title={t('batch.refused', {count: refusals.length})} />
      )}
      {refusals.map(refusal =>
        renderRow(refusal.id, 'warning', post =>
          describeRefusal(refusal, post),
        ),
      )}
      {movedResults.length > 0 && (
        <SectionHeader title={t('batch.moved', {count: movedResults.length})} />
      )}
      {movedResults.map(({id, scheduledAt}) =>
        renderRow(id, 'info', post =>
          formatDateTime(
            scheduledAt,
            findBrand(post.brandId)?.timezone ?? 'UTC',
          ),
        ),
      )}
    </BottomSheet>
  );
};

export default BatchReportSheet;
