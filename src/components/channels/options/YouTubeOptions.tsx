import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../../lib/api/generatedLimits';
import SelectField from '../../ui/SelectField';
import TextField from '../../ui/TextField';
import type {NetworkOptionsProps} from './optionsProps';
import {useOptionError} from './useOptionError';

const MAX_TAGS_LENGTH = 500;
const VISIBILITIES = ['public', 'unlisted', 'private'] as const;
// YouTube's ids of the categories that an upload can be assigned to.
const CATEGORIES = [
  ['22', 'people'],
  ['27', 'education'],
  ['26', 'howTo'],
  ['28', 'technology'],
  ['25', 'news'],
  ['24', 'entertainment'],
  ['19', 'travel'],
  ['17', 'sports'],
  ['10', 'music'],
  ['1', 'film'],
] as const;

const parseTags = (text: string): string[] =>
  text
    .split(',')
    .map(tag => tag.trim())
    .filter(Boolean);

const YouTubeOptions: React.FC<NetworkOptionsProps> = ({
  value,
  onChange,
  blockers,
  isDisabled = false,
}) => {
  const {t} = useTranslation('media');
  const getError = useOptionError('youtube', blockers);
  // While the field has focus it keeps the commas and spaces that parsing would drop.
  const [typedTags, setTypedTags] = useState<string | null>(null);

  return (
    <>
      <TextField
        label={t('youtube.title')}
        error={getError('youtube_title_required', 'youtube_title_invalid')}
        maxLength={LIMITS.NetworkOptionsRequest.title.maxLength}
        editable={!isDisabled}
        value={value.title ?? ''}
        onChangeText={title => onChange({...value, title})}
      />
      <SelectField
        label={t('youtube.visibility')}
        error={getError('youtube_visibility_required')}
        options={VISIBILITIES.map(visibility => ({
          value: visibility,
          label: t(`youtube.visibilities.${visibility}`),
        }))}
        value={value.visibility}
        isDisabled={isDisabled}
        onChange={visibility => onChange({...value, visibility})}
      />
      <SelectField
        label={t('youtube.audience')}
        error={getError('youtube_audience_required')}
        options={[
          {value: false, label: t('youtube.notForKids')},
          {value: true, label: t('youtube.forKids')},
        ]}
        value={value.madeForKids}
        isDisabled={isDisabled}
        onChange={madeForKids => onChange({...value, madeForKids})}
      />
      <SelectField<string>
        label={t('youtube.category')}
        options={CATEGORIES.map(([categoryId, name]) => ({
          value: categoryId,
          label: t(`youtube.categories.${name}`),
        }))}
        value={value.categoryId ?? CATEGORIES[0][0]}
        isDisabled={isDisabled}
        onChange={categoryId => onChange({...value, categoryId})}
      />
      <TextField
        label={t('youtube.tags')}
        error={getError('youtube_tags_too_long')}
        hint={t('youtube.tagsHint')}
        autoCapitalize="none"
        maxLength={MAX_TAGS_LENGTH}
        editable={!isDisabled}
        value={typedTags ?? value.tags?.join(', ') ?? ''}
        onChangeText={text => {
          setTypedTags(text);
          onChange({...value, tags: parseTags(text)});
        }}
        onBlur={() => setTypedTags(null)}
      />
    </>
  );
};

export default YouTubeOptions;
