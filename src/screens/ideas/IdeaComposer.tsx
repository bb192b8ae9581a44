import {faMicrophone} from '@fortawesome/free-solid-svg-icons/faMicrophone';
import {faStop} from '@fortawesome/free-solid-svg-icons/faStop';
import React, {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import IconButton from '../../components/ui/IconButton';
import TextField from '../../components/ui/TextField';
import {useBrandFilter} from '../../lib/hooks/useBrandFilter';
import {useDevice} from '../../lib/hooks/useDevice';
import {useErrorMessage} from '../../lib/hooks/useErrorMessage';
import {useLanguage} from '../../lib/hooks/useLanguage';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {useStoredForm} from '../../lib/hooks/useStoredForm';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import {saveIdea} from '../../lib/services/saveIdea';
import type {NewIdea} from '../../lib/store/offlineRecords';
import type {Language} from '../../types/domain';
import DictationPanel from './DictationPanel';
import {useDictation} from './useDictation';

// The server's limit, checked here so that an idea written offline is refused at once too.
const MAX_IDEA_LENGTH = 200_000;

const appendTranscript = (text: string, transcript: string): string =>
  /\S/.test(text.slice(-1)) ? `${text} ${transcript}` : text + transcript;

interface IdeaComposerProps {
  /** Set by a shortcut or deep link that opens the screen to dictate. */
  isDictationRequested: boolean;
  onDictationRequestHandled: () => void;
}

const IdeaComposer: React.FC<IdeaComposerProps> = ({
  isDictationRequested,
  onDictationRequestHandled,
}) => {
  const {t} = useTranslation('ideas');
  const {generateId} = useDevice();
  const {isReadOnly} = useWorkspace();
  const {brandId} = useBrandFilter();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const {status, startDictation, stopDictation, cancelDictation} =
    useDictation();
  const interfaceLanguage = useLanguage();
  const [chosenLanguage, setChosenLanguage] = useState<Language | null>(null);
  const {
    values: {text, isDictated},
    updateValues,
  } = useStoredForm(
    'idea',
    () => ({text: '', isDictated: false}),
    values => values.text !== '',
  );
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string>();
  const lastAttempt = useRef<NewIdea | null>(null);
  const language = chosenLanguage ?? interfaceLanguage;
  const isListening = status === 'listening';
  const isTooLong = text.length > MAX_IDEA_LENGTH;

  const handleChangeText = (newText: string) => {
    updateValues({text: newText, isDictated: isDictated && newText !== ''});
    setSaveError(undefined);
  };

  const handleDictate = (dictationLanguage: Language) => {
    Keyboard.dismiss();
    startDictation(dictationLanguage, transcript =>
      updateValues({
        text: appendTranscript(text, transcript),
        isDictated: true,
      }),
    );
  };

  const handleChangeLanguage = (newLanguage: Language) => {
    setChosenLanguage(newLanguage);
    if (isListening) {
      handleDictate(newLanguage);
    }
  };

  const handleDictationRequest = useEffectEvent(() => {
    onDictationRequestHandled();
    if (!isReadOnly) {
      handleDictate(language);
    }
  });

  useEffect(() => {
    if (isDictationRequested) {
      handleDictationRequest();
    }
  }, [isDictationRequested]);

  const handleSave = async () => {
    cancelDictation();
    Keyboard.dismiss();
    // A second attempt keeps its id, because the first may have reached the server.
    if (lastAttempt.current?.text !== text) {
      lastAttempt.current = {
        id: generateId(),
        text,
        origin: isDictated ? 'voice' : 'typed',
      };
    }
    setIsSaving(true);
    try {
      await dispatch(saveIdea({...lastAttempt.current, brandId}));
      lastAttempt.current = null;
      handleChangeText('');
    } catch (error) {
      setSaveError(getErrorMessage(error));
    } finally {
      setIsSaving(false);
    }
  };

  return (
    <Card isSelected={isListening} className="gap-2.5">
      <TextField
        variant="plain"
        label={t('composer.label')}
        placeholder={t('composer.placeholder')}
        multiline
        editable={!isReadOnly && !isListening && !isSaving}
        value={text}
        error={
          isTooLong
            ? t('errors.idea_too_long', {limit: MAX_IDEA_LENGTH})
            : saveError
        }
        onChangeText={handleChangeText}
        inputClassName="max-h-40"
      />
      <View className="flex-row items-center gap-2.5">
        {isListening ? (
          <IconButton
            icon={faStop}
            variant="danger"
            label={t('dictation.stop')}
            onPress={stopDictation}
          />
        ) : (
          <IconButton
            icon={faMicrophone}
            variant="subtle"
            label={t('dictation.start')}
            isDisabled={isReadOnly || isSaving}
            onPress={() => handleDictate(language)}
          />
        )}
        <AppText
          aria-live="polite"
          variant="note"
          color="textMuted"
          className="flex-1">
          {isListening ? t('dictation.listening') : ''}
        </AppText>
        <Button
          isCompact
          label={t('composer.save')}
          isDisabled={isReadOnly || isTooLong || text.trim() === ''}
          isLoading={isSaving}
          onPress={handleSave}
        />
      </View>
      <DictationPanel
        status={status}
        language={language}
        onChangeLanguage={handleChangeLanguage}
      />
    </Card>
  );
};

export default IdeaComposer;
