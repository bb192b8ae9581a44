import type {
  FreeSlot,
  GenerationJob,
  PostSummary,
  WeekOverview,
} from '../../src/lib/api/generatedApi';

export const buildPostSummary = (
  overrides: Partial<PostSummary> = {},
): PostSummary => ({
  id: 'post-1',
  brandId: 'brand-1',
  channelId: 'channel-1',
  network: 'linkedin_profile',
  status: 'draft',
  revision: 1,
  scheduledAt: '2027-01-11T08:00:00Z',
  localDate: '2027-01-11',
  timeReason: 'default_time',
  materialKind: 'manual',
  materialLabel: '',
  failureReason: '',
  excerpt: 'We cut the strategy down to one page.',
  thumbnailUrl: null,
  missingMedia: null,
  isWaitingForMe: false,
  isWithClient: false,
  needsReviewLink: false,
  ...overrides,
});

export const buildFreeSlot = (localDate: string): FreeSlot => ({
  channelId: 'channel-1',
  localDate,
  scheduledAt: `${localDate}T08:00:00Z`,
  timeReason: 'default_time',
  timeSampleCount: 0,
});

export const buildGenerationJob = (
  overrides: Partial<GenerationJob> = {},
): GenerationJob => ({
  id: 'job-1',
  weekStart: '2027-01-11',
  status: 'running',
  createdCount: 0,
  skippedCount: 0,
  failedCount: 0,
  pendingSlots: [{channelId: 'channel-1', localDate: '2027-01-13'}],
  skips: [],
  failures: [],
  ...overrides,
});

export const buildWeekOverview = (
  overrides: Partial<WeekOverview> = {},
): WeekOverview => ({
  weekStart: '2027-01-11',
  channelCount: 1,
  freeSlots: [],
  unavailableDays: [],
  job: null,
  ...overrides,
});
