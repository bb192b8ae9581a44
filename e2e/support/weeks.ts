import {addDays, getToday, getWeekStart} from '../../src/lib/helpers/dates';
import {STANDIN_URL} from './environment';

/** Every slot of next week is in the future, whatever the weekday. */
export const getNextWeekStart = (): string =>
  addDays(getWeekStart(getToday('Europe/Berlin')), 7);

export const getNextWeekPath = (): string =>
  `week?weekStart=${getNextWeekStart()}`;

/** Makes the AI stand-in refuse the next request that contains `text`. */
export const refuseLlmRequest = (text: string): Promise<Response> =>
  fetch(`${STANDIN_URL}/control/llm/failures`, {
    method: 'POST',
    body: JSON.stringify({text, count: 1}),
  });
