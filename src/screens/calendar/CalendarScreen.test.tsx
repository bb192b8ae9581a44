import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildUser, buildWorkspace} from '../../../dev/testing/builders';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {TestOptions} from '../../../dev/testing/startTestRuntime';
import {buildPostSummary} from '../../../dev/testing/weekBuilders';
import type {CalendarPeriod, TravelDay} from '../../lib/api/generatedApi';
import CalendarScreen from './CalendarScreen';

const DATE = '2027-01-14';
const TRAVEL_DAY: TravelDay = {
  date: DATE,
  userId: 'user-1',
  userName: 'Mara Lindqvist',
  blocksPosting: true,
  location: {
    id: 'location-1',
    place: {id: 2761369, name: 'Vienna', area: 'Austria'},
    startDate: DATE,
    endDate: DATE,
    origin: 'device',
    isFlight: false,
  },
};

const renderCalendar = (
  period: Partial<CalendarPeriod>,
  options: TestOptions = {},
) =>
  renderScreen(CalendarScreen, {
    params: {date: DATE},
    routes: {
      'GET /calendar': {
        posts: [],
        holidays: [],
        blockedDays: [],
        travelDays: [],
        rejections: [],
        ...period,
      },
      'POST /locations/rejections': {id: 'rejection-1'},
      'DELETE /locations/rejection-1': null,
    },
    ...options,
  });

const findRejectButton = () =>
  screen.findByRole('button', {name: "I'm not here"});

describe('CalendarScreen', () => {
  it('requests the whole weeks of the month', async () => {
    const {server} = await renderCalendar({});
    await screen.findByText('No posts on this day.');

    expect(server.listRequests('GET /calendar')[0].params).toEqual({
      startDate: '2026-12-28',
      endDate: '2027-01-31',
    });
  });

  it('names the posts and the marker of a day for screen readers', async () => {
    await renderCalendar({
      posts: [buildPostSummary({localDate: '2027-01-06'})],
      holidays: [{date: '2027-01-06', name: 'Epiphany', brandIds: ['brand-1']}],
    });

    expect(
      await screen.findByRole('radio', {
        name: /Wednesday, 6 January, 1 post, Holiday/,
      }),
    ).toBeOnTheScreen();
  });

  it('deletes the rejection on Undo', async () => {
    const {server} = await renderCalendar({travelDays: [TRAVEL_DAY]});

    await userEvent.press(await findRejectButton());
    await userEvent.press(await screen.findByRole('button', {name: 'Undo'}));

    await waitFor(() =>
      expect(server.listRequests('DELETE /locations/rejection-1')).toHaveLength(
        1,
      ),
    );
  });

  it("offers no correction of another member's travel day", async () => {
    await renderCalendar({
      travelDays: [{...TRAVEL_DAY, userId: 'user-2', userName: 'Jonas'}],
    });

    await screen.findByText(/Jonas is travelling/);

    expect(screen.queryByRole('button', {name: "I'm not here"})).toBeNull();
  });

  it('disables the correction once the plan has expired', async () => {
    const user = buildUser({workspaces: [buildWorkspace({plan: 'expired'})]});

    await renderCalendar({travelDays: [TRAVEL_DAY]}, {user});

    expect(await findRejectButton()).toBeDisabled();
  });

  it('offers Retry when the calendar cannot be loaded', async () => {
    await renderCalendar({}, {routes: {}});

    expect(
      await screen.findByRole('button', {name: 'Retry'}),
    ).toBeOnTheScreen();
  });
});
