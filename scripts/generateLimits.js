/** Writes the length and count limits of the request bodies in server/openapi.yaml for the app's forms. */
const {readFileSync, writeFileSync} = require('node:fs');
const {parse} = require('yaml');

/** Maps the values of `object`, and omits those that become empty. */
const mapValues = (object, convertValue) =>
  Object.fromEntries(
    Object.entries(object)
      .map(([key, value]) => [key, convertValue(value, key)])
      .filter(([, value]) => Object.values(value).some(Boolean)),
  );

const getFieldLimits = field => {
  // A URL that may be blank is one of a URL and an empty string.
  const {maxLength, maxItems, items} = field.oneOf?.[0] ?? field;
  return {maxLength, maxItems, maxItemLength: items?.maxLength};
};

const {schemas} = parse(readFileSync('server/openapi.yaml', 'utf8')).components;
const limits = mapValues(schemas, ({properties = {}}, name) =>
  name.endsWith('Request') ? mapValues(properties, getFieldLimits) : {},
);

writeFileSync(
  'src/lib/api/generatedLimits.ts',
  `// Written by \`npm run generate\`.\nexport const LIMITS = ${JSON.stringify(limits)};\n`,
);
