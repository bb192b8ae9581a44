import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faChartSimple} from '@fortawesome/free-solid-svg-icons/faChartSimple';
import {faComments} from '@fortawesome/free-solid-svg-icons/faComments';
import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {faListCheck} from '@fortawesome/free-solid-svg-icons/faListCheck';
import type {TabParamList} from '../types/navigation';
import {AREAS} from './areas';

const TAB_ORDER: {name: keyof TabParamList; icon: IconDefinition}[] = [
  {name: 'Week', icon: faListCheck},
  {name: 'Calendar', icon: faCalendarDays},
  {name: 'Ideas', icon: faLightbulb},
  {name: 'Inbox', icon: faComments},
  {name: 'Stats', icon: faChartSimple},
];

export const TABS = TAB_ORDER.flatMap(({name, icon}) =>
  AREAS.flatMap(area => {
    const route = area.tabs?.[name];
    return route ? [{name, icon, ...route}] : [];
  }),
);

export type TabDefinition = (typeof TABS)[number];
