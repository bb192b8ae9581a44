import {buildBrand} from '../../../dev/testing/builders';
import {
  buildBrandChanges,
  convertToFormValues,
  isValidWebsiteUrl,
  parseTopics,
} from './brandForm';

it.each([
  ['Pricing, hiring; sales,', ['Pricing', 'hiring', 'sales']],
  [
    'Pricing, and why it is hard\r\n\r\nHiring',
    ['Pricing, and why it is hard', 'Hiring'],
  ],
  ['- Pricing,\n• Hiring\n- Pricing', ['Pricing', 'Hiring']],
  ['  ', []],
])('parses the topics %j', (text, expected) => {
  expect(parseTopics(text)).toEqual(expected);
});

it.each([
  ['', true],
  [' example.com/blog ', true],
  ['http://example.com', true],
  ['example', false],
  ['my site.com', false],
  ['ftp://example.com', false],
])('judges the website %j as valid=%s', (text, expected) => {
  expect(isValidWebsiteUrl(text)).toBe(expected);
});

it('sends only the edited fields', () => {
  const initialValues = convertToFormValues(
    buildBrand({topics: ['Pricing, and why it is hard']}),
  );

  expect(
    buildBrandChanges({...initialValues, audience: 'Founders'}, initialValues),
  ).toEqual({audience: 'Founders'});
});

it("sends a new country's region even when it has the previous region's code", () => {
  const initialValues = convertToFormValues(
    buildBrand({holidayCountry: 'DE', holidayRegion: 'BE'}),
  );

  expect(
    buildBrandChanges({...initialValues, holidayCountry: 'CH'}, initialValues),
  ).toEqual({holidayCountry: 'CH', holidayRegion: 'BE'});
});
