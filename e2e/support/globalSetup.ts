import {expect} from '@playwright/test';
import {PREVIEW_URL, shouldReuseStack, STANDIN_URL} from './environment';

const waitForStack = async (): Promise<void> => {
  await expect(() => fetch(`${STANDIN_URL}/inspect/mail`)).toPass({
    timeout: 60_000,
  });
  if (shouldReuseStack) {
    // Metro builds on the first request, which can outlast a test's timeout.
    const response = await fetch(
      `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true`,
    );
    await response.arrayBuffer();
  }
};

export default waitForStack;
