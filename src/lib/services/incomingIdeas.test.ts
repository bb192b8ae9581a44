import {waitFor} from '@testing-library/react-native';
import {runBackgroundFetch} from '../../../dev/testing/phoneSupport';
import {
  startTestRuntime,
  type TestOptions,
} from '../../../dev/testing/startTestRuntime';

const startAndFetch = async (options: TestOptions = {}) => {
  const testRuntime = await startTestRuntime({
    routes: {'POST /ideas': {}},
    ...options,
  });
  await runBackgroundFetch(testRuntime.controls);
  return testRuntime;
};

it.each([
  ['incomingShare', 'share'],
  ['assistantNote', 'assistant'],
])('saves an %s once, with origin=%s', async (controlName, origin) => {
  const {controls, server} = await startAndFetch();

  controls.setValue(controlName, 'Three questions');
  await waitFor(() =>
    expect(server.listRequests('POST /ideas')).not.toEqual([]),
  );
  await runBackgroundFetch(controls);

  expect(server.listRequests('POST /ideas')).toMatchObject([
    {body: {text: 'Three questions', origin}},
  ]);
});

it('opens the ideas box after a share', async () => {
  const {controls, runtime} = await startAndFetch();

  controls.setValue('incomingShare', 'Three questions');

  await waitFor(() =>
    expect(runtime.store.getState().session.pendingUrl).toBe(
      'weekvoice://ideas',
    ),
  );
});

it('keeps a share through a restart until a user has signed in', async () => {
  const {controls, runtime} = await startAndFetch({user: null});
  controls.setValue('incomingShare', 'Three questions');
  await waitFor(() =>
    expect(runtime.store.getState().phone.waitingIdeaCount).toBe(1),
  );

  const {server} = await startAndFetch({storage: runtime.device.storage});

  expect(server.listRequests('POST /ideas')).toMatchObject([
    {body: {text: 'Three questions'}},
  ]);
});

it('sends an offline share on reconnect', async () => {
  const {controls, server} = await startAndFetch();
  controls.setValue('isOnline', false);
  controls.setValue('incomingShare', 'Three questions');
  await runBackgroundFetch(controls);

  controls.setValue('isOnline', true);

  await waitFor(() =>
    expect(server.listRequests('POST /ideas')).toHaveLength(1),
  );
});
