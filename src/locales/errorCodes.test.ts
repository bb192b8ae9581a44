import {readFileSync} from 'node:fs';
import {parse} from 'yaml';
import {flattenTranslations} from '../../dev/testing/translations';
import {en} from './en';

const schema = parse(readFileSync('server/openapi.yaml', 'utf8'));
const errorCodes: string[] =
  schema.components.schemas.ErrorBody.properties.code.enum;
const namespaces = Object.values(en).map(namespace =>
  flattenTranslations(namespace),
);

const countTranslations = (code: string) =>
  namespaces.filter(
    texts => texts[`errors.${code}`] ?? texts[`errors.${code}_other`],
  ).length;

it('translates every error code of the API', () => {
  expect(errorCodes.filter(code => countTranslations(code) === 0)).toEqual([]);
});

it('translates no error code in two namespaces', () => {
  expect(errorCodes.filter(code => countTranslations(code) > 1)).toEqual([]);
});
