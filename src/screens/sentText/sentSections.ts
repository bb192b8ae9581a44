const SECTION_NAMES = [
  'material',
  'request',
  'post',
  'stay',
  'brand',
  'voice',
  'other',
] as const;
/** These fields hold dates and codes, not words that somebody wrote. */
const TECHNICAL_KEY_PATTERN =
  /^(?:kind|habit|angle|language|network|form_of_address|problems?|\w*date)$/;

type SectionName = (typeof SECTION_NAMES)[number];

interface SentSection {
  name: SectionName;
  texts: string[];
}

const collectTexts = (value: unknown): string[] => {
  if (typeof value === 'string') {
    return value.trim() ? [value] : [];
  }
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, item]) =>
    TECHNICAL_KEY_PATTERN.test(key) ? [] : collectTexts(item),
  );
};

const getSectionName = (key: string): SectionName =>
  SECTION_NAMES.find(name => name === key) ?? 'other';

/** Groups the texts of a request, which is a JSON object, with the post's own material first. */
export const parseSentSections = (sentText: string): SentSection[] => {
  const entries = Object.entries(JSON.parse(sentText) as object);
  return SECTION_NAMES.map(name => ({
    name,
    texts: collectTexts(
      Object.fromEntries(
        entries.filter(([key]) => getSectionName(key) === name),
      ),
    ),
  })).filter(({texts}) => texts.length > 0);
};
