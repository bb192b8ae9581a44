import {screen, userEvent} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {TestOptions} from '../../../dev/testing/startTestRuntime';
import LocationScreen from './LocationScreen';

const renderLocation = (controlValues: TestOptions['controlValues']) =>
  renderScreen(LocationScreen, {
    controlValues,
    routes: {
      'GET /locations': {homeCity: null, deviceCity: null, manualStays: []},
    },
  });

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', {name}));

describe('LocationScreen', () => {
  it('asks for the home city once location is allowed', async () => {
    await renderLocation({locationPromptAnswer: 'granted'});

    await pressButton('Allow location');

    expect(await screen.findByLabelText('Search for a city')).toBeOnTheScreen();
  });

  it('leads to the system settings after a denial', async () => {
    const {controls} = await renderLocation({locationPromptAnswer: 'blocked'});

    await pressButton('Allow location');
    await pressButton('Open phone settings');

    expect(controls.listEvents('openedAppSettings')).toHaveLength(1);
  });

  it('says when the phone finds no position', async () => {
    await renderLocation({locationPermission: 'granted', city: 'no signal'});

    await pressButton('Check now');

    expect(
      await screen.findByText(/couldn’t find its position/),
    ).toBeOnTheScreen();
  });
});
