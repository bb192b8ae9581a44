import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Avatar from '../../components/ui/Avatar';
import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';
import type {Member} from '../../lib/api/generatedApi';
import {useCurrentUser} from '../../lib/hooks/useCurrentUser';
import {useWorkspace} from '../../lib/hooks/useWorkspace';
import MemberSheet from './MemberSheet';

interface MemberSectionProps {
  members: readonly Member[];
}

const MemberSection: React.FC<MemberSectionProps> = ({members}) => {
  const {t} = useTranslation(['team', 'common']);
  const user = useCurrentUser();
  const {canManage} = useWorkspace();
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedMember = members.find(
    member => member.userId === selectedUserId,
  );
  const managerFootnote = members.length === 1 ? t('members.alone') : undefined;

  const renderMember = ({userId, name, email, role}: Member) => {
    const isCurrentUser = userId === user.id;
    const roleLabel = t(`common:roles.${role}`);
    const handlePress = () => {
      setSelectedUserId(userId);
      setIsSheetVisible(true);
    };
    return (
      <ListRow
        key={userId}
        leading={<Avatar name={name} />}
        title={isCurrentUser ? t('members.you', {name}) : name}
        subtitle={name === email ? roleLabel : `${roleLabel} · ${email}`}
        onPress={
          canManage && !isCurrentUser && role !== 'owner'
            ? handlePress
            : undefined
        }
      />
    );
  };

  return (
    <ListSection
      title={t('members.title', {count: members.length})}
      footnote={canManage ? managerFootnote : t('members.managersOnly')}>
      {members.map(renderMember)}
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </ListSection>
  );
};

export default MemberSection;
