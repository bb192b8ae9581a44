import type {Blocker} from '../../../lib/api/generatedApi';
import {useBlockerText} from '../../../lib/hooks/useBlockerText';
import type {Network} from '../../../types/domain';

export const isOptionBlocker = ({code}: Blocker): boolean =>
  code.startsWith('youtube_') || code.startsWith('tiktok_');

/** Returns a function that gives a field's error: the first of `blockers` with one of `codes`. */
export const useOptionError = (
  network: Network,
  blockers: readonly Blocker[] = [],
): ((...codes: Blocker['code'][]) => string | undefined) => {
  const getBlockerText = useBlockerText();
  return (...codes) => {
    const blocker = blockers.find(({code}) => codes.includes(code));
    return blocker && getBlockerText(blocker, network);
  };
};
