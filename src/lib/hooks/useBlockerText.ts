import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {Network} from '../../types/domain';
import type {Blocker} from '../api/generatedApi';
import {useChannelLabels} from './useChannelLabels';

/** Returns a function that says why a post cannot be approved, and what to do about it. */
export const useBlockerText = (): ((
  blocker: Blocker,
  network: Network,
) => string) => {
  const {t} = useTranslation(['editor', 'media']);
  const {getServiceName} = useChannelLabels();

  return useCallback(
    ({code, details}, network) => {
      const values = {...details, network: getServiceName(network)};
      switch (code) {
        case 'empty_text':
        case 'text_too_long':
        case 'placeholder_left':
        case 'forbidden_characters':
        case 'too_many_hashtags':
        case 'too_many_mentions':
          return t(`editor:blockers.${code}`, values);
        default:
          return t(`media:blockers.${code}`, values);
      }
    },
    [getServiceName, t],
  );
};
