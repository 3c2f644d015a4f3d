import { StyleSheet, View } from 'react-native';
import { listDeletionRequests } from '../../../api/deletionRequestsApi';
import SectionTitle from '../../../controls/SectionTitle';
import usePagedQuery from '../../../hooks/usePagedQuery';
import { SPACING } from '../../../themes/tokens';
import DeletionRequestCard from '../items/DeletionRequestCard';

/** The open requests, above the team. Any beyond the first page appear as these are done. */
const DeletionRequestList = ({ onOpenOrders }) => {
  const { data: requests = [] } = usePagedQuery(
    'openDeletionRequests',
    listDeletionRequests,
    { state: 'open' },
  );

  if (requests.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <SectionTitle>Data deletion requests</SectionTitle>
      {requests.map(request => (
        <DeletionRequestCard
          key={request.id}
          request={request}
          onOpenOrders={() => onOpenOrders(request.userId)}
        />
      ))}
      <SectionTitle>People</SectionTitle>
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingBottom: SPACING.xs },
});

export default DeletionRequestList;
