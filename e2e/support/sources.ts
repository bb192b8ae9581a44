import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import type {SourceList} from '../../src/lib/api/generatedApi';
import type {Api} from './api';
import {STANDIN_URL} from './environment';

export const generateCalendarUrl = (): string =>
  `${STANDIN_URL}/calendar.example/${randomUUID()}/basic.ics`;

export const generateFeedUrl = (): string =>
  `${STANDIN_URL}/news.example/${randomUUID()}/feed.xml`;

/** Connects the stand-in calendar, which holds a trip to Lisbon in the week after next. */
export const connectCalendarByLink = async (
  api: Api,
  brandId: string,
): Promise<void> => {
  await api.post('/sources', {
    provider: 'ics',
    url: generateCalendarUrl(),
    brandIds: [brandId],
  });
  const hasSynced = async () =>
    (await api.get<SourceList>('/sources')).results.every(
      source => source.lastSyncAt !== null,
    );
  await expect.poll(hasSynced).toBe(true);
};
