import { useSelector } from 'react-redux';
import BottomBar from '../../controls/BottomBar';
import Button from '../../controls/Button';
import EmptyState from '../../controls/EmptyState';
import Header from '../../controls/Header';
import Screen from '../../controls/Screen';
import ScreenList from '../../controls/ScreenList';
import SectionTitle from '../../controls/SectionTitle';
import useSyncNow from '../../hooks/useSyncNow';
import { selectAllEntries } from '../../store/outboxSelectors';
import SyncStatusCard from './controls/SyncStatusCard';
import OutboxEntryCard from './items/OutboxEntryCard';
import RejectedGroupCard from './items/RejectedGroupCard';
import { buildSyncRows } from './syncRows';

function renderRow({ item: row }) {
  switch (row.type) {
    case 'title':
      return <SectionTitle>{row.title}</SectionTitle>;
    case 'group':
      return <RejectedGroupCard entries={row.entries} />;
    default:
      return <OutboxEntryCard entry={row.entry} />;
  }
}

const SyncScreen = ({ navigation }) => {
  const entries = useSelector(selectAllEntries);
  const isSignInRequired = useSelector(state => state.sync.isSignInRequired);
  const [syncNow, isSyncing] = useSyncNow();

  return (
    <Screen>
      <Header title="Sync" onBack={() => navigation.goBack()} />
      <ScreenList
        data={buildSyncRows(entries)}
        keyExtractor={row => row.key}
        getItemType={row => row.entry?.state ?? row.type}
        renderItem={renderRow}
        ListHeaderComponent={SyncStatusCard}
        ListEmptyComponent={
          <EmptyState
            icon="check-all"
            tone="success"
            title="Nothing is waiting"
            hint="Changes that you make without a signal wait here until they are sent."
          />
        }
      />
      <BottomBar>
        {isSignInRequired ? (
          <Button
            icon="login"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <Button
            icon="sync"
            label="Sync now"
            isBusy={isSyncing}
            onPress={syncNow}
          />
        )}
      </BottomBar>
    </Screen>
  );
};

export default SyncScreen;
