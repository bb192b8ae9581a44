import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListSection from '../../components/ui/ListSection';
import QueryView from '../../components/ui/QueryView';
import Skeleton from '../../components/ui/Skeleton';
import SwitchRow from '../../components/ui/SwitchRow';
import {
  useGetWorkspaceQuery,
  useLazyGetWorkspaceQuery,
  useUpdateWorkspaceMutation,
} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useToast} from '../../lib/hooks/useToast';
import {useWorkspace} from '../../lib/hooks/useWorkspace';

interface TwoStepSectionProps {
  approverCount: number;
}

const TwoStepSection: React.FC<TwoStepSectionProps> = ({approverCount}) => {
  const {t} = useTranslation('team');
  const {canManage} = useWorkspace();
  const canWrite = useCanWrite();
  const {showError} = useToast();
  const query = useGetWorkspaceQuery();
  const [fetchWorkspace] = useLazyGetWorkspaceQuery();
  const [updateWorkspace] = useUpdateWorkspaceMutation();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  const handleChange = async (twoStepApproval: boolean) => {
    setPendingValue(twoStepApproval);
    try {
      await updateWorkspace({
        patchedWorkspaceSettingsRequest: {twoStepApproval},
      }).unwrap();
      await fetchWorkspace();
    } catch (error) {
      showError(error);
    } finally {
      setPendingValue(null);
    }
  };

  return (
    <QueryView
      isSection
      query={query}
      skeleton={<Skeleton variant="row" count={1} />}>
      {({twoStepApproval}) => (
        <ListSection
          title={t('twoStep.section')}
          footnote={
            twoStepApproval && approverCount < 2
              ? t('twoStep.soleApprover')
              : undefined
          }>
          <SwitchRow
            title={t('twoStep.title')}
            subtitle={t('twoStep.subtitle')}
            value={pendingValue ?? twoStepApproval}
            isDisabled={!canManage || !canWrite || pendingValue !== null}
            onChange={handleChange}
          />
        </ListSection>
      )}
    </QueryView>
  );
};

export default TwoStepSection;
