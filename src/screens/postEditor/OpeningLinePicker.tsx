import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import RadioOption from '../../components/ui/RadioOption';
import SectionHeader from '../../components/ui/SectionHeader';
import {
  useChooseOpeningLineMutation,
  type Post,
} from '../../lib/api/generatedApi';
import type {PostActions} from './usePostActions';

interface OpeningLinePickerProps {
  post: Post;
  actions: PostActions;
}

const OpeningLinePicker: React.FC<OpeningLinePickerProps> = ({
  post,
  actions,
}) => {
  const {t} = useTranslation('editor');
  const [chooseOpeningLine] = useChooseOpeningLineMutation();
  const firstLine = post.text.trimStart().split('\n')[0].trimEnd();

  if (post.openingLines.length === 0) {
    return null;
  }

  const handleChoose = (index: number) =>
    actions.changePost(({id, revision}) =>
      chooseOpeningLine({
        postId: id,
        openingLineChoiceRequest: {baseRevision: revision, index},
      }),
    );

  return (
    <View className="gap-2">
      <SectionHeader title={t('openingLine')} />
      <View role="radiogroup" aria-label={t('openingLine')} className="gap-1.5">
        {post.openingLines.map((line, index) => (
          <RadioOption
            key={index}
            label={line}
            isSelected={line === firstLine}
            isDisabled={actions.isDisabled}
            onPress={() => handleChoose(index)}
          />
        ))}
      </View>
    </View>
  );
};

export default OpeningLinePicker;
