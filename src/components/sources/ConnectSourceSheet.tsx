import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import React, {useState} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import DiscardDialog from '../ui/DiscardDialog';
import Notice from '../ui/Notice';
import BrandChecklist from './BrandChecklist';
import SourceFormFields from './SourceFormFields';
import {isFormProvider} from './sourceProviders';
import {useSourceForm, type ConnectionTarget} from './useSourceForm';

interface ConnectSourceSheetProps {
  target: ConnectionTarget;
  /** The sheet opens when it is mounted. Unmount it here. */
  onHidden: () => void;
}

const ConnectSourceSheet: React.FC<ConnectSourceSheetProps> = ({
  target,
  onHidden,
}) => {
  const {t} = useTranslation('connections');
  const canWrite = useCanWrite();
  const [isVisible, setIsVisible] = useState(true);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const closeSheet = () => setIsVisible(false);
  const {form, submitForm} = useSourceForm(target, closeSheet);
  const {errors, isDirty, isSubmitting} = form.formState;
  const {provider, kind, sourceId} = target;
  const hasFields = isFormProvider(provider);
  // The brand list can be scrolled out of view, so its error appears above the button.
  const footerError = (errors.root ?? errors.brandIds)?.message;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`providers.${provider}`)}
      onClose={hasFields && isDirty ? () => setIsDiscarding(true) : closeSheet}
      onHidden={onHidden}
      footer={
        <>
          {footerError ? <Notice tone="danger" message={footerError} /> : null}
          <Button
            label={t(hasFields ? 'actions.connect' : 'actions.openBrowser')}
            isDisabled={!canWrite}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      <Notice icon={faShieldHalved} message={t(`kinds.${kind}.access`)} />
      {hasFields && (
        <SourceFormFields
          provider={provider}
          form={form}
          onSubmit={submitForm}
        />
      )}
      {sourceId === undefined && (
        <Controller
          control={form.control}
          name="brandIds"
          rules={{required: t('brands.required')}}
          render={({field}) => (
            <BrandChecklist brandIds={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <DiscardDialog
        isVisible={isDiscarding}
        onDiscard={closeSheet}
        onClose={() => setIsDiscarding(false)}
      />
    </BottomSheet>
  );
};

export default ConnectSourceSheet;
