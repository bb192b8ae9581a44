import {expect} from '@playwright/test';
import type {PostSummary} from '../../src/lib/api/generatedApi';
import {addDays} from '../../src/lib/helpers/dates';
import type {Api} from './api';
import {getNextWeekStart} from './weeks';

/** Returns the id of a draft that a new brand generates from the idea `text`. */
export const generateDraftFromIdea = async (
  api: Api,
  text: string,
): Promise<string> => {
  const brand = await api.createBrand({postingDays: [2]});
  await api.createChannel(brand.id);
  await api.post('/ideas', {text, brandId: brand.id});
  const weekStart = getNextWeekStart();
  await api.post('/weeks/generate', {weekStart});
  const listPosts = async () => {
    const path = `/posts?startDate=${weekStart}&endDate=${addDays(weekStart, 6)}`;
    return (await api.get<{results: PostSummary[]}>(path)).results;
  };
  await expect.poll(listPosts).toHaveLength(1);
  return (await listPosts())[0].id;
};
