import type {CoreDevice} from './core';
import type {DictationDevice} from './dictation';
import type {DocumentsDevice} from './documents';
import type {LocationDevice} from './location';
import type {MediaDevice} from './media';
import type {PhoneDevice} from './phone';
import type {PostSharingDevice} from './postSharing';
import type {ReportsDevice} from './reports';

/** Every capability that an entry point hands to the app. */
export type Device = CoreDevice &
  DictationDevice &
  DocumentsDevice &
  LocationDevice &
  MediaDevice &
  PhoneDevice &
  PostSharingDevice &
  ReportsDevice;
