import {addDays} from '../../src/lib/helpers/dates';
import type {Api} from './api';
import {getNextWeekStart} from './weeks';

const MUNICH_ID = 2867714;
export const VIENNA_ID = 2761369;

/** The first day of the stand-in calendar's trip to Lisbon. */
export const getTripStartDate = (): string => addDays(getNextWeekStart(), 9);

export const setHomeInMunich = (api: Api): Promise<unknown> =>
  api.put('/locations/home', {cityId: MUNICH_ID});

export const addStayInVienna = (api: Api, date: string): Promise<unknown> =>
  api.post('/locations', {cityId: VIENNA_ID, startDate: date, endDate: date});
