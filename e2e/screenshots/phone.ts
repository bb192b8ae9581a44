import {openLink, setControl} from '../support/app';
import type {Screenshot} from '../support/screenshotTypes';

export const screens: Screenshot[] = [
  {name: 'phone-settings', path: 'phone-settings'},
  {
    name: 'phone-settings-denied',
    prepare: async ({page, translate}) => {
      await setControl(page, 'notificationPermission', 'denied');
      await setControl(page, 'remindersPermission', 'denied');
      await setControl(page, 'isBackgroundFetchAvailable', false);
      await openLink(page, 'phone-settings');
      await page
        .getByRole('button', {name: translate('phone:reminders.list')})
        .click();
      await page.getByText(translate('phone:reminders.denied')).waitFor();
    },
  },
  {
    name: 'phone-shared-signed-out',
    account: 'signedOut',
    prepare: ({page}) => setControl(page, 'incomingShare', 'Three questions'),
  },
];
