import type {Media} from '../../src/lib/api/generatedApi';

export const buildMedia = (overrides: Partial<Media> = {}): Media => ({
  id: 'media-1',
  kind: 'image',
  origin: 'upload',
  url: 'https://api.example/media/file',
  thumbnailUrl: 'https://api.example/media/thumbnail',
  width: 1080,
  height: 1350,
  durationSeconds: null,
  altText: '',
  ...overrides,
});
