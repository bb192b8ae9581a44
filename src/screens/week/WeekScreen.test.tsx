import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildBrand,
  buildChannel,
  buildUser,
  buildWorkspace,
} from '../../../dev/testing/builders';
import {ErrorResponse} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {TestOptions} from '../../../dev/testing/startTestRuntime';
import {
  buildFreeSlot,
  buildGenerationJob,
  buildPostSummary,
  buildWeekOverview,
} from '../../../dev/testing/weekBuilders';
import PostSource from '../../components/posts/PostSource';
import type {PostSummary, WeekOverview} from '../../lib/api/generatedApi';
import WeekScreen from './WeekScreen';

// Each card renders one PostSource, so its calls count the renders of the cards.
jest.mock('../../components/posts/PostSource', () => jest.fn(() => null));

const RESPONSE_DELAY_MS = 200;
const FREE_SLOTS = [buildFreeSlot('2027-01-11'), buildFreeSlot('2027-01-13')];
const TWO_BRANDS = [
  buildBrand(),
  buildBrand({id: 'brand-2', name: 'Studio Elf'}),
];

interface WeekOptions extends TestOptions {
  overview?: Partial<WeekOverview>;
  posts?: PostSummary[];
  params?: object;
}

const renderWeek = ({overview, posts = [], routes, ...options}: WeekOptions) =>
  renderScreen(WeekScreen, {
    ...options,
    routes: {
      'GET /weeks/opening': {weekStart: '2027-01-11'},
      'GET /weeks/overview': buildWeekOverview(overview),
      'GET /posts': {results: posts},
      'POST /weeks/generate': buildGenerationJob(),
      ...routes,
    },
  });

const pressControl = async (role: 'button' | 'radio', name: string) => {
  fireEvent.press(await screen.findByRole(role, {name}));
  await act(() => jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS));
};

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T10:00:00Z')});
});

it('lists the days with free slots in an empty week', async () => {
  await renderWeek({overview: {freeSlots: FREE_SLOTS}});

  expect(
    await screen.findByText('2 free slots on Monday and Wednesday.'),
  ).toBeOnTheScreen();
});

it('generates the week on screen for the brand in the filter', async () => {
  const {server} = await renderWeek({
    brands: TWO_BRANDS,
    overview: {freeSlots: FREE_SLOTS},
  });
  await pressControl('radio', 'Studio Elf');

  await pressControl('button', 'Generate week');

  expect(server.listRequests('POST /weeks/generate')).toMatchObject([
    {body: {weekStart: '2027-01-11', brandId: 'brand-2'}},
  ]);
});

it('fills the rest of the current week from next week', async () => {
  const {server} = await renderWeek({overview: {freeSlots: FREE_SLOTS}});

  await pressControl('button', 'Fill the rest of this week');

  expect(server.listRequests('POST /weeks/generate')).toMatchObject([
    {body: {weekStart: '2027-01-04'}},
  ]);
  expect(screen.getByText('4–10 January')).toBeOnTheScreen();
});

it('disables Generate week while offline', async () => {
  const {controls} = await renderWeek({overview: {freeSlots: FREE_SLOTS}});
  const button = await screen.findByRole('button', {name: 'Generate week'});

  await act(async () => controls.setValue('isOnline', false));

  expect(button).toBeDisabled();
});

it('disables Generate week after the plan has expired', async () => {
  await renderWeek({
    user: buildUser({workspaces: [buildWorkspace({plan: 'expired'})]}),
    overview: {freeSlots: FREE_SLOTS},
  });

  expect(
    await screen.findByRole('button', {name: 'Generate week'}),
  ).toBeDisabled();
});

it('chooses the week again when the brand filter changes', async () => {
  const {server} = await renderWeek({brands: TWO_BRANDS});
  await screen.findByText('11–17 January');
  server.routes['GET /weeks/opening'] = {weekStart: '2027-01-04'};

  await pressControl('radio', 'Studio Elf');

  expect(await screen.findByText('4–10 January')).toBeOnTheScreen();
});

it('keeps a paged week when the brand filter changes', async () => {
  await renderWeek({brands: TWO_BRANDS});
  await pressControl('button', 'Next week');

  await pressControl('radio', 'Studio Elf');

  expect(screen.getByText('18–24 January')).toBeOnTheScreen();
});

it('ignores an invalid date in a deep link', async () => {
  await renderWeek({params: {weekStart: '2027-13-45'}});

  expect(await screen.findByText('11–17 January')).toBeOnTheScreen();
});

