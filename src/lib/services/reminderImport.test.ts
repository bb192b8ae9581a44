import {runBackgroundFetch} from '../../../dev/testing/phoneSupport';
import {startTestRuntime} from '../../../dev/testing/startTestRuntime';
import {loadReminderListId, saveReminderListId} from './reminderImport';
import {clearSession} from './session';

const importList = async (
  reminderTitles: string,
  workspaceId = 'workspace-1',
) => {
  const {runtime, controls, server} = await startTestRuntime({
    routes: {'POST /ideas': {}},
    controlValues: {reminderTitles},
  });
  await saveReminderListId(runtime.device.storage, workspaceId, 'post-ideas');
  await runBackgroundFetch(controls);
  const listSentIdeas = () =>
    server.listRequests('POST /ideas').map(({body}) => body);
  return {runtime, controls, listSentIdeas};
};

it('imports each reminder once', async () => {
  const {controls, listSentIdeas} = await importList('Pricing');

  controls.setValue('reminderTitles', 'Pricing;Hiring');
  await runBackgroundFetch(controls);

  expect(listSentIdeas()).toMatchObject([
    {text: 'Pricing', origin: 'reminder'},
    {text: 'Hiring', origin: 'reminder'},
  ]);
});

it('skips a blank reminder', async () => {
  const {listSentIdeas} = await importList(' ');

  expect(listSentIdeas()).toEqual([]);
});

it('derives the same idea id on another phone', async () => {
  const [firstIdea] = (await importList('Pricing')).listSentIdeas();

  const {listSentIdeas} = await importList('Pricing');

  expect(listSentIdeas()).toEqual([firstIdea]);
});

it('does not import the list of another workspace', async () => {
  const {listSentIdeas} = await importList('Pricing', 'workspace-2');

  expect(listSentIdeas()).toEqual([]);
});

it('deselects the list at sign-out', async () => {
  const {runtime} = await importList('Pricing');

  await runtime.store.dispatch(clearSession());

  expect(
    await loadReminderListId(runtime.device.storage, 'workspace-1'),
  ).toBeNull();
});
