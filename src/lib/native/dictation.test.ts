import Voice from '@react-native-voice/voice';
import {Platform} from 'react-native';
import {requestMultiple} from 'react-native-permissions';
import {createNativeDictation, FINAL_RESULT_TIMEOUT_MS} from './dictation';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-voice/voice', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  destroy: jest.fn(),
  isAvailable: jest.fn(async () => 1),
}));

const {dictation} = createNativeDictation();

const startSession = async () => {
  const handlers = {onTranscript: jest.fn(), onEnd: jest.fn()};
  const session = dictation.startSession('hu', handlers);
  await jest.advanceTimersByTimeAsync(0);
  return {session, ...handlers};
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('native dictation', () => {
  it('is granted with the microphone and speech recognition on iOS', async () => {
    expect(await dictation.requestPermission()).toBe('granted');
    expect(requestMultiple).toHaveBeenCalledWith([
      'ios.permission.MICROPHONE',
      'ios.permission.SPEECH_RECOGNITION',
    ]);
  });

  it('is denied when one of the permissions is blocked', async () => {
    (requestMultiple as jest.Mock).mockResolvedValueOnce({
      microphone: 'granted',
      speech: 'blocked',
    });

    expect(await dictation.requestPermission()).toBe('denied');
  });

  it('is unavailable without a recognizer', async () => {
    jest.mocked(Voice.isAvailable).mockResolvedValueOnce(0);

    expect(await dictation.requestPermission()).toBe('unavailable');
  });

  it('starts the recognizer in the chosen language', async () => {
    await startSession();

    expect(Voice.start).toHaveBeenCalledWith('hu-HU');
  });

  it('keeps listening after a result on iOS', async () => {
    const {onTranscript, onEnd} = await startSession();

    Voice.onSpeechResults({value: ['három']});

    expect(onTranscript).toHaveBeenCalledWith('három');
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('finishes with the final result on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const {onTranscript, onEnd} = await startSession();

    Voice.onSpeechResults({value: ['három kérdés', 'három kérés']});

    expect(onTranscript).toHaveBeenCalledWith('három kérdés');
    expect(onEnd).toHaveBeenCalledWith('finished');
  });

  it.each([
    ['7/No match', 'no_speech'],
    ['2/Network error', 'failed'],
  ])('reports the error "%s" as %s', async (message, expected) => {
    const {onEnd} = await startSession();

    Voice.onSpeechError({error: {message}});

    expect(onEnd).toHaveBeenCalledWith(expected);
  });

  it('finishes after a stop although the recognizer sends nothing more', async () => {
    const {session, onEnd} = await startSession();
    Voice.onSpeechPartialResults({value: ['három']});

    session.stop();
    await jest.advanceTimersByTimeAsync(FINAL_RESULT_TIMEOUT_MS);

    expect(onEnd).toHaveBeenCalledWith('finished');
  });

  it('releases the recognizer and ignores late results after a cancellation', async () => {
    const {session, onTranscript} = await startSession();

    session.cancel();
    Voice.onSpeechResults({value: ['három']});
    await jest.advanceTimersByTimeAsync(0);

    expect(Voice.destroy).toHaveBeenCalledTimes(1);
    expect(onTranscript).not.toHaveBeenCalled();
  });
});
