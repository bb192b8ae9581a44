import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {ErrorResponse} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {TestOptions} from '../../../dev/testing/startTestRuntime';
import {
  buildPostSummary,
  buildWeekOverview,
} from '../../../dev/testing/weekBuilders';
import type {PostSummary} from '../../lib/api/generatedApi';
import WeekStatus from './WeekStatus';

const POSTS_WITHOUT_IMAGES = ['post-1', 'post-2'].map(id =>
  buildPostSummary({id, missingMedia: 'image'}),
);

const renderStatus = (posts: PostSummary[], routes?: TestOptions['routes']) =>
  renderScreen(
    <WeekStatus
      week={{overview: buildWeekOverview(), posts}}
      onShowFailedPosts={jest.fn()}
    />,
    {routes},
  );

const pressButton = (name: string) =>
  userEvent.press(screen.getByRole('button', {name}));

it('counts only the posts that the user can decide on', async () => {
  await renderStatus([
    buildPostSummary(),
    buildPostSummary({id: 'post-2', status: 'in_review'}),
  ]);

  expect(screen.getByText('1 post needs a look')).toBeOnTheScreen();
});

it('offers no review while every open post waits for somebody else', async () => {
  await renderStatus([buildPostSummary({status: 'approved_1'})]);

  expect(screen.getByText('1 post awaits approval')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Review'})).toBeNull();
});

it('sends only the posts that need a review link', async () => {
  const {server} = await renderStatus(
    [
      buildPostSummary(),
      buildPostSummary({
        id: 'post-2',
        status: 'approved_1',
        needsReviewLink: true,
      }),
    ],
    {
      'POST /review-links': {
        results: [{id: 'post-2'}],
        refusals: [],
        link: {url: 'https://example.com/review'},
      },
    },
  );

  await pressButton('Send review link');

  expect(server.listRequests('POST /review-links')).toMatchObject([
    {body: {posts: [{id: 'post-2'}]}},
  ]);
});

it('makes a text card for each post without an image', async () => {
  await renderStatus(POSTS_WITHOUT_IMAGES, {
    'POST /posts/post-1/text-card': {},
    'POST /posts/post-2/text-card': {},
  });

  await pressButton('Text cards');
  await pressButton('Make cards');

  expect(await screen.findByText('2 text cards added')).toBeOnTheScreen();
});

it('continues after a refused text card', async () => {
  const {server} = await renderStatus(POSTS_WITHOUT_IMAGES, {
    'POST /posts/post-1/text-card': new ErrorResponse(409, 'revision_conflict'),
    'POST /posts/post-2/text-card': {},
  });

  await pressButton('Text cards');
  await pressButton('Make cards');

  await waitFor(() =>
    expect(server.listRequests('POST /posts/post-2/text-card')).toHaveLength(1),
  );
});
