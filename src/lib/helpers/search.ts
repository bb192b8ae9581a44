const normalizeText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Returns whether `text` contains `query`, ignoring case and accents. */
export const matchesQuery = (text: string, query: string): boolean =>
  normalizeText(text).includes(normalizeText(query.trim()));
