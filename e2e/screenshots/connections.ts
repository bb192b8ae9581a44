import type {Screenshot, ScreenshotContext} from '../support/screenshotTypes';
import {connectRevokedCalendar} from '../support/sources';

const pressButton = ({page, translate}: ScreenshotContext, key: string) =>
  page.getByRole('button', {name: translate(`connections:${key}`)}).click();

export const screens: Screenshot[] = [
  {name: 'connections', path: 'connections'},
  {
    name: 'source-providers',
    path: 'connections',
    prepare: context => pressButton(context, 'addSource'),
  },
  {
    name: 'source-form',
    path: 'connections',
    prepare: async context => {
      await pressButton(context, 'addSource');
      await pressButton(context, 'providers.imap');
      await context.page.getByRole('radio', {name: 'iCloud'}).click();
    },
  },
  {
    name: 'source-details',
    path: 'connections',
    prepare: context => pressButton(context, 'providers.google_calendar'),
  },
  {
    name: 'source-expired',
    account: 'new',
    path: async api => {
      const brand = await api.createBrand();
      await api.post(
        `/sources/${await connectRevokedCalendar(api, brand.id)}/sync`,
      );
      return 'connections';
    },
    prepare: ({page, translate}) =>
      page.getByText(translate('common:channelStatus.expired')).waitFor(),
  },
];
