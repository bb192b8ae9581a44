import type {Locator} from '@playwright/test';
import {getButton} from './app';
import type {ScreenshotContext} from './screenshotTypes';

export const getTranslatedButton = (
  {page, translate}: ScreenshotContext,
  key: string,
  values?: Record<string, unknown>,
): Locator => getButton(page, translate(key, values)).first();

export const pressButton = (
  context: ScreenshotContext,
  key: string,
  values?: Record<string, unknown>,
): Promise<void> => getTranslatedButton(context, key, values).click();
