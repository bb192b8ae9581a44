import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ActionSheet from '../ui/ActionSheet';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';

export interface RowAction {
  label: string;
  icon: IconDefinition;
  isDisabled: boolean;
  isLoading: boolean;
  onPress: () => void;
}

interface ActionRowProps {
  primaryAction?: RowAction;
  /** They fill the row up to two buttons; the rest are in a menu. */
  otherActions: readonly RowAction[];
}

const ActionRow: React.FC<ActionRowProps> = ({primaryAction, otherActions}) => {
  const {t} = useTranslation('approval');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const secondaryCount = primaryAction ? 1 : 2;
  const menuActions = otherActions.slice(secondaryCount);
  const hasMenu = menuActions.length > 0;

  return (
    <View className="flex-row gap-2">
      {hasMenu && (
        <IconButton
          icon={faChevronUp}
          variant="outlined"
          className="self-center"
          label={t('actions.more')}
          onPress={() => setIsMenuVisible(true)}
        />
      )}
      {otherActions.slice(0, secondaryCount).map(action => (
        <Button
          key={action.label}
          {...action}
          icon={undefined}
          variant="secondary"
          className="shrink grow"
        />
      ))}
      {primaryAction && (
        <Button
          {...primaryAction}
          icon={hasMenu ? undefined : primaryAction.icon}
          className="grow"
        />
      )}
      <ActionSheet
        isVisible={isMenuVisible}
        title={t('actions.more')}
        actions={menuActions}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
};

export default ActionRow;
