import React from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LANGUAGE_OPTIONS} from '../../lib/helpers/languages';
import Field from '../ui/Field';
import FormTextField from '../ui/FormTextField';
import SegmentedControl from '../ui/SegmentedControl';
import {BRAND_LIMITS, parseTopics, type BrandFieldProps} from './brandForm';

const PRONOUNS = {
  de: {informal: 'du', formal: 'Sie'},
  hu: {informal: 'te', formal: 'Ön'},
};
const FORMS_OF_ADDRESS = ['informal', 'formal'] as const;

/** Name, topics, language and form of address. */
const BrandIdentityFields: React.FC<BrandFieldProps> = ({
  control,
  isDisabled = false,
}) => {
  const {t} = useTranslation('brands');
  const {field: language} = useController({control, name: 'language'});
  const {field: formOfAddress} = useController({
    control,
    name: 'formOfAddress',
  });
  const pronouns = language.value === 'en' ? null : PRONOUNS[language.value];

  const validateTopics = (text: string) => {
    const topics = parseTopics(text);
    if (topics.length > BRAND_LIMITS.topics.maxItems) {
      return t('validation.tooManyTopics', {
        limit: BRAND_LIMITS.topics.maxItems,
      });
    }
    return (
      topics.every(
        topic => topic.length <= BRAND_LIMITS.topics.maxItemLength,
      ) ||
      t('validation.topicTooLong', {limit: BRAND_LIMITS.topics.maxItemLength})
    );
  };

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rules={{
          validate: name => name.trim() !== '' || t('validation.nameRequired'),
        }}
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={BRAND_LIMITS.name.maxLength}
        editable={!isDisabled}
      />
      <FormTextField
        control={control}
        name="topics"
        rules={{validate: validateTopics}}
        label={t('fields.topics')}
        placeholder={t('fields.topicsPlaceholder')}
        hint={t('fields.topicsHint')}
        multiline
        editable={!isDisabled}
      />
      <Field label={t('fields.language')}>
        <SegmentedControl
          label={t('fields.language')}
          options={LANGUAGE_OPTIONS}
          value={language.value}
          onChange={language.onChange}
          isDisabled={isDisabled}
        />
      </Field>
      {pronouns && (
        <Field label={t('fields.formOfAddress')}>
          <SegmentedControl
            label={t('fields.formOfAddress')}
            options={FORMS_OF_ADDRESS.map(value => ({
              value,
              label: t(`fields.${value}`, {pronoun: pronouns[value]}),
            }))}
            value={formOfAddress.value}
            onChange={formOfAddress.onChange}
            isDisabled={isDisabled}
          />
        </Field>
      )}
    </>
  );
};

export default BrandIdentityFields;
