import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useDevice} from '../../lib/hooks/useDevice';
import type {
  DictationOutcome,
  DictationSession,
} from '../../types/device/dictation';
import type {Language} from '../../types/domain';

export type DictationStatus =
  'idle' | 'listening' | 'denied' | 'unavailable' | DictationOutcome;

interface Dictation {
  status: DictationStatus;
  /** Replaces a running session. `onTranscript` receives the whole transcript so far. */
  startDictation: (
    language: Language,
    onTranscript: (transcript: string) => void,
  ) => Promise<void>;
  /** Lets the recognizer deliver its last words. */
  stopDictation: () => void;
  cancelDictation: () => void;
}

/** The microphone is released when the screen or the app leaves the foreground. */
export const useDictation = (): Dictation => {
  const {dictation, lifecycle} = useDevice();
  const [status, setStatus] = useState<DictationStatus>('idle');
  const session = useRef<DictationSession | null>(null);
  const cancellationCount = useRef(0);

  const stopDictation = useCallback(() => session.current?.stop(), []);

  const cancelDictation = useCallback(() => {
    cancellationCount.current += 1;
    session.current?.cancel();
    session.current = null;
    setStatus('idle');
  }, []);

  const startDictation = useCallback<Dictation['startDictation']>(
    async (language, onTranscript) => {
      cancelDictation();
      const expectedCount = cancellationCount.current;
      const permission = await dictation.requestPermission();
      if (cancellationCount.current !== expectedCount) {
        return;
      }
      if (permission !== 'granted') {
        setStatus(permission);
        return;
      }
      setStatus('listening');
      session.current = dictation.startSession(language, {
        onTranscript,
        onEnd: setStatus,
      });
    },
    [cancelDictation, dictation],
  );

  useFocusEffect(useCallback(() => cancelDictation, [cancelDictation]));

  useEffect(
    () =>
      lifecycle.subscribe(isForeground => {
        if (!isForeground) {
          stopDictation();
        }
      }),
    [lifecycle, stopDictation],
  );

  return {status, startDictation, stopDictation, cancelDictation};
};
