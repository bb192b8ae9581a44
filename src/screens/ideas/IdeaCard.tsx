import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faCommentDots} from '@fortawesome/free-solid-svg-icons/faCommentDots';
import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faMicrophone} from '@fortawesome/free-solid-svg-icons/faMicrophone';
import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Footnote from '../../components/ui/Footnote';
import IconButton from '../../components/ui/IconButton';
import Notice from '../../components/ui/Notice';
import type {IdeaSummary} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useFormatters} from '../../lib/hooks/useFormatters';
import IdeaSuggestion from './IdeaSuggestion';

const ORIGIN_ICONS = {
  typed: faLightbulb,
  voice: faMicrophone,
  share: faShareNodes,
  reminder: faBell,
  assistant: faCommentDots,
};

interface IdeaCardProps {
  idea: IdeaSummary;
  onEditText: (idea: IdeaSummary) => void;
  onChangeSuggestion: (idea: IdeaSummary) => void;
  onDismiss: (idea: IdeaSummary) => void;
}

const IdeaCard: React.FC<IdeaCardProps> = ({
  idea,
  onEditText,
  onChangeSuggestion,
  onDismiss,
}) => {
  const {t} = useTranslation('ideas');
  const {formatRelativeTime} = useFormatters();
  const canWrite = useCanWrite();
  const origin = idea.url ? 'share' : idea.origin;
  const detail =
    idea.splitCount > 0
      ? t('card.wordCount', {wordCount: idea.wordCount})
      : formatRelativeTime(idea.createdAt);
  const excerpt = idea.excerpt.replace(/^#+ /gm, '').replace(/\s*\n\s*/g, '\n');

  return (
    <Card className="gap-2.5">
      <View>
        <Pressable
          role="button"
          accessibilityHint={t('text.title')}
          onPress={() => onEditText(idea)}
          className="min-h-11 gap-1.5 active:opacity-70">
          <View className="pr-8">
            <Footnote
              icon={
                ORIGIN_ICONS[origin]
              }>{`${t(`origins.${origin}`)} · ${detail}`}</Footnote>
          </View>
          <AppText numberOfLines={4}>{idea.title || excerpt}</AppText>
        </Pressable>
        <IconButton
          icon={faXmark}
          iconSize={14}
          variant="muted"
          label={t('card.dismiss')}
          isDisabled={!canWrite}
          onPress={() => onDismiss(idea)}
          className="absolute -right-3 -top-3.5"
        />
      </View>
      {idea.linkStatus === 'pending' && (
        <Notice tone="neutral" icon={faLink} message={t('card.reading')} />
      )}
      {idea.linkStatus === 'failed' && (
        <Notice
          tone="warning"
          message={t('card.unreadable')}
          action={{
            label: t('card.pasteText'),
            isDisabled: !canWrite,
            onPress: () => onEditText(idea),
          }}
        />
      )}
      {idea.linkStatus !== 'pending' && !idea.needsText && (
        <IdeaSuggestion idea={idea} onChange={() => onChangeSuggestion(idea)} />
      )}
    </Card>
  );
};

export default React.memo(IdeaCard);
