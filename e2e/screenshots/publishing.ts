import {randomUUID} from 'node:crypto';
import type {Api} from '../support/api';
import {giveConsent} from '../support/consent';
import {
  connectChannel,
  createDuePost,
  revokeConsents,
} from '../support/networks';
import type {Screenshot, ScreenshotContext} from '../support/screenshotTypes';

const TEXT =
  'We cut a long strategy down to one page.\n\nThe room went quiet, then the real talk began.';

const createFailedPost = async (api: Api): Promise<string> => {
  const brand = await api.createBrand();
  const login = randomUUID();
  await connectChannel(api, brand.id);
  const channel = await connectChannel(api, brand.id, 'fb_page', login);
  await api.createChannel(brand.id, 'instagram');
  await revokeConsents(login);
  return createDuePost(api, channel.id, TEXT);
};

const createExpiredChannel = (api: Api): Promise<string> =>
  createFailedPost(api).then(() => 'connections');

const getButton = (
  {page, translate}: ScreenshotContext,
  key: string,
  values?: Record<string, string>,
) => page.getByRole('button', {name: translate(key, values)}).first();

export const screens: Screenshot[] = [
  {
    name: 'channel-add',
    path: 'connections',
    prepare: context => getButton(context, 'publishing:add.title').click(),
  },
  {
    name: 'channel-accounts',
    path: 'connections',
    prepare: async context => {
      const {page} = context;
      await getButton(context, 'publishing:add.title').click();
      await page.getByRole('radio', {name: 'Buffer'}).click();
      await giveConsent(
        getButton(context, 'publishing:add.connect', {service: 'Buffer'}),
      );
      await page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'channel-expired',
    account: 'new',
    path: createExpiredChannel,
    prepare: context =>
      getButton(context, 'common:channelStatus.expired').waitFor(),
  },
  {
    name: 'channel-details',
    account: 'new',
    path: createExpiredChannel,
    prepare: context =>
      getButton(context, 'common:channelStatus.expired').click(),
  },
  {
    name: 'publishing-failed',
    account: 'new',
    path: createFailedPost,
    prepare: context =>
      getButton(context, 'publishing:actions.reschedule').waitFor(),
  },
  {
    name: 'publishing-by-hand',
    account: 'new',
    path: async api => {
      const channel = await api.createChannel((await api.createBrand()).id);
      return createDuePost(api, channel.id, TEXT);
    },
    prepare: context =>
      getButton(context, 'publishing:actions.mark_posted').waitFor(),
  },
  {
    name: 'publishing-live',
    account: 'new',
    path: async api => {
      const channel = await connectChannel(api, (await api.createBrand()).id);
      return createDuePost(api, channel.id, TEXT);
    },
    prepare: context => getButton(context, 'publishing:actions.view').waitFor(),
  },
];
