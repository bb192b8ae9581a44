import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildUser, buildWorkspace} from '../../../dev/testing/builders';
import {ErrorResponse} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {TestOptions} from '../../../dev/testing/startTestRuntime';
import QuickPostScreen from './QuickPostScreen';

jest.useFakeTimers();

const READY_CHECK = {
  channels: [{channelId: 'channel-1', maxTextLength: 3000, blockers: []}],
  timeWarnings: [],
};

const getButton = (name: string) => screen.getByRole('button', {name});

const renderWithText = async ({routes, ...options}: TestOptions = {}) => {
  const result = await renderScreen(QuickPostScreen, {
    ...options,
    routes: {'POST /quick-posts/check': READY_CHECK, ...routes},
  });
  fireEvent.changeText(screen.getByLabelText('Post text'), 'Doors open 🚀');
  await screen.findByText('Ready for LinkedIn');
  return result;
};

it('counts the text in UTF-16 code units', async () => {
  await renderWithText();

  expect(screen.getByText('13 / 3,000')).toBeOnTheScreen();
});

it('discards an empty post without a question', async () => {
  const {isClosed} = await renderScreen(QuickPostScreen);

  fireEvent.press(getButton('Discard'));

  await waitFor(() => expect(isClosed()).toBe(true));
});

it('keeps the text when discarding is cancelled', async () => {
  await renderWithText();
  fireEvent.press(getButton('Discard'));

  fireEvent.press(await screen.findByRole('button', {name: 'Keep editing'}));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByLabelText('Post text')).toHaveDisplayValue(
    'Doors open 🚀',
  );
});

it('shows editors Submit instead of Post now', async () => {
  await renderWithText({
    user: buildUser({workspaces: [buildWorkspace({role: 'editor'})]}),
  });

  expect(getButton('Submit')).toBeEnabled();
  expect(screen.queryByRole('button', {name: 'Post now'})).toBeNull();
});

it('disables Post now while offline', async () => {
  const {controls} = await renderWithText();

  act(() => controls.setValue('isOnline', false));

  expect(getButton('Post now')).toBeDisabled();
});

it('repeats a failed request with the same idempotency key', async () => {
  const {server} = await renderWithText({
    routes: {'POST /quick-posts': new ErrorResponse(429, 'rate_limited')},
  });
  fireEvent.press(getButton('Post now'));
  await screen.findByText(/Too many attempts/);

  fireEvent.press(
    await screen.findByRole('button', {name: 'Post now', disabled: false}),
  );

  await waitFor(() =>
    expect(server.listRequests('POST /quick-posts')).toHaveLength(2),
  );
  const [firstRequest, secondRequest] =
    server.listRequests('POST /quick-posts');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it('says when a second approval is still required', async () => {
  await renderWithText({
    routes: {'POST /quick-posts': {results: [{status: 'approved_1'}]}},
  });

  fireEvent.press(getButton('Post now'));

  expect(await screen.findByText(/needs one more approval/)).toBeOnTheScreen();
});

it('leads to Sources & channels when there is no channel', async () => {
  const {navigationActions} = await renderScreen(QuickPostScreen, {
    channels: [],
  });

  fireEvent.press(getButton('Add a channel'));

  expect(navigationActions).toMatchObject([{payload: {name: 'Connections'}}]);
});

it('removes the stored text when it is discarded', async () => {
  const {runtime} = await renderWithText();
  const listRecords = () => runtime.store.getState().offline.records;
  expect(listRecords()).toHaveLength(1);
  fireEvent.press(getButton('Discard'));
  await screen.findByText('Discard your changes?');

  fireEvent.press(screen.getAllByRole('button', {name: 'Discard'}).at(-1)!);

  await waitFor(() => expect(listRecords()).toEqual([]));
});
