import {screen, userEvent} from '@testing-library/react-native';
import React from 'react';
import {renderScreen} from '../../../dev/testing/renderScreen';
import VoiceImport from './VoiceImport';

const CHANNEL = {
  id: 'channel-1',
  brandId: 'brand-1',
  network: 'instagram',
  status: 'connected',
  accountName: 'nordlicht',
  hasHistory: true,
};

const renderImport = () =>
  renderScreen(() => <VoiceImport brandId="brand-1" />, {
    routes: {
      'GET /channel-connections': {
        results: [
          CHANNEL,
          {
            ...CHANNEL,
            id: 'channel-2',
            network: 'linkedin_profile',
            hasHistory: false,
          },
          {...CHANNEL, id: 'channel-3', network: 'fb_page', status: 'expired'},
          {...CHANNEL, id: 'channel-4', network: 'tiktok', brandId: 'brand-2'},
        ],
      },
      'POST /channels/channel-1/history-import': {
        importedCount: 4,
        duplicateCount: 2,
        generatedCount: 1,
        tooShortCount: 0,
        tooLongCount: 0,
        overLimitCount: 0,
      },
    },
  });

it('offers only the connected channels of the brand that list past posts', async () => {
  await renderImport();

  expect(await screen.findByText(/^Import from/)).toHaveTextContent(
    'Import from Instagram',
  );
});

it('says why posts were left out', async () => {
  await renderImport();

  await userEvent.press(await screen.findByText('Import from Instagram'));

  expect(
    await screen.findByText('Left out: 2 duplicates and 1 unedited AI draft.'),
  ).toBeOnTheScreen();
});

it('refuses an oversized file before uploading it', async () => {
  const {controls} = await renderImport();
  controls.setValue('documentPicker', 'oversizedFile');

  await userEvent.press(screen.getByText('Choose a LinkedIn export'));

  expect(await screen.findByText(/That file is too large/)).toBeOnTheScreen();
});
