import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildUser, buildWorkspace} from '../../../dev/testing/builders';
import {ErrorResponse, type FakeRequest} from '../../../dev/testing/fakeServer';
import {buildPost} from '../../../dev/testing/postBuilders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {TestOptions} from '../../../dev/testing/startTestRuntime';
import StackScreen from '../../components/layout/StackScreen';
import type {PostChangesRequest} from '../../lib/api/generatedApi';
import {selectQueueItems} from '../../lib/store/offlineSlice';
import PostEditorScreen from './PostEditorScreen';

const SAVE_ROUTE = 'POST /posts/post-1/revisions';
const REWRITE_ROUTE = 'POST /posts/post-1/rewrite';

const renderEditor = async ({routes, ...options}: TestOptions = {}) => {
  let post = buildPost();
  const result = await renderScreen(PostEditorScreen, {
    params: {postId: post.id},
    routes: {
      'GET /posts/post-1': () => post,
      [SAVE_ROUTE]: ({body}: FakeRequest) => {
        const {baseRevision, text} = body as PostChangesRequest;
        post = buildPost({revision: baseRevision + 1, text});
        return post;
      },
      [REWRITE_ROUTE]: () => {
        post = buildPost({revision: post.revision + 1, text: 'Short.'});
        return post;
      },
      ...routes,
    },
    ...options,
  });
  await screen.findByLabelText('Post text');
  return result;
};

const typeText = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Post text'), text);

const pressButton = (name: string) =>
  fireEvent.press(screen.getByRole('button', {name}));

beforeEach(() => jest.useFakeTimers());

describe('PostEditorScreen', () => {
  it('counts the length in UTF-16 units', async () => {
    await renderEditor();

    typeText(`${'a'.repeat(2198)}🚀🚀`);

    expect(screen.getByText('Saving · 2,202 / 3,000')).toBeOnTheScreen();
  });

  it('does not render the screen for a keystroke', async () => {
    await renderEditor();
    const {props} = screen.UNSAFE_getByType(StackScreen);

    typeText('One page is enough. Really.');

    expect(screen.UNSAFE_getByType(StackScreen).props === props).toBe(true);
  });

  it('rewrites the revision that holds the typed text', async () => {
    const {server} = await renderEditor();
    typeText('A long text.');

    pressButton('Shorter');

    await screen.findByDisplayValue('Short.');
    expect(server.listRequests(REWRITE_ROUTE)[0].body).toEqual({
      baseRevision: 2,
      kind: 'shorter',
    });
  });

  it('starts no rewrite when the typed text cannot be saved', async () => {
    const {server} = await renderEditor({
      routes: {[SAVE_ROUTE]: new ErrorResponse(429, 'rate_limited')},
    });
    typeText('A long text.');

    pressButton('Shorter');

    await screen.findByText('Your changes aren’t saved yet');
    expect(server.listRequests(REWRITE_ROUTE)).toEqual([]);
  });

  it('saves the typed text after it has closed', async () => {
    const {server, isClosed} = await renderEditor();
    typeText('Last words.');

    pressButton('Back');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(isClosed()).toBe(true);
    expect(server.listRequests(SAVE_ROUTE).map(({body}) => body)).toEqual([
      {baseRevision: 1, text: 'Last words.'},
    ]);
  });

  it('keeps a text that cannot be saved in the queue after it has closed', async () => {
    const {runtime} = await renderEditor({
      routes: {[SAVE_ROUTE]: new ErrorResponse(409, 'post_published')},
    });
    typeText('Last words.');

    pressButton('Back');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(selectQueueItems(runtime.store.getState())).toMatchObject([
      {edits: {text: 'Last words.'}, error: {code: 'post_published'}},
    ]);
  });

  it('saves at once when the app leaves the foreground', async () => {
    const {controls, server} = await renderEditor();
    typeText('Last words.');

    await act(async () => controls.setValue('isForeground', false));

    expect(server.listRequests(SAVE_ROUTE)).toHaveLength(1);
  });

  it('locks the text on an expired plan', async () => {
    await renderEditor({
      user: buildUser({workspaces: [buildWorkspace({plan: 'expired'})]}),
    });

    expect(screen.getByLabelText('Post text')).toBeDisabled();
  });
});
