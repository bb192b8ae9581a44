import {createFormatters} from './formatters';

const BERLIN = 'Europe/Berlin';

it.each([
  ['en', 'Fri, 15 Jan · 08:00'],
  ['de', 'Fr, 15. Jan. · 08:00'],
  ['hu', 'jan. 15., péntek · 08:00'],
] as const)('formats a date and time in %s', (language, expected) => {
  expect(
    createFormatters(language, BERLIN).formatDateTime(
      '2027-01-15T07:00:00Z',
      BERLIN,
    ),
  ).toBe(expected);
});

it.each([
  ['en', '11–17 January'],
  ['de', '11.–17. Januar'],
  ['hu', 'január 11–17.'],
] as const)('formats a week in %s', (language, expected) => {
  expect(
    createFormatters(language, BERLIN).formatDateRange(
      '2027-01-11',
      '2027-01-17',
    ),
  ).toBe(expected);
});

it('names both months of a range that spans two', () => {
  expect(
    createFormatters('en', BERLIN).formatDateRange('2027-03-29', '2027-04-04'),
  ).toBe('29 Mar – 4 Apr');
});

it("names the brand's zone when the device's clock differs", () => {
  expect(
    createFormatters('en', BERLIN).formatTime(
      '2027-06-08T14:15:00Z',
      'America/New_York',
    ),
  ).toBe('10:15 (New York)');
});

it('shows the same local time on both sides of a DST change', () => {
  const {formatTime} = createFormatters('en', BERLIN);

  expect(
    ['2027-03-23T08:00:00Z', '2027-03-30T07:00:00Z'].map(instant =>
      formatTime(instant, BERLIN),
    ),
  ).toEqual(['09:00', '09:00']);
});

it.each([
  [[], ''],
  [['Montag'], 'Montag'],
  [['Montag', 'Mittwoch', 'Freitag'], 'Montag, Mittwoch und Freitag'],
])('formats the list %j', (items, expected) => {
  expect(createFormatters('de', BERLIN).formatList(items)).toBe(expected);
});
