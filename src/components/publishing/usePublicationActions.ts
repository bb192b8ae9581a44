import {useTranslation} from 'react-i18next';
import {
  useMarkPostPublishedMutation,
  useRetryPostMutation,
  type Post,
} from '../../lib/api/generatedApi';
import {useDevice} from '../../lib/hooks/useDevice';
import {useToast} from '../../lib/hooks/useToast';

interface PublicationActions {
  retryPost: (post: Post, isConfirmedAbsent?: boolean) => Promise<unknown>;
  markPosted: (post: Post) => Promise<unknown>;
  sharePost: (post: Post) => Promise<void>;
}

export const usePublicationActions = (): PublicationActions => {
  const {t} = useTranslation('publishing');
  const {showToast} = useToast();
  const {clipboard, sharing, shareMedia} = useDevice();
  const [retryPost] = useRetryPostMutation();
  const [markPostPublished] = useMarkPostPublishedMutation();

  return {
    retryPost: ({id, revision}, isConfirmedAbsent = false) =>
      retryPost({
        postId: id,
        postRetryRequest: {revision, isConfirmedAbsent},
      }).unwrap(),
    markPosted: ({id, revision}) =>
      markPostPublished({
        postId: id,
        manualPublicationRequest: {revision},
      }).unwrap(),
    sharePost: async ({text, media}) => {
      // Instagram and Facebook discard the text of a share.
      clipboard.copyText(text);
      showToast(t('textCopied'));
      await (media.length > 0
        ? shareMedia(media, text)
        : sharing.shareText(text));
    },
  };
};
