import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {ErrorResponse} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {VoiceProfile} from '../../lib/api/generatedApi';
import VoiceScreen from './VoiceScreen';

const SAVE_ROUTE = 'PATCH /brands/brand-1/voice';
const PROFILE: VoiceProfile = {
  brandId: 'brand-1',
  styleNotes: '',
  bannedWords: [],
  updatedAt: null,
  sampleCount: 0,
  measuredPostCount: 0,
  measuredStyle: null,
  editCount: 3,
  habits: [{habit: 'removes_hashtags', editCount: 3}],
  avoidedWords: [],
  bestPosts: [],
};

const renderVoice = (saveResponse: VoiceProfile | ErrorResponse = PROFILE) =>
  renderScreen(VoiceScreen, {
    routes: {
      'GET /brands/brand-1/voice': PROFILE,
      'GET /brands/brand-1/voice/samples': {results: []},
      'GET /channel-connections': {results: []},
      [SAVE_ROUTE]: saveResponse,
    },
  });

const saveBannedWords = async (text: string) => {
  await userEvent.press(await screen.findByText('Banned words'));
  fireEvent.changeText(screen.getByLabelText('Words and phrases'), text);
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
};

it('describes a learned habit in plain words', async () => {
  await renderVoice();

  expect(await screen.findByText('You remove hashtags')).toBeOnTheScreen();
});

it('saves banned words separated by commas or line breaks', async () => {
  const {server} = await renderVoice();

  await saveBannedWords('synergy, game changer\nthrilled,');

  expect(server.listRequests(SAVE_ROUTE)).toMatchObject([
    {body: {bannedWords: ['synergy', 'game changer', 'thrilled']}},
  ]);
});

it('keeps the typed words when saving fails', async () => {
  await renderVoice(new ErrorResponse(429, 'rate_limited'));

  await saveBannedWords('synergy');

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('synergy')).toBeOnTheScreen();
});
