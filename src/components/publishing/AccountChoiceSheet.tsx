import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AuthorizedAccount} from '../../lib/api/generatedApi';
import type {Network} from '../../types/domain';
import NetworkIcon from '../channels/NetworkIcon';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Checkbox from '../ui/Checkbox';

export interface AccountChoice {
  resultId: string;
  network: Network;
  accounts: AuthorizedAccount[];
}

export interface AccountChoiceSheetProps {
  isVisible: boolean;
  choice: AccountChoice | null;
  isSaving: boolean;
  onConfirm: (resultId: string, externalIds: string[]) => void;
  onClose: () => void;
}

const AccountChoiceSheet: React.FC<AccountChoiceSheetProps> = ({
  isVisible,
  choice,
  isSaving,
  onConfirm,
  onClose,
}) => {
  const {t} = useTranslation('publishing');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  if (choice === null) {
    return null;
  }

  const handleChange = (externalId: string, isChecked: boolean) =>
    setSelectedIds(ids =>
      isChecked ? [...ids, externalId] : ids.filter(id => id !== externalId),
    );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('accounts.title')}
      onClose={onClose}
      onHidden={() => setSelectedIds([])}
      footer={
        <Button
          label={t('actions.connect')}
          isDisabled={selectedIds.length === 0}
          isLoading={isSaving}
          onPress={() => onConfirm(choice.resultId, selectedIds)}
        />
      }>
      <AppText color="textMuted">{t('accounts.hint')}</AppText>
      <Card className="gap-1">
        {choice.accounts.map(({externalId, name, isConnected}) => (
          <Checkbox
            key={externalId}
            label={name}
            description={
              isConnected ? t('accounts.alreadyConnected') : undefined
            }
            leading={<NetworkIcon network={choice.network} size={28} />}
            isChecked={selectedIds.includes(externalId)}
            onChange={isChecked => handleChange(externalId, isChecked)}
          />
        ))}
      </Card>
    </BottomSheet>
  );
};

export default AccountChoiceSheet;
