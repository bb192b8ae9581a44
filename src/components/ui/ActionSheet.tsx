import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import React from 'react';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import BottomSheet from './BottomSheet';
import ListRow from './ListRow';
import ListSection from './ListSection';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconDefinition;
  leading?: React.ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Called once the sheet has closed. */
  onPress: () => void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

const ActionSheet: React.FC<ActionSheetProps> = ({
  isVisible,
  title,
  actions,
  onClose,
}) => {
  const {closeAndRun, handleHidden} = useActionAfterClose(onClose);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={handleHidden}>
      <ListSection>
        {actions.map(({label, description, onPress, ...rowProps}) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            trailing={null}
            onPress={() => closeAndRun(onPress)}
            {...rowProps}
          />
        ))}
      </ListSection>
    </BottomSheet>
  );
};

export default ActionSheet;
