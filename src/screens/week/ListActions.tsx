import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../components/ui/Button';

interface ListActionsProps {
  onFilter: () => void;
  onSelect: () => void;
}

const ListActions: React.FC<ListActionsProps> = ({onFilter, onSelect}) => {
  const {t} = useTranslation('week');
  return (
    <View className="flex-row gap-3">
      <Button
        variant="link"
        isCompact
        label={t('filters.open')}
        onPress={onFilter}
      />
      <Button
        variant="link"
        isCompact
        label={t('selection.start')}
        onPress={onSelect}
      />
    </View>
  );
};

export default ListActions;
