/** Maps each dotted key of a nested translation object to its text. */
export const flattenTranslations = (
  translations: object,
  prefix = '',
): Record<string, string> =>
  Object.fromEntries(
    Object.entries(translations).flatMap(([name, value]) =>
      typeof value === 'string'
        ? [[prefix + name, value]]
        : Object.entries(flattenTranslations(value, `${prefix}${name}.`)),
    ),
  );
