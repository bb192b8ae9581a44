import type {
  DictationDevice,
  DictationHandlers,
} from '../../src/types/device/dictation';
import type {DeviceControls} from './DeviceControls';

export const createFakeDictation = (
  controls: DeviceControls,
): DictationDevice => {
  const permission = controls.addSelect(
    'microphonePermission',
    'Microphone permission',
    ['granted', 'denied', 'unavailable'],
  );
  let activeSession: {handlers: DictationHandlers; phrases: string[]} | null =
    null;

  controls.addAction('spokenText', 'Speak while dictating', phrase => {
    activeSession?.phrases.push(phrase);
    activeSession?.handlers.onTranscript(activeSession.phrases.join(' '));
  });

  return {
    dictation: {
      requestPermission: async () => permission.getValue(),
      startSession: (language, handlers) => {
        const session = {handlers, phrases: []};
        activeSession = session;
        controls.recordEvent('dictationStarted', language);
        return {
          stop: () => {
            if (activeSession === session) {
              activeSession = null;
              handlers.onEnd(
                session.phrases.length > 0 ? 'finished' : 'no_speech',
              );
            }
          },
          cancel: () => {
            if (activeSession === session) {
              activeSession = null;
            }
          },
        };
      },
    },
  };
};
