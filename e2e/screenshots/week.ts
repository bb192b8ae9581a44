import type {WeekOverview} from '../../src/lib/api/generatedApi';
import type {Api} from '../support/api';
import {getTranslatedButton} from '../support/screenshotActions';
import type {Screenshot, ScreenshotContext} from '../support/screenshotTypes';
import {getNextWeekPath, refuseLlmRequest} from '../support/weeks';

const IDEA_TEXT =
  'We cut the strategy down to one page. The room went quiet, then the real talk began.';

const createPlanningAccount = async (api: Api): Promise<string> => {
  const brand = await api.createBrand({postingDays: [0, 2, 4]});
  await api.createChannel(brand.id);
  await api.createChannel(brand.id, 'fb_page');
  await api.post('/ideas', {text: IDEA_TEXT});
  return getNextWeekPath();
};

const generateWithOneFailure = async (context: ScreenshotContext) => {
  await refuseLlmRequest(IDEA_TEXT);
  await getTranslatedButton(context, 'week:generate').click();
  await getTranslatedButton(context, 'week:generation.resume').waitFor();
};

/** The stand-in finishes too quickly for a screenshot, so the overview keeps reporting the job as it started. */
const freezeRunningJob = async (context: ScreenshotContext) => {
  const {page} = context;
  const jobResponse = page.waitForResponse(
    response => response.status() === 202,
  );
  await page.route('**/weeks/overview?*', async route => {
    const response = await route.fetch();
    const overview: WeekOverview = await response.json();
    const job = await (await jobResponse).json();
    await route.fulfill({
      response,
      json: {...overview, job: {...job, createdCount: job.skippedCount}},
    });
  });
  page.once('load', () => page.unrouteAll({behavior: 'ignoreErrors'}));
  await getTranslatedButton(context, 'week:generation.resume').click();
};

export const screens: Screenshot[] = [
  {name: 'week', path: getNextWeekPath()},
  {
    name: 'week-filter',
    path: getNextWeekPath(),
    prepare: context =>
      getTranslatedButton(context, 'week:filters.open').click(),
  },
  {
    name: 'week-needs-attention',
    path: getNextWeekPath(),
    prepare: async context => {
      const name = context.translate('week:filters.needsAttention');
      await getTranslatedButton(context, 'week:filters.open').click();
      await context.page.getByRole('radio', {name}).click();
      await context.page.getByRole('button', {name}).waitFor();
    },
  },
  {
    name: 'week-selection',
    path: getNextWeekPath(),
    prepare: async context => {
      await getTranslatedButton(context, 'week:selection.start').click();
      await context.page.getByRole('checkbox').first().click();
    },
  },
  {name: 'week-empty', account: 'new', path: createPlanningAccount},
  {
    name: 'week-partial-failure',
    account: 'new',
    path: createPlanningAccount,
    prepare: generateWithOneFailure,
  },
  {
    name: 'week-generating',
    account: 'new',
    path: createPlanningAccount,
    prepare: async context => {
      await generateWithOneFailure(context);
      await freezeRunningJob(context);
    },
  },
];
