import {screen, userEvent} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import PhoneSettingsScreen from './PhoneSettingsScreen';

const renderSettings = (controlValues = {}) =>
  renderScreen(PhoneSettingsScreen, {controlValues});

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', {name}));

it('turns notifications on', async () => {
  await renderSettings({notificationPermission: 'granted on request'});

  await pressButton('Turn on');

  expect(await screen.findByText('On')).toBeTruthy();
});

it.each([
  ['notificationPermission', 'Turn on'],
  ['remindersPermission', /Reminders list/],
])(
  'links to the phone’s settings when %s is denied',
  async (controlName, buttonName) => {
    const {controls} = await renderSettings({[controlName]: 'denied'});

    await pressButton(buttonName);
    await pressButton('Open phone settings');

    expect(controls.listEvents('openedAppSettings')).toHaveLength(1);
  },
);

it('warns while Background App Refresh is off', async () => {
  await renderSettings({isBackgroundFetchAvailable: false});

  expect(await screen.findByText(/Background App Refresh is off/)).toBeTruthy();
});

it('offers the dictation shortcut in place of Reminders on Android', async () => {
  await renderSettings({platform: 'android'});

  await screen.findByText('Dictate an idea');
  expect(screen.queryByText('Reminders list')).toBeNull();
});
