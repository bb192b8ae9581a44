import type {Media} from '../../lib/api/generatedApi';

export interface PostSharingDevice {
  /** Downloads `media` and opens the share sheet with the files and `text`. */
  shareMedia: (media: readonly Media[], text: string) => Promise<void>;
}
