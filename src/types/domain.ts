import type {Channel, Me, MyWorkspace} from '../lib/api/generatedApi';

export type Language = Me['locale'];
export type Network = Channel['network'];
export type Role = MyWorkspace['role'];

export const LANGUAGES: readonly Language[] = ['en', 'de', 'hu'];

export const NETWORKS: readonly Network[] = [
  'linkedin_profile',
  'linkedin_page',
  'fb_page',
  'instagram',
  'tiktok',
  'youtube',
  'scheduler',
];
