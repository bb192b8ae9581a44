import type {
  Brand,
  Channel,
  Me,
  MyWorkspace,
} from '../../src/lib/api/generatedApi';
import {moment} from '../../src/lib/helpers/moment';

const getTrialEnd = (): string => moment().add(14, 'days').toISOString();

export const buildWorkspace = (
  overrides: Partial<MyWorkspace> = {},
): MyWorkspace => ({
  id: 'workspace-1',
  name: 'Lindqvist & Co',
  role: 'owner',
  plan: 'trial',
  trialEndsAt: getTrialEnd(),
  ...overrides,
});

export const buildUser = (overrides: Partial<Me> = {}): Me => ({
  id: 'user-1',
  email: 'mara@example.com',
  name: 'Mara Lindqvist',
  locale: 'en',
  plan: 'trial',
  trialEndsAt: getTrialEnd(),
  workspaces: [buildWorkspace()],
  ...overrides,
});

export const buildBrand = (overrides: Partial<Brand> = {}): Brand => ({
  id: 'brand-1',
  name: 'Nordlicht',
  language: 'en',
  timezone: 'Europe/Berlin',
  postingDays: [0, 2],
  defaultTimes: ['09:00'],
  topics: ['Pricing'],
  audience: '',
  color: '#0A6E7C',
  formOfAddress: 'informal',
  websiteUrl: '',
  holidayCountry: '',
  holidayRegion: '',
  isPaused: false,
  isArchived: false,
  generatesAutomatically: true,
  generationDay: 4,
  requiresClientApproval: false,
  followedUserId: null,
  postsOnTravelDays: false,
  ...overrides,
});

export const buildChannel = (overrides: Partial<Channel> = {}): Channel => ({
  id: 'channel-1',
  brandId: 'brand-1',
  network: 'linkedin_profile',
  status: 'connected',
  accountName: '',
  lastSyncAt: null,
  ...overrides,
});
