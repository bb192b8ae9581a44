import type {Post} from '../../src/lib/api/generatedApi';
import {addDays} from '../../src/lib/helpers/dates';
import type {Api} from '../support/api';
import {
  addStayInVienna,
  getTripStartDate,
  setHomeInMunich,
  VIENNA_ID,
} from '../support/locations';
import {pressButton} from '../support/screenshotActions';
import type {Screenshot} from '../support/screenshotTypes';
import {getNextWeekStart} from '../support/weeks';

const TRIP_PATH = `calendar?date=${getTripStartDate()}`;
const MONDAY_PATH = `calendar?date=${getNextWeekStart()}`;

const createMovedAndFlaggedPost = async (api: Api): Promise<string> => {
  const channel = await api.createChannel((await api.createBrand()).id);
  const post = await api.post<Post>('/posts', {
    channelId: channel.id,
    text: 'Two days of workshops in Vienna, and one question that stuck.',
  });
  await setHomeInMunich(api);
  await addStayInVienna(api, post.localDate);
  await api.post('/locations/rejections', {
    cityId: VIENNA_ID,
    date: addDays(post.localDate, -1),
  });
  return `posts/${post.id}`;
};

export const screens: Screenshot[] = [
  {name: 'calendar', path: TRIP_PATH},
  {
    name: 'calendar-week',
    path: MONDAY_PATH,
    prepare: ({page, translate}) =>
      page
        .getByRole('radio', {
          name: translate('calendar:units.week.name'),
          exact: true,
        })
        .click(),
  },
  {
    name: 'calendar-block-day',
    path: MONDAY_PATH,
    prepare: context => pressButton(context, 'calendar:blocking.block'),
  },
  {
    name: 'calendar-change-place',
    path: TRIP_PATH,
    prepare: context => pressButton(context, 'calendar:stay.change'),
  },
  {name: 'location', path: 'location'},
  {
    name: 'location-city-search',
    path: 'location',
    prepare: async ({page, translate}) => {
      await page.getByRole('button', {name: /Munich|München/}).click();
      await page.getByLabel(translate('calendar:cities.search')).fill('Wie');
      await page.getByRole('button', {name: /Wiesbaden/}).waitFor();
    },
  },
  {
    name: 'editor-travel-notices',
    account: 'new',
    path: createMovedAndFlaggedPost,
  },
];
