import type {Control} from 'react-hook-form';
import type {Brand, NewBrandRequest} from '../../lib/api/generatedApi';
import {LIMITS} from '../../lib/api/generatedLimits';
import {SWATCHES} from '../../styles/theme';
import type {Language} from '../../types/domain';

export const BRAND_LIMITS = LIMITS.NewBrandRequest;

const FRIDAY = 4;

/** Pausing and archiving take effect at once, so they are not part of the form. */
export type BrandFormValues = Omit<
  Brand,
  'id' | 'topics' | 'isPaused' | 'isArchived'
> & {topics: string};

export interface BrandFieldProps {
  control: Control<BrandFormValues>;
  isDisabled?: boolean;
}

/** Reads one topic per line, or a single line separated by commas or semicolons. */
export const parseTopics = (text: string): string[] => {
  const separator = text.trim().includes('\n') ? '\n' : /[,;]/;
  const topics = text
    .split(separator)
    .map(topic => topic.replace(/^\s*[-•*]\s|[,;]\s*$/g, '').trim());
  return [...new Set(topics.filter(Boolean))];
};

/** Adds the scheme that people leave out when they type an address. */
const normalizeWebsiteUrl = (text: string): string => {
  const url = text.trim();
  return url === '' || url.includes('://') ? url : `https://${url}`;
};

export const isValidWebsiteUrl = (text: string): boolean => {
  const url = normalizeWebsiteUrl(text);
  return (
    url === '' ||
    (url.length <= BRAND_LIMITS.websiteUrl.maxLength &&
      /^https?:\/\/[^\s/.]+\.\S+$/i.test(url))
  );
};

export const buildDefaultValues = (
  language: Language,
  timezone: string,
  existingBrandCount = 0,
): BrandFormValues => {
  const colors = Object.values(SWATCHES);
  return {
    name: '',
    language,
    timezone,
    postingDays: [0, 2, FRIDAY],
    defaultTimes: ['09:00'],
    topics: '',
    audience: '',
    color: colors[existingBrandCount % colors.length],
    formOfAddress: 'informal',
    websiteUrl: '',
    holidayCountry: '',
    holidayRegion: '',
    generatesAutomatically: true,
    generationDay: FRIDAY,
    requiresClientApproval: false,
    followedUserId: null,
    postsOnTravelDays: false,
  };
};

export const convertToFormValues = (brand: Brand): BrandFormValues => ({
  ...brand,
  topics: brand.topics.join('\n'),
});

/** Returns the fields of a new brand's form. The server has defaults for the others. */
export const buildNewBrandRequest = ({
  name,
  language,
  formOfAddress,
  timezone,
  postingDays,
  topics,
  color,
}: BrandFormValues): NewBrandRequest => ({
  name,
  language,
  formOfAddress,
  timezone,
  postingDays,
  color,
  topics: parseTopics(topics),
});

/** Returns only the edited fields, so that a save keeps a teammate's change to another field. */
export const buildBrandChanges = (
  values: BrandFormValues,
  initialValues: BrandFormValues,
): Partial<NewBrandRequest> => {
  const request = {
    ...values,
    topics: parseTopics(values.topics),
    websiteUrl: normalizeWebsiteUrl(values.websiteUrl),
  };
  const names = Object.keys(values) as (keyof BrandFormValues)[];
  const changes = Object.fromEntries(
    names
      .filter(
        name =>
          JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
      )
      .map(name => [name, request[name]]),
  );
  // The server clears the region when a new country comes without one.
  return 'holidayCountry' in changes
    ? {...changes, holidayRegion: values.holidayRegion}
    : changes;
};
