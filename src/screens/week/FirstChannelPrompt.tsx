import {faWandMagicSparkles} from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import NetworkIcon from '../../components/channels/NetworkIcon';
import ActionSheet from '../../components/ui/ActionSheet';
import type {ButtonProps} from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import {
  api,
  useCreateChannelMutation,
  useGenerateWeekMutation,
  type Brand,
} from '../../lib/api/generatedApi';
import {useChannelLabels} from '../../lib/hooks/useChannelLabels';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import {NETWORKS, type Network} from '../../types/domain';

interface FirstChannelPromptProps {
  brand: Brand;
  weekStart: string;
  secondaryAction: ButtonProps;
  /** Undefined stands for the week that the server chooses. */
  onShowWeek: (weekStart: string | undefined) => void;
}

/** The empty state of a brand without a channel: Generate week asks for a network first. */
const FirstChannelPrompt: React.FC<FirstChannelPromptProps> = ({
  brand,
  weekStart,
  secondaryAction,
  onShowWeek,
}) => {
  const {t} = useTranslation('week');
  const dispatch = useAppDispatch();
  const {canManage} = useWorkspace();
  const canWrite = useCanWrite();
  const {getNetworkLabel} = useChannelLabels();
  const {showError} = useToast();
  const [createChannel, {isLoading}] = useCreateChannelMutation();
  const [generateWeek] = useGenerateWeekMutation();
  const [isChoosingNetwork, setIsChoosingNetwork] = useState(false);

  const generateForNetwork = async (network: Network) => {
    const brandId = brand.id;
    await createChannel({newChannelRequest: {brandId, network}}).unwrap();
    // Only now can the server tell whether the slots of the week on screen have passed.
    const openingWeek = await dispatch(
      api.endpoints.getOpeningWeek.initiate(
        {brandId},
        {forceRefetch: true, subscribe: false},
      ),
    ).unwrap();
    const hasPassed = openingWeek.weekStart > weekStart;
    if (hasPassed) {
      onShowWeek(undefined);
    }
    const targetWeekStart = hasPassed ? openingWeek.weekStart : weekStart;
    await generateWeek({
      weekSelectionRequest: {weekStart: targetWeekStart, brandId},
    }).unwrap();
  };

  return (
    <>
      <EmptyState
        icon={faWandMagicSparkles}
        title={t('empty.title')}
        message={
          canManage ? t('empty.noChannel') : t('empty.noChannelForMember')
        }
        action={{
          label: t('generate'),
          icon: faWandMagicSparkles,
          isDisabled: !canManage || !canWrite,
          isLoading,
          onPress: () => setIsChoosingNetwork(true),
        }}
        secondaryAction={secondaryAction}
      />
      <ActionSheet
        isVisible={isChoosingNetwork}
        title={t('empty.chooseNetwork', {brandName: brand.name})}
        actions={NETWORKS.map(network => ({
          label: getNetworkLabel(network),
          leading: <NetworkIcon network={network} />,
          onPress: () => generateForNetwork(network).catch(showError),
        }))}
        onClose={() => setIsChoosingNetwork(false)}
      />
    </>
  );
};

export default FirstChannelPrompt;
