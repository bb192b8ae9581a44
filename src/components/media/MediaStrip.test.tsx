import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import React, {useState} from 'react';
import {ErrorResponse, type FakeRoutes} from '../../../dev/testing/fakeServer';
import {buildMedia} from '../../../dev/testing/mediaBuilders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {Media} from '../../lib/api/generatedApi';
import {useMediaEditor} from '../../lib/hooks/useMediaEditor';
import type {LocalMediaFile} from '../../types/device/media';
import MediaStrip from './MediaStrip';

jest.useFakeTimers({doNotFake: ['queueMicrotask', 'nextTick']});

const CHAIRS = buildMedia({id: 'chairs', altText: 'Chairs'});
const STAGE = buildMedia({id: 'stage', altText: 'Stage'});

const StatefulStrip: React.FC<{initialMedia: Media[]}> = ({initialMedia}) => {
  const [media, onChange] = useState(initialMedia);
  const [files, onFilesChange] = useState<LocalMediaFile[]>([]);
  return (
    <MediaStrip
      editor={useMediaEditor({
        media,
        onChange,
        files,
        onFilesChange,
        brandId: 'brand-1',
        text: 'Doors open.',
      })}
    />
  );
};

const renderStrip = (
  media: Media[],
  routes: FakeRoutes = {},
  controlValues = {},
) =>
  renderScreen(<StatefulStrip initialMedia={media} />, {
    routes,
    controlValues: {mediaPicker: 'samplePhoto', ...controlValues},
  });

const findButton = (name: string | RegExp) =>
  screen.findByRole('button', {name});
const pressButton = async (name: string | RegExp) =>
  userEvent.press(await findButton(name));

const addPhoto = async () => {
  await pressButton('Add media');
  await pressButton('Choose photos or a video');
};

it('shows progress until the upload finishes', async () => {
  await renderStrip([], {
    'POST /media': () =>
      new Promise(resolve => setTimeout(resolve, 500, CHAIRS)),
  });

  await addPhoto();

  await screen.findByRole('progressbar', {name: 'Uploading'});
  await findButton('Image 1: Chairs');
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('retries a failed upload on request', async () => {
  const {server} = await renderStrip([], {
    'POST /media': new ErrorResponse(429, 'rate_limited'),
  });
  await addPhoto();
  const retryButton = await findButton('Retry');
  server.routes['POST /media'] = CHAIRS;

  fireEvent.press(retryButton);

  expect(await findButton('Image 1: Chairs')).toBeOnTheScreen();
});

it('uploads a photo that was picked offline once the connection returns', async () => {
  const {controls} = await renderStrip([], {'POST /media': CHAIRS});
  act(() => controls.setValue('isOnline', false));
  await addPhoto();
  await findButton('Cancel upload');

  act(() => controls.setValue('isOnline', true));

  expect(await findButton('Image 1: Chairs')).toBeOnTheScreen();
});

it('does not add a cancelled upload', async () => {
  await renderStrip([], {
    'POST /media': () =>
      new Promise(resolve => setTimeout(resolve, 500, CHAIRS)),
  });
  await addPhoto();

  await pressButton('Cancel upload');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByRole('button', {name: /Chairs/})).toBeNull();
});

it('offers the phone settings when access is denied', async () => {
  const {controls} = await renderStrip([], {}, {mediaPicker: 'denied'});
  await addPhoto();

  await pressButton('Open phone settings');

  expect(controls.listEvents('openedAppSettings')).toHaveLength(1);
});

it('moves an image to the right', async () => {
  await renderStrip([CHAIRS, STAGE]);
  await pressButton('Image 1: Chairs');

  await pressButton('Move right');

  expect(await findButton('Image 2: Chairs')).toBeOnTheScreen();
});

it('restores a removed image at its index on Undo', async () => {
  await renderStrip([CHAIRS, STAGE]);
  await pressButton('Image 1: Chairs');
  await pressButton('Remove');
  await findButton('Image 1: Stage');

  await pressButton('Undo');

  expect(await findButton('Image 1: Chairs')).toBeOnTheScreen();
});

it('saves typed alt text when its sheet is closed', async () => {
  await renderStrip([CHAIRS], {'POST /media/chairs/alt-text': STAGE});
  await pressButton('Image 1: Chairs');
  await pressButton(/Alt text/);
  fireEvent.changeText(
    await screen.findByLabelText('What does the image show?'),
    'Stage',
  );

  await pressButton('Close');

  expect(await findButton('Image 1: Stage')).toBeOnTheScreen();
});

it('replaces the existing text card', async () => {
  const newCard = buildMedia({
    id: 'new',
    origin: 'text_card',
    altText: 'Doors open.',
  });
  await renderStrip([buildMedia({origin: 'text_card'})], {
    'POST /media/text-cards': newCard,
  });
  await pressButton('Add media');

  await pressButton(/Update the text card/);

  expect(await findButton('Image 1: Doors open.')).toBeOnTheScreen();
});
