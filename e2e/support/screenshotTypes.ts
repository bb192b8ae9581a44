import type {Page} from '@playwright/test';
import type {Language} from '../../src/types/domain';
import type {Api} from './api';

export interface ScreenshotContext {
  page: Page;
  api: Api;
  locale: Language;
  /** Translates `namespace:key` into the screenshot's language. */
  translate: (key: string, values?: Record<string, unknown>) => string;
}

/** Each file in e2e/screenshots exports `screens: Screenshot[]`. */
export interface Screenshot {
  name: string;
  /** Replaces the phone's size, for a web page. */
  viewport?: {width: number; height: number};
  /** The default is the demo account, whose data must stay unchanged. `new` has an empty workspace. */
  account?: 'demo' | 'new' | 'signedOut';
  /** A deep link path. A function runs before the launch, so it can also create data. */
  path?: string | ((api: Api) => Promise<string>);
  /** Interacts with the opened screen. The app is launched again for the next screenshot. */
  prepare?: (context: ScreenshotContext) => Promise<unknown>;
}
