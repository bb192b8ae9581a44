import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isOptionBlocker} from '../../components/channels/options/useOptionError';
import BlockerList from '../../components/posts/BlockerList';
import type {ButtonProps} from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import {
  useReplacePlaceholderMutation,
  type Blocker,
  type Post,
} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {useFormatters} from '../../lib/hooks/useFormatters';
import type {MediaEditor} from '../../lib/hooks/useMediaEditor';
import TextPromptSheet from './TextPromptSheet';
import TravelNotices from './TravelNotices';
import type {PostActions} from './usePostActions';

const listSuggestionNames = (placeholder: string) => {
  if (placeholder.startsWith('[CLIENT')) {
    return ['client', 'partner', 'team'] as const;
  }
  return placeholder.startsWith('[AMOUNT') ? (['amount'] as const) : [];
};

interface PostChecksProps {
  post: Post;
  actions: PostActions;
  mediaEditor: MediaEditor;
}

/** What blocks approval, each with its remedy, and what else deserves a second look. */
const PostChecks: React.FC<PostChecksProps> = ({
  post,
  actions,
  mediaEditor,
}) => {
  const {t} = useTranslation('editor');
  const {formatList} = useFormatters();
  const [replacePlaceholder] = useReplacePlaceholderMutation();
  const [placeholder, setPlaceholder] = useState('');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const findRemedy = (blocker: Blocker): ButtonProps | undefined => {
    const leftPlaceholder = blocker.details.placeholder;
    if (leftPlaceholder) {
      return {
        label: t('placeholder.replace'),
        accessibilityLabel: t('placeholder.title', {
          placeholder: leftPlaceholder,
        }),
        onPress: () => {
          setPlaceholder(leftPlaceholder);
          setIsSheetVisible(true);
        },
      };
    }
    // The approval bar already offers the text card.
    if (blocker.code === 'needs_image') {
      return {
        label: t('choosePhoto'),
        onPress: () =>
          mediaEditor.pickFiles({source: 'library', kind: 'image'}),
      };
    }
    return mediaEditor.getRemedy(blocker);
  };

  const getAction = (blocker: Blocker) => {
    const remedy = findRemedy(blocker);
    return remedy && {...remedy, isDisabled: actions.isDisabled};
  };

  const handleReplace = (replacement: string) =>
    actions.changePost(({id, revision}) =>
      replacePlaceholder({
        postId: id,
        placeholderReplacementRequest: {
          baseRevision: revision,
          placeholder,
          replacement,
        },
      }),
    );

  return (
    <>
      <BlockerList
        blockers={post.blockers.filter(blocker => !isOptionBlocker(blocker))}
        network={post.network}
        getAction={getAction}
      />
      {post.unsupportedFigures.length > 0 && (
        <Notice
          message={t('unsupportedFigures', {
            count: post.unsupportedFigures.length,
            figures: formatList(post.unsupportedFigures),
          })}
        />
      )}
      {post.hasOutdatedTextCard && (
        <Notice
          message={t('outdatedTextCard')}
          action={{
            label: t('updateTextCard'),
            isDisabled: actions.isDisabled,
            isLoading: mediaEditor.isCreatingTextCard,
            onPress: mediaEditor.makeTextCard,
          }}
        />
      )}
      <TravelNotices post={post} actions={actions} />
      <TextPromptSheet
        isVisible={isSheetVisible}
        title={t('placeholder.title', {placeholder})}
        field={{
          label: t('placeholder.label'),
          hint: t('placeholder.hint'),
          autoCapitalize: 'none',
          maxLength: LIMITS.PlaceholderReplacementRequest.replacement.maxLength,
        }}
        suggestions={listSuggestionNames(placeholder).map(name =>
          t(`placeholder.suggestions.${name}`, {lng: post.language}),
        )}
        submitLabel={t('placeholder.replace')}
        isSubmitting={actions.isBusy}
        onSubmit={handleReplace}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default PostChecks;
