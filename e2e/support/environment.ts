import {readPorts} from '../../dev/scripts/ports';

/** With E2E_REUSE=1 the tests use a running `npm run dev` instead of starting their own stack. */
export const shouldReuseStack = process.env.E2E_REUSE === '1';

export const PORTS: Record<string, string> = readPorts(
  shouldReuseStack ? 0 : 1,
);
export const SERVER_URL = `http://localhost:${PORTS.API_PORT}`;
export const API_URL = `${SERVER_URL}/api/v1`;
export const STANDIN_URL = `http://127.0.0.1:${PORTS.STANDIN_PORT}`;
export const PREVIEW_URL = `http://localhost:${PORTS.METRO_PORT}`;

/** The environment variables that select the stack under test. */
export const STACK_ENV: Record<string, string> = shouldReuseStack
  ? {}
  : {
      ...PORTS,
      DATABASE_NAME_SUFFIX: '_e2e',
      PUBLIC_URL: SERVER_URL,
      SIGN_IN_ADDRESS_RATE: '1000/hour',
      // Replaces any real model that the developer's environment names.
      LLM_BASE_URL: `${STANDIN_URL}/llm/v1`,
      LLM_MODEL: 'stand-in',
      LLM_API_KEY: 'stand-in-key',
    };
