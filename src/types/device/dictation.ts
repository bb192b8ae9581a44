import type {Language} from '../domain';

/** `unavailable` means that the phone has no speech recognizer. */
export type DictationPermission = 'granted' | 'denied' | 'unavailable';

export type DictationOutcome = 'finished' | 'no_speech' | 'failed';

export interface DictationHandlers {
  /** Receives everything recognized in this session so far. Earlier words can still change. */
  onTranscript: (transcript: string) => void;
  onEnd: (outcome: DictationOutcome) => void;
}

/** Both functions do nothing once the session has ended. */
export interface DictationSession {
  /** Stops recording. The last transcript and `onEnd` follow. */
  stop: () => void;
  /** Stops recording. No handler is called afterwards. */
  cancel: () => void;
}

export interface DictationDevice {
  /** Audio goes to the phone's recognizer; the app receives only text. */
  dictation: {
    requestPermission: () => Promise<DictationPermission>;
    startSession: (
      language: Language,
      handlers: DictationHandlers,
    ) => DictationSession;
  };
}
