const MAX_TICK_INTERVAL_COUNT = 3;
const STEP_FACTORS = [1, 2, 5, 10];

/** One value per day. Null is a day without data, which can only precede the known ones. */
export type Series = readonly (number | null)[];

interface Point {
  x: number;
  y: number;
}

/** Returns at least two whole ticks that enclose `values`, at a step of 1, 2 or 5 times a power of 10. */
export const computeTicks = (values: readonly number[]): number[] => {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const roughStep = Math.max(1, (maximum - minimum) / MAX_TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = Math.min(
    ...STEP_FACTORS.map(factor => factor * magnitude).filter(
      candidate => candidate >= roughStep,
    ),
  );
  const firstTick = Math.floor(minimum / step) * step;
  const intervalCount = Math.max(1, Math.ceil((maximum - firstTick) / step));
  return Array.from(
    {length: intervalCount + 1},
    (_, index) => firstTick + index * step,
  );
};

/** Returns the running total, or no values for a series without data. */
export const accumulateSeries = (series: Series): number[] => {
  let total = 0;
  return series.every(value => value === null)
    ? []
    : series.map(value => (total += value ?? 0));
};

/** `fraction` is the position along the plot, from 0 to 1; outside that range it is clamped. */
export const findNearestIndex = (series: Series, fraction: number): number => {
  const lastIndex = series.length - 1;
  const firstIndex = series.findIndex(value => value !== null);
  return Math.min(
    lastIndex,
    Math.max(firstIndex, Math.round(fraction * lastIndex)),
  );
};

export const formatPoints = (points: readonly Point[]): string =>
  points.map(({x, y}) => `${x},${y}`).join(' ');
