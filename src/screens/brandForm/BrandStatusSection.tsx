import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import {
  useUpdateBrandMutation,
  type Brand,
  type PatchedBrandSettingsRequest,
} from '../../lib/api/generatedApi';
import {useActionAfterClose} from '../../lib/hooks/useActionAfterClose';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';

interface BrandStatusSectionProps {
  brand: Brand;
  onArchive: () => void;
}

const BrandStatusSection: React.FC<BrandStatusSectionProps> = ({
  brand: {id, name, isPaused},
  onArchive,
}) => {
  const {t} = useTranslation('brands');
  const canWrite = useCanWrite();
  const {showToast, showError} = useToast();
  const [updateBrand, {isLoading}] = useUpdateBrandMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {closeAndRun, handleHidden} = useActionAfterClose(() =>
    setIsConfirming(false),
  );

  const saveChanges = (changes: PatchedBrandSettingsRequest) =>
    updateBrand({brandId: id, patchedBrandSettingsRequest: changes}).unwrap();

  const handleTogglePause = () =>
    saveChanges({isPaused: !isPaused}).then(
      () => showToast(t(isPaused ? 'pause.resumed' : 'pause.paused', {name})),
      showError,
    );

  const handleArchive = () =>
    saveChanges({isArchived: true}).then(() => {
      showToast(t('archive.archived', {name}));
      closeAndRun(onArchive);
    }, showError);

  return (
    <ListSection>
      <ListRow
        icon={isPaused ? faPlay : faPause}
        title={t(isPaused ? 'pause.resume' : 'pause.action')}
        subtitle={t(isPaused ? 'pause.resumeHint' : 'pause.hint')}
        trailing={null}
        isDisabled={!canWrite || isLoading}
        onPress={handleTogglePause}
      />
      <ListRow
        icon={faBoxArchive}
        title={t('archive.action')}
        subtitle={t('archive.hint')}
        trailing={null}
        isDestructive
        isDisabled={!canWrite}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('archive.title', {name})}
        message={t('archive.message')}
        confirmLabel={t('archive.confirm')}
        isDestructive
        isLoading={isLoading}
        onConfirm={handleArchive}
        onCancel={() => setIsConfirming(false)}
        onHidden={handleHidden}
      />
    </ListSection>
  );
};

export default BrandStatusSection;
