import {faEraser} from '@fortawesome/free-solid-svg-icons/faEraser';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faSeedling} from '@fortawesome/free-solid-svg-icons/faSeedling';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconTile from '../../components/ui/IconTile';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import SectionHeader from '../../components/ui/SectionHeader';
import {
  useResetLearnedEditsMutation,
  type VoiceProfile,
} from '../../lib/api/generatedApi';
import {useToast} from '../../lib/hooks/useToast';
import ConfirmableHeader from './ConfirmableHeader';

interface HabitsSectionProps {
  profile: VoiceProfile;
}

const HabitsSection: React.FC<HabitsSectionProps> = ({
  profile: {brandId, habits, avoidedWords, editCount},
}) => {
  const {t} = useTranslation('voice');
  const {showError} = useToast();
  const [resetLearnedEdits] = useResetLearnedEditsMutation();
  const hasEdits = editCount > 0;

  return (
    <View className="gap-2">
      {hasEdits ? (
        <ConfirmableHeader
          title={t('edits.title')}
          actionLabel={t('edits.reset')}
          question={t('edits.resetQuestion')}
          consequence={t('edits.resetConsequence')}
          onConfirm={() =>
            resetLearnedEdits({brandId}).unwrap().catch(showError)
          }
        />
      ) : (
        <SectionHeader title={t('edits.title')} />
      )}
      <ListSection
        footnote={hasEdits ? t('edits.basis', {count: editCount}) : undefined}>
        {habits.map(({habit, editCount: count}) => (
          <ListRow
            key={habit}
            leading={<IconTile icon={faPen} tone="primary" />}
            title={t(`habits.${habit}`)}
            subtitle={t('edits.seenIn', {count})}
          />
        ))}
        {avoidedWords.length > 0 && (
          <ListRow
            leading={<IconTile icon={faEraser} tone="primary" />}
            title={t('edits.avoidedWords')}
            subtitle={avoidedWords.join(', ')}
          />
        )}
        {habits.length + avoidedWords.length === 0 && (
          <ListRow
            icon={faSeedling}
            title={t('edits.emptyTitle')}
            subtitle={t('edits.emptyMessage')}
          />
        )}
      </ListSection>
    </View>
  );
};

export default HabitsSection;
