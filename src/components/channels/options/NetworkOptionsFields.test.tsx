import {fireEvent, screen} from '@testing-library/react-native';
import {buildChannel} from '../../../../dev/testing/builders';
import {renderScreen} from '../../../../dev/testing/renderScreen';
import type {
  NetworkOptionsRequest,
  TikTokCreator,
} from '../../../lib/api/generatedApi';
import type {Network} from '../../../types/domain';
import NetworkOptionsFields from './NetworkOptionsFields';

jest.useFakeTimers();

const CREATOR: TikTokCreator = {
  nickname: 'Studio Elf',
  privacyLevels: ['FOLLOWER_OF_CREATOR', 'SELF_ONLY'],
  isCommentDisabled: false,
  isDuetDisabled: true,
  isStitchDisabled: false,
  maxVideoSeconds: 180,
};

const renderFields = async (
  network: Network,
  value: NetworkOptionsRequest = {},
) => {
  const onChange = jest.fn();
  await renderScreen(
    <NetworkOptionsFields
      channel={buildChannel({network})}
      media={[]}
      value={value}
      onChange={onChange}
    />,
    {
      routes: {'GET /channels/channel-1/tiktok-creator': CREATOR},
    },
  );
  return onChange;
};

const renderTikTokFields = async (value?: NetworkOptionsRequest) => {
  const onChange = await renderFields('tiktok', value);
  await screen.findByText('Posting as Studio Elf');
  return onChange;
};

it('renders nothing for LinkedIn', async () => {
  await renderFields('linkedin_profile');

  expect(screen.queryByText(/Nordlicht/)).toBeNull();
});

it('offers the privacy levels of the TikTok account with none selected', async () => {
  await renderTikTokFields();

  fireEvent.press(screen.getByRole('button', {name: 'Who can watch: Choose'}));

  expect(await screen.findAllByRole('radio', {checked: false})).toHaveLength(2);
  expect(screen.queryByRole('radio', {name: 'Everyone'})).toBeNull();
});

it('disables an interaction that the TikTok account has switched off', async () => {
  await renderTikTokFields();

  expect(screen.getByRole('checkbox', {name: /Allow Duet/})).toBeDisabled();
});

it('clears both disclosures with the commercial content checkbox', async () => {
  const onChange = await renderTikTokFields({
    isCommercial: true,
    isBrandedContent: true,
  });

  fireEvent.press(screen.getByRole('checkbox', {name: /Commercial content/}));

  expect(onChange).toHaveBeenCalledWith({
    isCommercial: false,
    isBrandedContent: false,
    promotesOwnBrand: false,
  });
});

it('shows an option blocker as a field error', async () => {
  await renderScreen(
    <NetworkOptionsFields
      channel={buildChannel({network: 'youtube'})}
      media={[]}
      value={{}}
      blockers={[{code: 'youtube_title_required', details: {}}]}
      onChange={jest.fn()}
    />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Give the YouTube video a title.',
  );
});

it('parses YouTube tags without changing the typed text', async () => {
  const onChange = await renderFields('youtube');

  fireEvent.changeText(
    screen.getByLabelText('Tags (optional)'),
    'logo,, brand design, ',
  );

  expect(onChange).toHaveBeenCalledWith({tags: ['logo', 'brand design']});
  expect(screen.getByLabelText('Tags (optional)')).toHaveDisplayValue(
    'logo,, brand design, ',
  );
});
