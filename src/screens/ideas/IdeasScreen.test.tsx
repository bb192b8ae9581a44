import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildBrand} from '../../../dev/testing/builders';
import {ErrorResponse} from '../../../dev/testing/fakeServer';
import {buildIdeaSummary} from '../../../dev/testing/postBuilders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {TestOptions} from '../../../dev/testing/startTestRuntime';
import type {IdeaSummary} from '../../lib/api/generatedApi';
import IdeasScreen from './IdeasScreen';

const renderIdeas = async ({
  ideas = [],
  routes,
  ...options
}: TestOptions & {ideas?: IdeaSummary[]; params?: object} = {}) => {
  const result = await renderScreen(IdeasScreen, {
    routes: {
      'GET /ideas': {
        results: ideas,
        totalCount: ideas.length,
        nextOffset: null,
      },
      'POST /ideas': {},
      ...routes,
    },
    ...options,
  });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  const speakPhrase = (phrase: string) =>
    act(() => result.controls.setValue('spokenText', phrase));
  return {...result, speakPhrase};
};

const getComposer = () => screen.getByLabelText('New idea');

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));

beforeEach(() => jest.useFakeTimers());

describe('IdeasScreen', () => {
  it('assigns a new idea to the brand in the filter', async () => {
    const {server} = await renderIdeas({
      brands: [buildBrand(), buildBrand({id: 'brand-2', name: 'Studio Elf'})],
    });
    fireEvent.press(screen.getByRole('radio', {name: 'Studio Elf'}));
    fireEvent.changeText(getComposer(), 'Open day');

    await pressButton('Save idea');

    await waitFor(() =>
      expect(server.listRequests('POST /ideas')).toMatchObject([
        {body: {brandId: 'brand-2'}},
      ]),
    );
  });

  it('appends the live transcript to the typed text', async () => {
    const {speakPhrase} = await renderIdeas();
    fireEvent.changeText(getComposer(), 'Agenda:');
    await pressButton('Dictate');

    speakPhrase('three');
    speakPhrase('questions');

    expect(getComposer()).toHaveDisplayValue('Agenda: three questions');
  });

  it('continues in another language after the words so far', async () => {
    const {controls, speakPhrase} = await renderIdeas();
    await pressButton('Dictate');
    speakPhrase('Hello');

    await act(async () =>
      fireEvent.press(screen.getByRole('radio', {name: 'Magyar'})),
    );
    speakPhrase('világ');

    expect(controls.listEvents('dictationStarted')).toEqual(['en', 'hu']);
    expect(getComposer()).toHaveDisplayValue('Hello világ');
  });

  it('stops listening when the app leaves the foreground', async () => {
    const {controls, speakPhrase} = await renderIdeas();
    await pressButton('Dictate');
    speakPhrase('Heard');

    await act(async () => controls.setValue('isForeground', false));
    speakPhrase('not heard');

    expect(getComposer()).toHaveDisplayValue('Heard');
  });

  it('starts listening when a link asks for dictation', async () => {
    await renderIdeas({params: {startDictation: true}});

    expect(await screen.findByText('Listening…')).toBeOnTheScreen();
  });

  it('offers typing and the settings when the microphone is denied', async () => {
    const {controls} = await renderIdeas({
      controlValues: {microphonePermission: 'denied'},
    });

    await pressButton('Dictate');
    await pressButton('Open phone settings');

    expect(getComposer()).toBeEnabled();
    expect(controls.listEvents('openedAppSettings')).toHaveLength(1);
  });

  it('repeats a refused save with the same id and text', async () => {
    const {server} = await renderIdeas({
      routes: {'POST /ideas': new ErrorResponse(400, 'invalid_input')},
    });
    fireEvent.changeText(getComposer(), 'Three questions');

    await pressButton('Save idea');
    await screen.findByText('Idea · Not synced');
    await pressButton('Retry');

    const [firstRequest, secondRequest] = server.listRequests('POST /ideas');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('refuses a text of more than 200,000 characters', async () => {
    await renderIdeas();

    fireEvent.changeText(getComposer(), 'a'.repeat(200_001));

    expect(screen.getByText(/up to 200,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save idea'})).toBeDisabled();
  });

  it('asks for a channel when an idea has none to go to', async () => {
    await renderIdeas({
      ideas: [
        buildIdeaSummary({suggestedChannelId: null, suggestedSlot: null}),
      ],
    });

    expect(
      screen.getByRole('button', {name: 'Add a channel'}),
    ).toBeOnTheScreen();
  });
});
