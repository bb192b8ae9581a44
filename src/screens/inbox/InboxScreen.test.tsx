import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  buildChannel,
  buildUser,
  buildWorkspace,
} from '../../../dev/testing/builders';
import {ErrorResponse} from '../../../dev/testing/fakeServer';
import {buildComment, buildComments} from '../../../dev/testing/inboxBuilders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {TestOptions} from '../../../dev/testing/startTestRuntime';
import Field from '../../components/ui/Field';
import {api, type InboxComment} from '../../lib/api/generatedApi';
import InboxScreen from './InboxScreen';

// Each card has one Field, so its calls count the cards that rendered.
jest.mock('../../components/ui/Field', () => jest.fn(({children}) => children));

const renderInbox = async (
  results: InboxComment[],
  {routes, ...options}: TestOptions = {},
) => {
  const rendered = await renderScreen(InboxScreen, {
    channels: [buildChannel({network: 'fb_page', status: 'connected'})],
    routes: {
      'GET /inbox': {results, hasMore: false},
      'GET /inbox/summary': {newCount: results.length, deniedChannelIds: []},
      'PUT /inbox/comment-0/draft': null,
      ...routes,
    },
    ...options,
  });
  return {
    ...rendered,
    field: await screen.findByLabelText('Reply to Reader 0'),
  };
};

const pressButton = (name: string) =>
  userEvent.press(screen.getByRole('button', {name}));

describe('InboxScreen', () => {
  it('mounts only a few of 1,000 cards', async () => {
    await renderInbox(buildComments(1000));

    expect(screen.getAllByText('Suggested reply').length).toBeLessThan(20);
  });

  it('renders one card of 1,000 on a keystroke', async () => {
    const {field} = await renderInbox(buildComments(1000));
    jest.mocked(Field).mockClear();

    fireEvent.changeText(field, 'Good question!');

    expect(Field).toHaveBeenCalledTimes(1);
  });

  it('renders only the card of a comment that arrives live', async () => {
    const comments = buildComments(3);
    const {runtime} = await renderInbox(comments);
    jest.mocked(Field).mockClear();

    comments.unshift(buildComment(9));
    act(() => {
      runtime.store.dispatch(api.util.invalidateTags(['inbox']));
    });

    await screen.findByText('Question 9');
    expect(Field).toHaveBeenCalledTimes(1);
  });

  it('keeps the text and explains a refused reply', async () => {
    const {field} = await renderInbox(buildComments(1), {
      routes: {
        'POST /inbox/comment-0/reply': new ErrorResponse(409, 'reply_refused'),
      },
    });
    fireEvent.changeText(field, 'Köszönjük!');

    await pressButton('Send');

    expect(await screen.findByText(/didn’t accept this reply/)).toBeVisible();
    expect(field).toHaveDisplayValue('Köszönjük!');
  });

  it('saves the reply that an editor prepares, and offers no Send', async () => {
    const {field, server} = await renderInbox(buildComments(1), {
      user: buildUser({workspaces: [buildWorkspace({role: 'editor'})]}),
    });

    fireEvent.changeText(field, 'Yes, we do.');
    fireEvent(field, 'blur');

    await waitFor(() =>
      expect(
        server.listRequests('PUT /inbox/comment-0/draft')[0]?.body,
      ).toEqual({text: 'Yes, we do.'}),
    );
    expect(screen.queryByRole('button', {name: 'Send'})).toBeNull();
  });

  it('warns before an unconfirmed reply is sent again', async () => {
    await renderInbox([buildComment(0, {isUnconfirmed: true})]);

    expect(screen.getByText(/may already be there/)).toBeVisible();
    expect(screen.getByRole('button', {name: 'Send again'})).toBeEnabled();
  });

  it('disables Send while offline', async () => {
    const {controls} = await renderInbox(buildComments(1));

    await act(async () => controls.setValue('isOnline', false));

    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });

  it('says that a LinkedIn profile has no comments here', async () => {
    await renderInbox(buildComments(1), {
      channels: [buildChannel({network: 'linkedin_profile'})],
    });

    expect(screen.getByText(/comments on a personal profile/)).toBeVisible();
  });
});
