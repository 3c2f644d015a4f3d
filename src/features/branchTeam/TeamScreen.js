import { useState } from 'react';
import { listTeamMembers } from '../../api/teamApi';
import BranchHeader from '../../components/BranchHeader';
import PagedList from '../../components/PagedList';
import FloatingButton from '../../controls/FloatingButton';
import Screen from '../../controls/Screen';
import usePagedQuery from '../../hooks/usePagedQuery';
import useReferenceData from '../../hooks/useReferenceData';
import { findById } from '../../utils/arrays';
import { formatCount } from '../../utils/text';
import MemberSheet from './controls/MemberSheet';
import MemberCard from './items/MemberCard';
import DeletionRequestList from './pages/DeletionRequestList';

const TeamScreen = ({ navigation }) => {
  const { users } = useReferenceData();
  const query = usePagedQuery('team', listTeamMembers);
  const [selectedId, setSelectedId] = useState(null);

  // The reference data has everything but the last sync, so the team also shows offline.
  const members = (query.data ?? users)
    .filter(member => !member.erasedAt)
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
  const selectedMember = findById(members, selectedId);
  const activeCount = users.filter(user => user.isActive).length;

  return (
    <Screen>
      <BranchHeader
        title="Team"
        subtitle={formatCount(activeCount, 'person', 'people')}
      />
      <PagedList
        hasFloatingButton
        query={query}
        items={members}
        errorTitle="The team could not be loaded"
        renderItem={({ item }) => (
          <MemberCard member={item} onPress={() => setSelectedId(item.id)} />
        )}
        ListHeaderComponent={
          <DeletionRequestList
            onOpenOrders={assigneeId =>
              navigation.navigate('Orders', { assigneeId })
            }
          />
        }
      />
      <FloatingButton
        icon="account-plus-outline"
        label="Invite"
        onPress={() => navigation.navigate('InviteForm')}
      />
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          onNavigate={navigation.navigate}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
};

export default TeamScreen;
