import type {Screenshot, ScreenshotContext} from '../support/screenshotTypes';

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
];
