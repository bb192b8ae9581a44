import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {BrowserContext} from '@playwright/test';
import {flattenTranslations} from '../../dev/testing/translations';

const ENGLISH_DIRECTORY = 'src/locales/en';

const IGNORED_CONSOLE_ERRORS = [
  // Libraries that are written for the phone log these under react-native-web.
  /collapsable/,
  /BackHandler is not supported on web/,
  /Accessing element\.ref/,
  // Chromium logs every 4xx response and refused connection, including those that the app handles.
  /Failed to load resource: (net::|the server responded with a status of 4)/,
  /WebSocket connection to .* failed/,
];

const translationKeys = readdirSync(ENGLISH_DIRECTORY)
  .map(fileName =>
    JSON.parse(readFileSync(path.join(ENGLISH_DIRECTORY, fileName), 'utf8')),
  )
  .flatMap(namespace => Object.keys(flattenTranslations(namespace)));
const keyGroups = new Set(translationKeys.map(key => key.split('.')[0]));
// i18next renders a missing key as itself, and leaves a missing value's braces in the text.
const UNTRANSLATED_PATTERN = `^(${[...keyGroups].join('|')})(\\.\\w+)+(?<!\\.example|\\.com)$|\\{\\{\\w+`;

/** Runs in the page. */
const reportUntranslatedText = (pattern: string) => {
  const checkNode = (node: Node) => {
    if (
      node.nodeType === Node.TEXT_NODE &&
      new RegExp(pattern).test(node.textContent ?? '')
    ) {
      reportError(new Error(`untranslated text: ${node.textContent}`));
    }
    node.childNodes.forEach(checkNode);
  };
  new MutationObserver(records =>
    records.forEach(record =>
      record.type === 'characterData'
        ? checkNode(record.target)
        : record.addedNodes.forEach(checkNode),
    ),
  ).observe(document, {subtree: true, childList: true, characterData: true});
};

/** Returns a list that collects the context's exceptions, console errors and untranslated texts. */
export const collectPageErrors = async (
  context: BrowserContext,
): Promise<string[]> => {
  const errors: string[] = [];
  context.on('weberror', webError =>
    errors.push(webError.error().stack ?? webError.error().message),
  );
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !IGNORED_CONSOLE_ERRORS.some(pattern => pattern.test(message.text()))
    ) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  await context.addInitScript(reportUntranslatedText, UNTRANSLATED_PATTERN);
  return errors;
};
