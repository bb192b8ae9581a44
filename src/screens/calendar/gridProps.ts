import GridDay, {type GridState} from './GridDay';

const MONDAY_INDEX = 1;

export type DateGridProps = Pick<GridState, 'selectedDate' | 'onSelectDate'>;

/** Removes the library's own colours and spacing; the card and GridDay provide them. */
export const GRID_PROPS = {
  firstDay: MONDAY_INDEX,
  dayComponent: GridDay,
  theme: {calendarBackground: 'transparent', weekVerticalMargin: 0},
  style: {marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0},
};
