import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import type {Source, SourceList} from '../../src/lib/api/generatedApi';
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
  url = generateCalendarUrl(),
): Promise<string> => {
  const {id} = await api.post<Source>('/sources', {
    provider: 'ics',
    url,
    brandIds: [brandId],
  });
  const hasSynced = async () =>
    (await api.get<SourceList>('/sources')).results.every(
      source => source.lastSyncAt !== null,
    );
  await expect.poll(hasSynced).toBe(true);
  return id;
};

/** Connects a calendar whose next sync finds its link revoked, and returns the source's id. */
export const connectRevokedCalendar = async (
  api: Api,
  brandId: string,
): Promise<string> => {
  const url = generateCalendarUrl();
  const sourceId = await connectCalendarByLink(api, brandId, url);
  await fetch(`${STANDIN_URL}/control/faults`, {
    method: 'POST',
    body: JSON.stringify({path_part: new URL(url).pathname, status: 404}),
  });
  return sourceId;
};
