import {createI18n, translateError} from './i18n';

const buildError = (code: string, details = {}) => ({
  status: 400,
  code,
  details,
  fields: [],
});

it("translates a code from any namespace, with the error's details", () => {
  const error = buildError('too_many_channels', {limit: 25});

  expect(translateError(createI18n('de'), error)).toBe(
    'Eine Marke kann bis zu 25 Kanäle haben.',
  );
});

it.each([
  buildError('code_of_a_newer_server'),
  new Error('internal detail'),
  undefined,
])('gives a general message for %p', error => {
  expect(translateError(createI18n('en'), error)).toBe(
    'Something went wrong. Please try again.',
  );
});
