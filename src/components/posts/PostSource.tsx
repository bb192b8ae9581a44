import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faHandshake} from '@fortawesome/free-solid-svg-icons/faHandshake';
import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {faMicrophone} from '@fortawesome/free-solid-svg-icons/faMicrophone';
import {faNoteSticky} from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import {faRss} from '@fortawesome/free-solid-svg-icons/faRss';
import {faTag} from '@fortawesome/free-solid-svg-icons/faTag';
import React from 'react';
import {useTranslation} from 'react-i18next';
import type {PostSummary} from '../../lib/api/generatedApi';
import Footnote from '../ui/Footnote';

const ICONS: Record<
  Exclude<PostSummary['materialKind'], 'manual'>,
  IconDefinition
> = {
  idea: faLightbulb,
  voice_note: faMicrophone,
  article: faFileLines,
  deal: faHandshake,
  meeting: faCalendarDay,
  note: faNoteSticky,
  news: faRss,
  mail: faEnvelope,
  topic: faTag,
};

// The titles of source events are stored masked.
const PLACEHOLDER_PATTERN = /\[[A-Z_]+\d*\]/g;

interface PostSourceProps {
  post: Pick<PostSummary, 'materialKind' | 'materialLabel'>;
  numberOfLines?: number;
}

/** Names what a post was drafted from. A handwritten post shows nothing. */
const PostSource: React.FC<PostSourceProps> = ({
  post: {materialKind, materialLabel},
  numberOfLines = 1,
}) => {
  const {t} = useTranslation('week');
  if (materialKind === 'manual') {
    return null;
  }
  const source = t(`sources.${materialKind}`);
  const label = materialLabel.replace(PLACEHOLDER_PATTERN, '•••');
  return (
    <Footnote icon={ICONS[materialKind]} numberOfLines={numberOfLines}>
      {label ? `${source}: ${label}` : source}
    </Footnote>
  );
};

export default PostSource;
