import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {
  ErrorResponse,
  type FakeRequest,
  type FakeRoutes,
} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {DesignList} from '../../lib/api/generatedApi';
import CanvaDesignsScreen from './CanvaDesignsScreen';

jest.useFakeTimers();

const buildPage = (
  title: string,
  nextCursor: string | null = null,
): DesignList => ({
  results: [{id: title, title, thumbnailUrl: null, pageCount: 1}],
  nextCursor,
});

const renderDesigns = (routes: FakeRoutes) =>
  renderScreen(CanvaDesignsScreen, {
    params: {requesterId: 'editor-1'},
    routes: {
      'GET /design-connection': {status: 'connected'},
      'GET /designs': buildPage('Poster'),
      'POST /design-exports': {id: 'export-1'},
      ...routes,
    },
  });

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', {name}));

it('loads the next page at the end of the list', async () => {
  await renderDesigns({
    'GET /designs': ({params}: FakeRequest) =>
      params.cursor === 'page-2'
        ? buildPage('Flyer')
        : buildPage('Poster', 'page-2'),
  });

  fireEvent(await screen.findByText('Poster'), 'endReached');

  expect(await screen.findByText('Flyer')).toBeOnTheScreen();
  expect(screen.getByText('Poster')).toBeOnTheScreen();
});

it('replaces the list with the search results', async () => {
  await renderDesigns({
    'GET /designs': ({params}: FakeRequest) =>
      buildPage(params.query === 'fly' ? 'Flyer' : 'Poster'),
  });
  await screen.findByText('Poster');

  fireEvent.changeText(screen.getByLabelText('Search your designs'), 'fly ');

  expect(await screen.findByText('Flyer')).toBeOnTheScreen();
  expect(screen.queryByText('Poster')).toBeNull();
});

it('offers Reconnect when Canva refuses the token', async () => {
  await renderDesigns({
    'GET /designs': new ErrorResponse(409, 'reconnect_required'),
  });

  expect(
    await screen.findByRole('button', {name: 'Reconnect'}),
  ).toBeOnTheScreen();
});

it('explains a refused export', async () => {
  await renderDesigns({
    'POST /design-exports/export-1/import': new ErrorResponse(
      409,
      'design_license_required',
    ),
  });

  await pressButton('Poster');

  expect(await screen.findByText(/premium elements/)).toBeOnTheScreen();
});

it('reports a timeout for an export that never finishes', async () => {
  await renderDesigns({'POST /design-exports/export-1/import': {media: null}});
  await pressButton('Poster');

  await act(() => jest.advanceTimersByTimeAsync(90_000));

  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
});

it('disconnects after a confirmation', async () => {
  const {server} = await renderDesigns({'DELETE /design-connection': null});
  await pressButton('Disconnect Canva');
  server.routes['GET /design-connection'] = {status: 'disconnected'};

  await pressButton('Disconnect');

  expect(
    await screen.findByRole('button', {name: 'Connect Canva'}),
  ).toBeOnTheScreen();
});
