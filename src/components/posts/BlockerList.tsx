import React from 'react';
import {View} from 'react-native';
import type {Blocker} from '../../lib/api/generatedApi';
import {useBlockerText} from '../../lib/hooks/useBlockerText';
import type {Network} from '../../types/domain';
import type {ButtonProps} from '../ui/Button';
import Notice from '../ui/Notice';

interface BlockerListProps {
  blockers: readonly Blocker[];
  network: Network;
  /** Returns the button that removes a blocker, if there is one. */
  getAction?: (blocker: Blocker) => ButtonProps | undefined;
}

const BlockerList: React.FC<BlockerListProps> = ({
  blockers,
  network,
  getAction,
}) => {
  const getBlockerText = useBlockerText();

  if (blockers.length === 0) {
    return null;
  }

  return (
    <View className="gap-2">
      {blockers.map(blocker => {
        const message = getBlockerText(blocker, network);
        return (
          <Notice
            key={message}
            tone="warning"
            message={message}
            action={getAction?.(blocker)}
          />
        );
      })}
    </View>
  );
};

export default BlockerList;
