import {
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  buildBrand,
  buildChannel,
  buildUser,
  buildWorkspace,
} from '../../../dev/testing/builders';
import {ErrorResponse, type FakeRoutes} from '../../../dev/testing/fakeServer';
import {renderScreen} from '../../../dev/testing/renderScreen';
import BrandFormScreen from './BrandFormScreen';

const renderNewBrandForm = async (routes?: FakeRoutes) => {
  const result = await renderScreen(BrandFormScreen, {routes});
  await fireEventAsync.changeText(
    screen.getByLabelText('Brand name'),
    'Studio Elf',
  );
  return result;
};

const pressCreate = () =>
  userEvent.press(screen.getByRole('button', {name: 'Create brand'}));

it('requires a posting day', async () => {
  const {server} = await renderNewBrandForm();

  for (const name of ['Monday', 'Wednesday', 'Friday']) {
    await userEvent.press(screen.getByRole('checkbox', {name}));
  }
  await pressCreate();

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose at least one posting day.',
  );
  expect(server.listRequests('POST /brands')).toEqual([]);
});

it('explains an unknown time zone and keeps the input', async () => {
  await renderNewBrandForm({
    'POST /brands': new ErrorResponse(400, 'unknown_time_zone'),
  });

  await pressCreate();

  expect(
    await screen.findByText(/That time zone isn’t known/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Brand name')).toHaveDisplayValue('Studio Elf');
});

it('creates no second brand when a failed channel is retried', async () => {
  const brand = buildBrand({id: 'brand-2'});
  const {server, isClosed} = await renderNewBrandForm({
    'POST /brands': brand,
    'PATCH /brands/brand-2': brand,
    'POST /channels': new ErrorResponse(429, 'rate_limited'),
  });
  await pressCreate();
  await screen.findByText(/Too many attempts/);

  server.routes['POST /channels'] = buildChannel();
  await pressCreate();

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(server.listRequests('POST /brands')).toHaveLength(1);
});

it('shows the role message on a 403 and then locks the form', async () => {
  const {server} = await renderScreen(BrandFormScreen, {
    params: {brandId: 'brand-1'},
    routes: {'PATCH /brands/brand-1': new ErrorResponse(403, 'role_required')},
  });
  server.routes['GET /me'] = buildUser({
    workspaces: [buildWorkspace({role: 'editor'})],
  });

  await fireEventAsync.changeText(
    screen.getByLabelText('Audience'),
    'Founders',
  );
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(
    await screen.findByText(/Your role doesn’t allow this/),
  ).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Audience')).toBeDisabled());
});
