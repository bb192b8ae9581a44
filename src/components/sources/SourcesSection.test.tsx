import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {ErrorResponse, type FakeRoutes} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {Source} from '../../lib/api/generatedApi';
import SourcesSection from './SourcesSection';

const SOURCE: Source = {
  id: 'source-1',
  provider: 'imap',
  kind: 'mail',
  accountName: 'mara@example.com',
  brandIds: [],
  status: 'connected',
  failureReason: null,
  lastSyncAt: null,
  isSyncing: false,
  isPartial: false,
  eventCount: 0,
  connectedBy: 'Mara',
  isOwn: true,
  canManage: true,
};

const renderSection = (overrides: Partial<Source>, routes: FakeRoutes = {}) =>
  renderScreen(<SourcesSection />, {
    routes: {
      'GET /sources': {results: [{...SOURCE, ...overrides}]},
      'GET /sources/source-1/details': {
        login: {host: 'imap.example.com', port: 993, username: 'mara'},
        events: [],
      },
      'GET /source-providers': {
        results: [{provider: 'hubspot', kind: 'crm', isConfigured: false}],
      },
      ...routes,
    },
  });

const pressText = async (text: string) =>
  userEvent.press((await screen.findAllByText(text)).at(-1)!);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('says that a provider is not configured', async () => {
  await renderSection({});

  await pressText('CRM');

  expect(await screen.findByText(/Not set up/)).toBeOnTheScreen();
});

it('asks only for the password when reconnecting', async () => {
  const route = 'PUT /sources/source-1/credential';
  const {server} = await renderSection({status: 'expired'}, {[route]: null});

  await pressText('Reconnect');
  await screen.findByDisplayValue('imap.example.com');
  await userEvent.paste(screen.getByLabelText('App password'), 'secret');
  await pressText('Connect');

  await waitFor(() =>
    expect(server.listRequests(route)[0]?.body).toEqual({
      host: 'imap.example.com',
      port: 993,
      username: 'mara',
      password: 'secret',
    }),
  );
});

it('asks before discarding a typed address', async () => {
  await renderSection({});
  await pressText('Industry news');
  await userEvent.paste(screen.getByLabelText(/feed address/), 'example.com');

  await userEvent.press(await screen.findByLabelText('Close'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('reverts a brand assignment that fails', async () => {
  await renderSection(
    {},
    {'PUT /sources/source-1/brands': new ErrorResponse(429, 'rate_limited')},
  );
  await pressText('IMAP mailbox');

  await userEvent.press(screen.getByRole('checkbox'));

  await screen.findAllByText(/Too many attempts/);
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

it('offers no actions on a source that the user cannot manage', async () => {
  await renderSection({isOwn: false, canManage: false});

  await pressText('IMAP mailbox');

  await screen.findByText(/Connected by Mara/);
  expect(screen.queryByText(/^(Sync now|Disconnect)$/)).toBeNull();
});
