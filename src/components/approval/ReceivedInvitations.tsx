import React from 'react';
import {useListReceivedInvitationsQuery} from '../../lib/api/generatedApi';
import ReceivedInvitationCard from './ReceivedInvitationCard';

const ReceivedInvitations: React.FC = () => {
  const {data} = useListReceivedInvitationsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  return data?.results.map(invitation => (
    <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
  ));
};

export default ReceivedInvitations;
