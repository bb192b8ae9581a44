import React from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import FormTextField from '../ui/FormTextField';
import ServerPresets from './ServerPresets';
import type {SourceFormValues} from './sourceForm';
import type {FormProviderName} from './sourceProviders';

const MAX_PORT = 65535;

const isValidPort = (text: string) =>
  /^[1-9]\d*$/.test(text) && Number(text) <= MAX_PORT;

interface SourceFormFieldsProps {
  provider: FormProviderName;
  form: UseFormReturn<SourceFormValues>;
  onSubmit: () => void;
}

const SourceFormFields: React.FC<SourceFormFieldsProps> = ({
  provider,
  form,
  onSubmit,
}) => {
  const {t} = useTranslation('connections');
  const sharedProps = {
    control: form.control,
    rules: {
      validate: (text: string) => text.trim() !== '' || t('form.required'),
    },
    autoCapitalize: 'none',
    autoCorrect: false,
  } as const;
  const addressProps = {
    ...sharedProps,
    label: t(`form.${provider}.label`),
    hint: t(`form.${provider}.hint`),
    inputMode: 'url',
  } as const;

  if (provider === 'ics' || provider === 'feed') {
    return (
      <FormTextField
        {...addressProps}
        name="url"
        placeholder="https://"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    );
  }

  const addressName = provider === 'imap' ? 'host' : 'url';
  return (
    <>
      <ServerPresets form={form} name={addressName} />
      <View className="flex-row gap-2">
        <View className="flex-1">
          <FormTextField
            {...addressProps}
            name={addressName}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('username')}
          />
        </View>
        {provider === 'imap' && (
          <View className="w-20">
            <FormTextField
              control={form.control}
              name="port"
              label={t('form.port')}
              rules={{validate: text => isValidPort(text) || `1–${MAX_PORT}`}}
              inputMode="numeric"
            />
          </View>
        )}
      </View>
      <FormTextField
        {...sharedProps}
        name="username"
        label={t('form.username')}
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...sharedProps}
        name="password"
        label={t('form.password')}
        hint={t('form.passwordHint')}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
};

export default SourceFormFields;
