import {expect} from '@playwright/test';
import {STANDIN_URL} from './environment';

interface Mail {
  subject: string;
  body: string;
}

/** Returns the messages sent to `recipient`, oldest first. */
export const listMail = async (recipient: string): Promise<Mail[]> => {
  const response = await fetch(
    `${STANDIN_URL}/inspect/mail?${new URLSearchParams({recipient})}`,
  );
  return response.json();
};

export const readSignInCode = async (recipient: string): Promise<string> => {
  const findCode = async () =>
    (await listMail(recipient))
      .flatMap(({subject}) => subject.match(/\b\d{6}\b/) ?? [])
      .at(-1);
  await expect.poll(findCode).toBeDefined();
  return (await findCode())!;
};

/** Returns the AI requests that contain `marker`, as JSON text. All tests share one log. */
export const listLlmRequests = async (marker = ''): Promise<string[]> => {
  const response = await fetch(`${STANDIN_URL}/inspect/llm`);
  const requests: unknown[] = await response.json();
  return requests
    .map(request => JSON.stringify(request))
    .filter(text => text.includes(marker));
};
