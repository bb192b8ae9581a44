import Voice, {
  type SpeechErrorEvent,
  type SpeechResultsEvent,
} from '@react-native-voice/voice';
import {Platform} from 'react-native';
import {PERMISSIONS, requestMultiple} from 'react-native-permissions';
import type {
  DictationDevice,
  DictationHandlers,
  DictationOutcome,
  DictationPermission,
  DictationSession,
} from '../../types/device/dictation';
import type {Language} from '../../types/domain';

export const FINAL_RESULT_TIMEOUT_MS = 2000;

const RECOGNIZER_LOCALES: Record<Language, string> = {
  en: 'en-US',
  de: 'de-DE',
  hu: 'hu-HU',
};
// Android's ERROR_SPEECH_TIMEOUT and ERROR_NO_MATCH, and iOS's "No speech detected".
const NO_SPEECH_MESSAGE_PATTERN = /^(6|7|1110)\//;

// The library has one recognizer, so a session may start only after the previous one is released.
let recognizerQueue: Promise<unknown> = Promise.resolve();

const enqueueCall = (
  call: () => Promise<unknown>,
  onError: () => void,
): void => {
  recognizerQueue = recognizerQueue.then(call).catch(onError);
};

const requestPermission = async (): Promise<DictationPermission> => {
  const statuses = Object.values(
    await requestMultiple(
      Platform.OS === 'ios'
        ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
        : [PERMISSIONS.ANDROID.RECORD_AUDIO],
    ),
  );
  if (statuses.includes('denied') || statuses.includes('blocked')) {
    return 'denied';
  }
  return !statuses.includes('unavailable') && (await Voice.isAvailable())
    ? 'granted'
    : 'unavailable';
};

const startSession = (
  language: Language,
  {onTranscript, onEnd}: DictationHandlers,
): DictationSession => {
  let isActive = true;
  let hasTranscript = false;

  const cancel = () => {
    if (isActive) {
      isActive = false;
      enqueueCall(
        () => Voice.destroy(),
        () => Voice.removeAllListeners(),
      );
    }
  };

  const endSession = (outcome: DictationOutcome) => {
    if (isActive) {
      cancel();
      onEnd(outcome);
    }
  };

  const finishSession = () =>
    endSession(hasTranscript ? 'finished' : 'no_speech');

  const handleResults = ({value: [transcript] = []}: SpeechResultsEvent) => {
    if (isActive && transcript) {
      hasTranscript = true;
      onTranscript(transcript);
    }
  };

  const handleError = ({error}: SpeechErrorEvent) =>
    NO_SPEECH_MESSAGE_PATTERN.test(error?.message ?? '')
      ? finishSession()
      : endSession('failed');

  const startRecognizer = () => {
    Voice.onSpeechError = handleError;
    Voice.onSpeechPartialResults = handleResults;
    // iOS sends results continuously and the end last. Android sends the end, then one result.
    if (Platform.OS === 'ios') {
      Voice.onSpeechResults = handleResults;
      Voice.onSpeechEnd = finishSession;
    } else {
      Voice.onSpeechResults = event => {
        handleResults(event);
        finishSession();
      };
    }
    return Voice.start(RECOGNIZER_LOCALES[language]);
  };

  enqueueCall(startRecognizer, () => endSession('failed'));

  return {
    cancel,
    stop: () => {
      if (isActive) {
        enqueueCall(() => Voice.stop(), finishSession);
        setTimeout(finishSession, FINAL_RESULT_TIMEOUT_MS);
      }
    },
  };
};

export const createNativeDictation = (): DictationDevice => ({
  dictation: {requestPermission, startSession},
});
