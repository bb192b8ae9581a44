import {convertToInstant, getLocalDate, getWeekStart} from './dates';

it.each([
  [
    'before the change to summer time',
    '2027-03-23T09:00',
    '2027-03-23T08:00:00.000Z',
  ],
  [
    'after the change to summer time',
    '2027-03-30T09:00',
    '2027-03-30T07:00:00.000Z',
  ],
  ['that does not exist', '2027-03-28T02:30', '2027-03-28T01:30:00.000Z'],
  ['that occurs twice', '2027-10-31T02:30', '2027-10-31T00:30:00.000Z'],
])('converts a Berlin time %s', (_description, localDateTime, expected) => {
  expect(convertToInstant(localDateTime, 'Europe/Berlin')).toBe(expected);
});

it("takes an instant's date from the given zone", () => {
  expect(getLocalDate('2027-01-10T23:30:00Z', 'Europe/Berlin')).toBe(
    '2027-01-11',
  );
});

it('starts the week of a Sunday on the previous Monday', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});
