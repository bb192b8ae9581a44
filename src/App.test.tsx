import {
  act,
  renderAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {buildBrand, buildUser, buildWorkspace} from '../dev/testing/builders';
import {ErrorResponse, type FakeRequest} from '../dev/testing/fakeServer';
import {
  startTestRuntime,
  type TestOptions,
} from '../dev/testing/startTestRuntime';
import App from './App';

const OWN_WORKSPACE = buildWorkspace();
const AGENCY_WORKSPACE = buildWorkspace({id: 'agency', role: 'editor'});

const renderApp = async (options?: TestOptions) => {
  const testRuntime = await startTestRuntime(options);
  await renderAsync(<App runtime={testRuntime.runtime} />);
  const openLink = (path: string) =>
    act(async () =>
      testRuntime.controls.setValue('incomingUrl', `weekvoice://${path}`),
    );
  return {...testRuntime, openLink};
};

const renderAppWithTwoWorkspaces = () =>
  renderApp({
    user: buildUser({workspaces: [OWN_WORKSPACE, AGENCY_WORKSPACE]}),
    routes: {
      'GET /brands': ({headers}: FakeRequest) => ({
        results: [buildBrand({name: `Brand of ${headers['X-Workspace-Id']}`})],
      }),
    },
  });

it('switches to the workspace that a link names', async () => {
  const {openLink} = await renderAppWithTwoWorkspaces();

  await openLink('brands?workspaceId=agency');

  expect(await screen.findByText('Brand of agency')).toBeOnTheScreen();
});

it('falls back to the default workspace when the membership is removed', async () => {
  const {server, openLink} = await renderAppWithTwoWorkspaces();
  await openLink('brands?workspaceId=agency');
  await screen.findByText('Brand of agency');

  server.routes['GET /me'] = buildUser({workspaces: [OWN_WORKSPACE]});
  await act(async () => server.sockets.at(-1)?.handlers.onClose(4401));
  await screen.findByRole('tab', {name: 'Week'});
  await openLink('brands');

  expect(await screen.findByText('Brand of workspace-1')).toBeOnTheScreen();
});

it.each(['unknown/path', 'posts/%E0%A4%A'])(
  'ignores the link %s',
  async path => {
    const {openLink, runtime} = await renderApp();

    await openLink(path);

    expect(runtime.store.getState().session.pendingUrl).toBeNull();
  },
);

it('offers Retry when the brands fail to load', async () => {
  const {server} = await renderApp({
    routes: {'GET /brands': new ErrorResponse(429, 'rate_limited')},
  });
  const retryButton = await screen.findByRole('button', {
    name: 'Retry',
    busy: false,
  });

  server.routes['GET /brands'] = {results: [buildBrand()]};
  await userEvent.press(retryButton);

  expect(await screen.findByRole('tab', {name: 'Week'})).toBeOnTheScreen();
});
