import {faAlignLeft} from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import {faFaceSmile} from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import {faFeatherPointed} from '@fortawesome/free-solid-svg-icons/faFeatherPointed';
import {faHandshake} from '@fortawesome/free-solid-svg-icons/faHandshake';
import {faHashtag} from '@fortawesome/free-solid-svg-icons/faHashtag';
import {faParagraph} from '@fortawesome/free-solid-svg-icons/faParagraph';
import {faQuestion} from '@fortawesome/free-solid-svg-icons/faQuestion';
import {faRulerHorizontal} from '@fortawesome/free-solid-svg-icons/faRulerHorizontal';
import React from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import type {VoiceProfile} from '../../lib/api/generatedApi';
import {getTraitLevel, STYLE_TRAITS} from './styleTraits';

const MIN_RELIABLE_POST_COUNT = 5;
const TRAIT_ICONS = {
  wordsPerPost: faAlignLeft,
  wordsPerSentence: faRulerHorizontal,
  paragraphsPerPost: faParagraph,
  emojiPerPost: faFaceSmile,
  hashtagsPerPost: faHashtag,
  percentWithQuestion: faQuestion,
};

interface StyleSectionProps {
  profile: VoiceProfile;
}

const StyleSection: React.FC<StyleSectionProps> = ({
  profile: {measuredStyle, measuredPostCount},
}) => {
  const {t} = useTranslation('voice');

  if (!measuredStyle) {
    return (
      <EmptyState
        icon={faFeatherPointed}
        title={t('style.emptyTitle')}
        message={t('style.emptyMessage')}
      />
    );
  }
  const isReliable = measuredPostCount >= MIN_RELIABLE_POST_COUNT;
  return (
    <ListSection
      title={t('style.title')}
      footnote={t(isReliable ? 'style.basis' : 'style.smallBasis', {
        count: measuredPostCount,
      })}>
      {STYLE_TRAITS.map(trait => (
        <ListRow
          key={trait}
          icon={TRAIT_ICONS[trait]}
          title={t(`traits.${trait}.${getTraitLevel(measuredStyle, trait)}`)}
          subtitle={t(`traits.${trait}.figure`, {count: measuredStyle[trait]})}
        />
      ))}
      {measuredStyle.formOfAddress && (
        <ListRow
          icon={faHandshake}
          title={t(`style.${measuredStyle.formOfAddress}`)}
          subtitle={t('style.formOfAddress')}
        />
      )}
    </ListSection>
  );
};

export default StyleSection;
