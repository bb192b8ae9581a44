import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../components/ui/Button';
import {
  useRewritePostMutation,
  type RewriteRequest,
} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import TextPromptSheet from './TextPromptSheet';
import type {PostActions} from './usePostActions';

const ONE_TAP_KINDS = ['shorter', 'more_personal'] as const;
const SUGGESTION_NAMES = ['question', 'plain', 'hashtags'] as const;

interface RewriteBarProps {
  actions: PostActions;
}

const RewriteBar: React.FC<RewriteBarProps> = ({actions}) => {
  const {t} = useTranslation('editor');
  const [rewritePost, {isLoading, originalArgs}] = useRewritePostMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const pendingKind = isLoading ? originalArgs?.rewriteRequest.kind : undefined;

  const requestRewrite = (kind: RewriteRequest['kind'], instruction?: string) =>
    actions.changePost(({id, revision}) =>
      rewritePost({
        postId: id,
        rewriteRequest: {baseRevision: revision, kind, instruction},
      }),
    );

  const renderButton = (kind: RewriteRequest['kind'], onPress: () => void) => (
    <Button
      key={kind}
      variant="pill"
      label={t(`rewrite.${kind}`)}
      isLoading={pendingKind === kind}
      isDisabled={actions.isDisabled && pendingKind !== kind}
      onPress={onPress}
      className="grow"
    />
  );

  return (
    <View className="flex-row flex-wrap gap-2">
      {ONE_TAP_KINDS.map(kind =>
        renderButton(kind, () => requestRewrite(kind)),
      )}
      {renderButton('custom', () => setIsSheetVisible(true))}
      <TextPromptSheet
        isVisible={isSheetVisible}
        title={t('instruction.title')}
        field={{
          label: t('instruction.label'),
          hint: t('instruction.hint'),
          multiline: true,
          maxLength: LIMITS.RewriteRequest.instruction.maxLength,
        }}
        suggestions={SUGGESTION_NAMES.map(name =>
          t(`instruction.suggestions.${name}`),
        )}
        submitLabel={t('instruction.submit')}
        isSubmitting={actions.isBusy}
        onSubmit={instruction => requestRewrite('custom', instruction)}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
};

export default RewriteBar;
