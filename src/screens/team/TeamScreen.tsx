import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import StackScreen from '../../components/layout/StackScreen';
import RecentReports from '../../components/reports/RecentReports';
import Button from '../../components/ui/Button';
import QueryView from '../../components/ui/QueryView';
import Skeleton from '../../components/ui/Skeleton';
import {useListMembersQuery} from '../../lib/api/generatedApi';
import {useCanWrite} from '../../lib/hooks/useConnectivity';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import type {StackRouteProps} from '../../types/navigation';
import InvitationSection from './InvitationSection';
import InviteSheet from './InviteSheet';
import MemberSection from './MemberSection';
import TwoStepSection from './TwoStepSection';

const TeamScreen: React.FC<StackRouteProps<'Team'>> = () => {
  const {t} = useTranslation('team');
  const {canManage, canApprove} = useWorkspace();
  const canWrite = useCanWrite();
  const query = useListMembersQuery();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <StackScreen
      title={t('title')}
      onRefresh={query.refetch}
      footer={
        canManage && (
          <Button
            icon={faUserPlus}
            label={t('invite.open')}
            isDisabled={!canWrite}
            onPress={() => setIsInviting(true)}
          />
        )
      }>
      <QueryView query={query} skeleton={<Skeleton variant="row" />}>
        {({results: members}) => (
          <>
            <MemberSection members={members} />
            {canManage && <InvitationSection />}
            <TwoStepSection
              approverCount={
                members.filter(member => member.role !== 'editor').length
              }
            />
            {canApprove && <RecentReports />}
          </>
        )}
      </QueryView>
      <InviteSheet
        isVisible={isInviting}
        onClose={() => setIsInviting(false)}
      />
    </StackScreen>
  );
};

export default TeamScreen;
