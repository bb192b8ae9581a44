import {
  accumulateSeries,
  computeTicks,
  findNearestIndex,
} from './chartGeometry';

describe('computeTicks', () => {
  it.each([
    {values: [0, 930], expected: [0, 500, 1000]},
    {values: [3122, 3208], expected: [3100, 3150, 3200, 3250]},
    {values: [0, 0], expected: [0, 1]},
  ])('encloses $values', ({values, expected}) => {
    expect(computeTicks(values)).toEqual(expected);
  });
});

describe('accumulateSeries', () => {
  it('carries the total across days without posts', () => {
    expect(accumulateSeries([null, 5, null, 2])).toEqual([0, 5, 5, 7]);
  });

  it('draws no zeros for a period without data', () => {
    expect(accumulateSeries([null, null])).toEqual([]);
  });
});

describe('findNearestIndex', () => {
  it.each([
    {fraction: -0.2, expected: 1},
    {fraction: 0.55, expected: 2},
    {fraction: 1.4, expected: 4},
  ])('stays on known values at $fraction', ({fraction, expected}) => {
    expect(findNearestIndex([null, 1, 2, 3, 4], fraction)).toBe(expected);
  });
});