it('opens the review flow from the summary', async () => {
  const {navigationActions} = await renderWeek({posts: [buildPostSummary()]});

  await pressControl('button', 'Review');

  expect(navigationActions).toMatchObject([
    {payload: {name: 'ReviewFlow', params: {weekStart: '2027-01-11'}}},
  ]);
});

it('leads to a post that is due on an unconnected channel', async () => {
  const channel = buildChannel({status: 'disconnected'});
  const post = buildPostSummary({
    channelId: channel.id,
    status: 'approved',
    scheduledAt: '2027-01-08T08:00:00Z',
  });
  const {navigationActions} = await renderWeek({
    channels: [channel],
    posts: [post],
  });

  await pressControl('button', 'Open');

  expect(navigationActions).toMatchObject([
    {payload: {name: 'PostEditor', params: {postId: post.id}}},
  ]);
});

it('shows a holiday on its day', async () => {
  await renderWeek({
    posts: [buildPostSummary()],
    overview: {
      unavailableDays: [
        {localDate: '2027-01-13', kind: 'holiday', name: 'Founders’ Day'},
      ],
    },
  });

  expect(await screen.findByText('Holiday · Founders’ Day')).toBeOnTheScreen();
});

it('reports the created, skipped and failed counts of a partial failure', async () => {
  const job = buildGenerationJob({
    status: 'partially_failed',
    createdCount: 3,
    failedCount: 2,
    pendingSlots: [],
    skips: [{reason: 'holiday', count: 1}],
    failures: [{reason: 'llm_unavailable', count: 2}],
  });

  await renderWeek({overview: {job, freeSlots: FREE_SLOTS}});

  expect(
    await screen.findByText('2 drafts couldn’t be written'),
  ).toBeOnTheScreen();
  expect(screen.getByText('3 written · 1 skipped (holiday)')).toBeOnTheScreen();
  expect(screen.getByText(/The AI isn’t answering/)).toBeOnTheScreen();
});

it('polls for drafts while the live socket is down', async () => {
  const {server} = await renderWeek({overview: {job: buildGenerationJob()}});
  await screen.findByText('0 of 1 draft ready');
  server.routes['GET /weeks/overview'] = buildWeekOverview({
    job: buildGenerationJob({createdCount: 1}),
  });
  server.routes['GET /posts'] = {
    results: [buildPostSummary({excerpt: 'New draft'})],
  };

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(await screen.findByText('New draft')).toBeOnTheScreen();
});

it('renders only the changed card after a live update', async () => {
  const unchangedPost = buildPostSummary();
  const {server} = await renderWeek({
    posts: [unchangedPost, buildPostSummary({id: 'post-2', excerpt: 'Before'})],
  });
  await screen.findByText('Before');
  jest.mocked(PostSource).mockClear();
  server.routes['GET /posts'] = {
    results: [
      buildPostSummary({id: 'post-2', excerpt: 'After'}),
      unchangedPost,
    ],
  };

  await act(async () =>
    server.sendLiveEvent({type: 'changed', resource: 'posts', ids: ['post-2']}),
  );

  await screen.findByText('After');
  expect(PostSource).toHaveBeenCalledTimes(1);
});

it('narrows the list to the posts that need attention', async () => {
  await renderWeek({
    posts: [
      buildPostSummary({excerpt: 'Fine'}),
      buildPostSummary({id: 'post-2', status: 'failed', excerpt: 'Missed'}),
    ],
  });

  await pressControl('button', 'Show');

  expect(screen.getByText('Missed')).toBeOnTheScreen();
  expect(screen.queryByText('Fine')).toBeNull();
});

it('loads the week again on Retry', async () => {
  const {server} = await renderWeek({
    routes: {'GET /posts': new ErrorResponse(429, 'rate_limited')},
  });
  await screen.findByText('That didn’t load');
  server.routes['GET /posts'] = {
    results: [buildPostSummary({excerpt: 'Loaded'})],
  };

  await pressControl('button', 'Retry');

  expect(await screen.findByText('Loaded')).toBeOnTheScreen();
});

it('requests this week and the next before the server has chosen one', async () => {
  const {server} = await renderWeek({
    routes: {'GET /weeks/opening': new Promise(() => {})},
  });

  await act(() => jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS));

  expect(
    server.listRequests('GET /posts').map(({params}) => params.startDate),
  ).toEqual(['2027-01-04', '2027-01-11']);
});
