import {v4 as generateUuid} from 'uuid';
import {createEmitter} from '../../src/lib/helpers/emitter';
import {readJson, writeJson} from '../../src/lib/helpers/jsonStorage';
import type {KeyValueStorage} from '../../src/types/device/core';
import type {
  BackgroundFetch,
  Biometrics,
  IncomingIdea,
  IncomingIdeas,
  PhoneDevice,
  Reminders,
} from '../../src/types/device/phone';
import type {DeviceControls} from './DeviceControls';
import {createFakeNotifications} from './notifications';

const IDEAS_KEY = 'fake:incomingIdeas';
const IDEA_LIST = {id: 'post-ideas', title: 'Post ideas'};
const REMINDER_LISTS = [{id: 'groceries', title: 'Groceries'}, IDEA_LIST];

const createFakeBiometrics = (controls: DeviceControls): Biometrics => {
  const outcome = controls.addSelect('biometricOutcome', 'Biometric prompt', [
    'confirmed',
    'cancelled',
    'failed',
    'unavailable',
  ]);
  return {
    confirmIdentity: async ({prompt}) => {
      controls.recordEvent('biometricPrompt', prompt);
      return outcome.getValue();
    },
  };
};

const createFakeBackgroundFetch = (
  controls: DeviceControls,
): BackgroundFetch => {
  const isAvailable = controls.addToggle(
    'isBackgroundFetchAvailable',
    'Background App Refresh',
    true,
  );
  const fetches = createEmitter<void>();
  controls.addAction('backgroundFetch', 'Run a background fetch', () =>
    fetches.emit(),
  );
  return {
    isAvailable: async () => isAvailable.getValue(),
    registerTask: task =>
      fetches.subscribe(async () => {
        await task();
        controls.recordEvent('backgroundFetchFinished', true);
      }),
  };
};

const createFakeIncomingIdeas = (
  controls: DeviceControls,
  storage: KeyValueStorage,
): IncomingIdeas => {
  const shares = createEmitter<void>();
  const listIdeas = () => readJson<IncomingIdea[]>(storage, IDEAS_KEY, []);
  const addIdea = async (text: string, origin: IncomingIdea['origin']) =>
    writeJson(storage, IDEAS_KEY, [
      ...(await listIdeas()),
      {id: generateUuid(), text, origin},
    ]);

  controls.addAction('incomingShare', 'Share text or a link', async text => {
    await addIdea(text, 'share');
    shares.emit();
  });
  controls.addAction('assistantNote', 'Tell the assistant', async text => {
    await addIdea(text, 'assistant');
    // The app becomes active again when the assistant closes.
    controls.setValue('isForeground', true);
  });

  return {
    listIdeas,
    removeIdea: async id =>
      writeJson(
        storage,
        IDEAS_KEY,
        (await listIdeas()).filter(idea => idea.id !== id),
      ),
    subscribeToShares: shares.subscribe,
  };
};

const createFakeReminders = (controls: DeviceControls): Reminders => {
  const permission = controls.addSelect(
    'remindersPermission',
    'Reminders permission',
    ['granted', 'denied'],
  );
  const titles = controls.addText(
    'reminderTitles',
    `Reminders in "${IDEA_LIST.title}", separated by ;`,
    'Why we stopped sending slide decks',
  );
  const hasPermission = async () => permission.getValue() === 'granted';
  return {
    hasPermission,
    requestPermission: hasPermission,
    getLists: async () => ((await hasPermission()) ? REMINDER_LISTS : []),
    getIncompleteReminders: async listId =>
      listId === IDEA_LIST.id && (await hasPermission())
        ? titles
            .getValue()
            .split(';')
            .map(title => ({id: title, title, notes: ''}))
        : [],
  };
};

export const createFakePhone = (
  controls: DeviceControls,
  storage: KeyValueStorage,
): PhoneDevice => {
  const platform = controls
    .addSelect('platform', 'Platform (after a reload)', ['ios', 'android'])
    .getValue();
  return {
    platform,
    notifications: createFakeNotifications(controls, storage),
    biometrics: createFakeBiometrics(controls),
    backgroundFetch: createFakeBackgroundFetch(controls),
    widget: {
      setContent: content => {
        const previousContent = controls.listEvents('widgetContent').at(-1);
        if (JSON.stringify(content) !== JSON.stringify(previousContent)) {
          controls.recordEvent('widgetContent', content);
        }
      },
    },
    incomingIdeas: createFakeIncomingIdeas(controls, storage),
    reminders: platform === 'ios' ? createFakeReminders(controls) : null,
  };
};
