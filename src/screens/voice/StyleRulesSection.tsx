import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faNoteSticky} from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import LongTextSheet from '../../components/voice/LongTextSheet';
import {
  useUpdateVoiceProfileMutation,
  type PatchedVoiceSettingsRequest,
  type VoiceProfile,
} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {useCanWrite} from '../../lib/hooks/useConnectivity';

const MAX_STYLE_NOTES_LENGTH =
  LIMITS.PatchedVoiceSettingsRequest.styleNotes.maxLength;
const MAX_BANNED_WORD_LENGTH =
  LIMITS.PatchedVoiceSettingsRequest.bannedWords.maxItemLength;
const MAX_BANNED_WORD_COUNT =
  LIMITS.PatchedVoiceSettingsRequest.bannedWords.maxItems;

const splitWords = (text: string): string[] =>
  text
    .split(/[,;\n]/)
    .map(word => word.trim())
    .filter(Boolean);

interface StyleRulesSectionProps {
  profile: VoiceProfile;
}

const StyleRulesSection: React.FC<StyleRulesSectionProps> = ({
  profile: {brandId, styleNotes, bannedWords},
}) => {
  const {t} = useTranslation(['voice', 'common']);
  const canWrite = useCanWrite();
  const [updateProfile] = useUpdateVoiceProfileMutation();
  const [openField, setOpenField] = useState<'notes' | 'banned'>();

  const saveChanges = (
    patchedVoiceSettingsRequest: PatchedVoiceSettingsRequest,
  ) => updateProfile({brandId, patchedVoiceSettingsRequest}).unwrap();

  const validateNotes = (text: string) =>
    text.length > MAX_STYLE_NOTES_LENGTH
      ? t('tooLong', {count: text.length - MAX_STYLE_NOTES_LENGTH})
      : undefined;

  const validateWords = (text: string) => {
    const words = splitWords(text);
    if (words.length > MAX_BANNED_WORD_COUNT) {
      return t('banned.tooMany', {limit: MAX_BANNED_WORD_COUNT});
    }
    return words.some(word => word.length > MAX_BANNED_WORD_LENGTH)
      ? t('banned.tooLong', {limit: MAX_BANNED_WORD_LENGTH})
      : undefined;
  };

  const fields = [
    {
      name: 'notes',
      icon: faNoteSticky,
      savedText: styleNotes,
      validateText: validateNotes,
      onSubmit: (text: string) => saveChanges({styleNotes: text}),
    },
    {
      name: 'banned',
      icon: faBan,
      savedText: bannedWords.join(', '),
      validateText: validateWords,
      onSubmit: (text: string) => saveChanges({bannedWords: splitWords(text)}),
    },
  ] as const;

  return (
    <ListSection title={t('rulesTitle')}>
      {fields.map(({name, icon, ...sheetProps}) => (
        <React.Fragment key={name}>
          <ListRow
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={sheetProps.savedText || t(`${name}.empty`)}
            isDisabled={!canWrite}
            onPress={() => setOpenField(name)}
          />
          <LongTextSheet
            isVisible={openField === name}
            title={t(`${name}.title`)}
            label={t(`${name}.label`)}
            hint={t(`${name}.hint`)}
            placeholder={t(`${name}.placeholder`)}
            submitLabel={t('common:actions.save')}
            onClose={() => setOpenField(undefined)}
            {...sheetProps}
          />
        </React.Fragment>
      ))}
    </ListSection>
  );
};

export default StyleRulesSection;
