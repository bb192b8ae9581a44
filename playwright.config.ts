import {execSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';
import {
  PORTS,
  PREVIEW_URL,
  shouldReuseStack,
  STACK_ENV,
} from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 480_000;

const findChromium = (): string => {
  try {
    const command =
      'command -v chromium || command -v chromium-browser || command -v google-chrome';
    return (
      process.env.CHROMIUM_PATH ?? execSync(command, {encoding: 'utf8'}).trim()
    );
  } catch {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH.',
    );
  }
};

const webServer = [
  {
    command: 'node dev/scripts/start.js --reset --no-metro',
    port: Number(PORTS.API_PORT),
  },
  {
    command: 'node dev/scripts/serveBuiltPreview.js',
    port: Number(PORTS.METRO_PORT),
  },
].map(server => ({
  ...server,
  env: STACK_ENV,
  timeout: STARTUP_TIMEOUT_MS,
  gracefulShutdown: {signal: 'SIGTERM' as const, timeout: 3000},
}));

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 20_000},
  globalSetup: './e2e/support/globalSetup.ts',
  webServer: shouldReuseStack ? [] : webServer,
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {
      executablePath: findChromium(),
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testMatch: '*.spec.ts',
      testIgnore: 'captureScreenshots.spec.ts',
    },
    {
      name: 'screenshots',
      testDir: 'e2e/support',
      testMatch: 'captureScreenshots.spec.ts',
      // Every test sets the language of the one demo account.
      workers: 1,
      timeout: 600_000,
    },
  ],
});
